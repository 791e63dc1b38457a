import {isOpen, tagRequest, type QueueRow, type RequestKind} from '@covid-health/domain';
import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, Text, View} from 'react-native';

import {DeskFacts, PhoneFacts} from './RowFacts';
import type {QueueEntry} from './listing';
import {transitionsFrom, type StaffTransition} from './transitions';
import type {RowLayout} from './useRowLayout';
import {layout, radius, touchTarget} from '../../components/ui/layout';
import {pressedBySpaceBar} from '../../device/accessibility/spaceBar';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../clock/useDates';
import {StatusChip} from '../requests/StatusChip';

interface Props extends Pick<QueueEntry, 'row' | 'listedStatus'> {
  kind: RequestKind;
  dates: DateFormats;
  rowLayout: RowLayout;
  selected?: boolean;
  /** Left out where rows cannot be ticked. */
  onToggle?: (row: QueueRow) => void;
  /** Stands where there is no tick box. */
  leading?: ReactNode;
  /** The gate says other things of a row, and offers only its own step. */
  facts?: ReactElement;
  step?: StaffTransition | null;
  onOpen: (row: QueueRow) => void;
  onTransition: (row: QueueRow, transition: StaffTransition) => void;
}

function Row(props: Props): ReactElement {
  const {kind, row, listedStatus, dates, rowLayout, selected = false} = props;
  const {leading, facts, onToggle, onOpen, onTransition} = props;
  const {t} = useTranslation();
  const theme = useAppTheme();
  const {colors, fonts} = theme;
  const [desk, stacked] = [rowLayout === 'columns', rowLayout === 'stacked'];
  // A second tap on a step's button must not land on the next step's.
  const asListed = row.status === listedStatus;
  const [usual] = kind === 'test' && asListed ? transitionsFrom(kind, [row.status]) : [];
  const {step: transition = usual} = props;
  const tickable = selected || (asListed && isOpen(kind, row.status));
  const toggle = (): void => onToggle?.(row);
  const resting = asListed ? colors.surface : colors.background;
  const backgroundColor = selected ? colors.primaryContainer : resting;
  const Facts = desk ? DeskFacts : PhoneFacts;
  return (
    <View
      style={[
        styles.row,
        stacked && styles.stackedRow,
        {backgroundColor, borderColor: colors.outlineVariant},
      ]}>
      {onToggle && tickable ? (
        <Pressable
          role="checkbox"
          aria-label={t('queue.select', {ref: row.ref})}
          aria-checked={selected}
          onPress={toggle}
          {...pressedBySpaceBar(toggle)}
          style={({pressed}) => [styles.checkbox, pressed && styles.pressed]}>
          <Icon
            name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={colors.primary}
          />
        </Pressable>
      ) : (
        <View style={onToggle || leading ? styles.checkbox : styles.inset}>{leading}</View>
      )}
      <Pressable
        role="button"
        onPress={() => onOpen(row)}
        style={({pressed}) => [styles.facts, desk && styles.columns, pressed && styles.pressed]}>
        {facts ?? (
          <Facts
            request={tagRequest(kind, row)}
            mobile={row.mobile}
            {...{t, theme, dates, stacked}}
          />
        )}
        {desk && (
          <View style={styles.status}>
            <StatusChip status={row.status} />
          </View>
        )}
      </Pressable>
      {(kind === 'test' || !desk) && (
        <View style={[styles.step, desk && styles.deskStep, stacked && styles.stackedStep]}>
          {transition ? (
            <Pressable
              role="button"
              aria-label={`${t(`transition.${transition}`)} ${row.ref}`}
              onPress={() => onTransition(row, transition)}
              style={({pressed}) => [
                styles.button,
                {borderColor: colors.outline},
                pressed && styles.pressed,
              ]}>
              <Text style={[fonts.labelLarge, layout.centred, {color: colors.primary}]}>
                {t(`transition.${transition}`)}
              </Text>
            </Pressable>
          ) : (
            !desk && <StatusChip status={row.status} />
          )}
        </View>
      )}
    </View>
  );
}

/** One request in a staff list. It uses plain views, since Paper's are too slow for a long scroll. */
export const QueueRowItem = memo(Row);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', borderBottomWidth: 1, paddingRight: 8},
  stackedRow: {flexWrap: 'wrap', paddingVertical: 8},
  checkbox: {width: touchTarget, alignItems: 'center', justifyContent: 'center'},
  inset: {width: 16},
  facts: {flex: 1, paddingVertical: 3, paddingRight: 4},
  columns: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10},
  status: {width: 120},
  step: {width: 104, justifyContent: 'center'},
  deskStep: {width: 170},
  stackedStep: {width: '100%', minHeight: touchTarget, paddingLeft: 16},
  button: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: radius,
  },
  pressed: {opacity: 0.5},
});
