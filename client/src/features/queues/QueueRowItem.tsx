import {isOpen, tagRequest, type QueueRow, type RequestKind} from '@covid-health/domain';
import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {isUntold} from './RowBadges';
import {DeskFacts, PhoneFacts} from './RowFacts';
import {RowText, rowTextStyles} from './RowText';
import type {QueueEntry} from './listing';
import {changeRequestAnswers, transitionsFrom, type StaffTransition} from './transitions';
import type {RowLayout} from './useRowLayout';
import {Badge} from '../../components/ui/Badge';
import {CallIconButton} from '../../components/ui/CallButton';
import {radius, touchTarget} from '../../components/ui/layout';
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
  stepDisabled?: boolean;
  onOpen: (row: QueueRow) => void;
  /** Its button answers a request for a change. */
  answering?: boolean;
  /** With it, the row's buttons are to call the resident and tick them off. */
  onTold?: (row: QueueRow) => unknown;
  onTransition: (row: QueueRow, transition: StaffTransition) => void;
}

/** The row's one button, if it has one. */
function stepOf(props: Props): {name: StaffTransition | 'told'; take: () => unknown} | undefined {
  const {kind, row, listedStatus, answering, onTold, onTransition} = props;
  if (onTold) return isUntold(row) ? {name: 'told', take: () => onTold(row)} : undefined;
  // A second tap on a step's button must not land on the next step's.
  const isOffered = kind === 'test' && row.status === listedStatus;
  const answers = 'changeRequest' in row && row.changeRequest ? changeRequestAnswers : [];
  const [usual] = answering ? answers : transitionsFrom(kind, [row.status]);
  const {step: name = isOffered && usual} = props;
  return name ? {name, take: () => onTransition(row, name)} : undefined;
}

function Row(props: Props): ReactElement {
  const {kind, row, listedStatus, dates, rowLayout, selected = false} = props;
  const {leading, facts, onToggle, onOpen} = props;
  const calling = props.onTold !== undefined;
  const {t} = useTranslation();
  const theme = useAppTheme();
  const {colors} = theme;
  const [desk, stacked] = [rowLayout === 'columns', rowLayout === 'stacked'];
  const asListed = row.status === listedStatus;
  const step = stepOf(props);
  const tickable = !calling && (selected || (asListed && isOpen(kind, row.status)));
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
        <View style={onToggle || leading ? styles.checkbox : styles.inset}>
          {calling ? <CallIconButton phone={row.mobile} /> : leading}
        </View>
      )}
      <Pressable
        role="button"
        onPress={() => onOpen(row)}
        style={({pressed}) => [styles.facts, desk && styles.columns, pressed && styles.pressed]}>
        {facts ?? (
          <Facts
            request={tagRequest(kind, row)}
            mobile={row.mobile}
            {...{t, theme, dates, stacked, calling}}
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
          {step ? (
            <Pressable
              role="button"
              aria-label={`${t(`transition.${step.name}`)} ${row.ref}`}
              disabled={props.stepDisabled}
              onPress={() => void step.take()}
              style={({pressed}) => [
                styles.button,
                {borderColor: colors.outline},
                (pressed || props.stepDisabled) && styles.pressed,
              ]}>
              <RowText style={rowTextStyles(theme).button}>{t(`transition.${step.name}`)}</RowText>
            </Pressable>
          ) : calling ? (
            <Badge tone="success" icon="check" label={t('untold.told')} />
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
