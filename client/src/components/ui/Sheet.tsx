import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, type ButtonProps} from './Button';
import {ErrorNotice} from './ErrorNotice';
import {IconButton} from './IconButton';
import {Body, Heading} from './Text';
import {gutter, layout, radius} from './layout';
import {useAppTheme} from '../../utils/appTheme';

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
    <SheetModal title={props.title} onClose={props.onClose}>
      <SheetContent {...props} />
    </SheetModal>
  );
}

/** Sheets that follow each other share one: iOS cannot present a modal while dismissing another. */
export function SheetModal({
  title,
  onClose,
  children,
}: Omit<Props, 'actions' | 'tall'>): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export function SheetContent({title, onClose, children, actions, tall}: Props): ReactElement {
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
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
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
  confirm: ButtonProps;
  keepLabel: string;
  error?: unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  text,
  confirm,
  keepLabel,
  error,
  onClose,
}: ConfirmProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label={keepLabel} onPress={onClose} />
          <Button variant="danger" {...confirm} />
        </>
      }>
      <Body>{text}</Body>
      <ErrorNotice error={error} />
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
