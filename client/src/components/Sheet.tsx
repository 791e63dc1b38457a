import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Action, type ActionProps} from './Action';
import {FailureNotice} from './FailureNotice';
import {IconAction} from './IconAction';
import {Body, Heading} from './Words';
import {gutter, layout, radius} from './layout';
import {useAppTheme} from '../utils/appTheme';

interface Props {
  title: string;
  /** Left out while the sheet's work cannot be stopped. */
  onClose?: () => void;
  children: ReactNode;
  actions?: ReactNode;
  /** Takes the whole height, for a list that scrolls by itself. */
  tall?: boolean;
}

/** Open for as long as it is rendered. */
export function Sheet(props: Props): ReactElement {
  return (
    <Overlay title={props.title} onClose={props.onClose}>
      <SheetFace {...props} />
    </Overlay>
  );
}

/** Sheets that follow each other share one: iOS cannot present a modal while dismissing another. */
export function Overlay({title, onClose, children}: Omit<Props, 'actions' | 'tall'>): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export function SheetFace({title, onClose, children, actions, tall}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, {backgroundColor: colors.backdrop}]}>
      <View style={[styles.stage, {marginTop: top, marginBottom: bottom}]}>
        <View
          style={[
            styles.sheet,
            tall && layout.fill,
            {backgroundColor: colors.background, borderColor: colors.outlineVariant},
          ]}>
          <View style={[layout.row, styles.title]}>
            <Heading style={layout.fill}>{title}</Heading>
            {onClose && <IconAction icon="close" label={t('common.close')} onPress={onClose} />}
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {actions ? <View style={[layout.wrap, styles.actions]}>{actions}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

interface ConfirmProps {
  title: string;
  text: string;
  confirm: ActionProps;
  keepLabel: string;
  failure?: unknown;
  onClose: () => void;
}

export function Confirm({
  title,
  text,
  confirm,
  keepLabel,
  failure,
  onClose,
}: ConfirmProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          <Action look="text" label={keepLabel} onPress={onClose} />
          <Action look="danger" {...confirm} />
        </>
      }>
      <Body>{text}</Body>
      <FailureNotice failure={failure} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: 12},
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '100%',
    borderWidth: 1,
    borderRadius: radius + 4,
    overflow: 'hidden',
  },
  title: {minHeight: 56, paddingLeft: gutter, paddingRight: 4, paddingVertical: 4},
  body: {gap: gutter, paddingHorizontal: gutter, paddingBottom: gutter},
  actions: {justifyContent: 'flex-end', paddingHorizontal: gutter, paddingBottom: gutter},
});
