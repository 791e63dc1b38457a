import {canUndoSampling, type QueueRow} from '@covid-health/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, Text} from 'react-native';

import {GuardedButton} from '../../components/ui/GuardedButton';
import {touchTarget} from '../../components/ui/layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {useNow} from '../clock/useClock';

interface Props<Test> {
  test: Test;
  onUndo: (test: Test) => void;
}

/** There for as long as the sampling can be undone. */
export function UndoButton<Test extends QueueRow>({
  test,
  onUndo,
}: Props<Test>): ReactElement | null {
  const {t} = useTranslation();
  if (!canUndoSampling(test, useNow())) return null;
  return (
    <GuardedButton key={test.id} icon="undo" label={t('gate.undo')} onPress={() => onUndo(test)} />
  );
}

/** At a row's start, out of reach of a second tap on the button at its end. */
export function RowUndo<Test extends QueueRow>({
  test,
  onUndo,
  otherwise,
}: Props<Test> & {otherwise?: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {colors, fonts} = useAppTheme();
  if (!canUndoSampling(test, useNow())) return otherwise;
  return (
    <Pressable
      role="button"
      aria-label={`${t('gate.undo')} ${test.ref}`}
      onPress={() => onUndo(test)}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}>
      <Icon name="undo" size={22} color={colors.primary} />
      <Text numberOfLines={1} style={[fonts.labelMedium, {color: colors.primary}]}>
        {t('gate.undoShort')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.5},
});
