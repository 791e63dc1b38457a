import {isOpen, tagRequest, type QueueRow, type RequestKind} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {isUntold} from './RowBadges';
import {DeskFacts, PhoneFacts} from './RowFacts';
import type {QueueEntry} from './listing';
import {rowColours, rowTextStyles} from './rowStyles';
import {changeRequestAnswers, transitionsFrom, type StaffTransition} from './transitions';
import type {RowLayout} from './useRowLayout';
import {Badge} from '../../components/ui/Badge';
import {CallIconButton} from '../../components/ui/CallButton';
import {radius, touchTarget} from '../../components/ui/layout';
import {PlainButton, PlainIcon, PlainText, PlainView} from '../../device/list/plainViews';
import {useAppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../clock/useDates';
import {statusBadge} from '../requests/StatusChip';

interface Props extends Pick<QueueEntry, 'row' | 'listedStatus'> {
  kind: RequestKind;
  /** The list's own, since `useTranslation` copies all of i18next for each new row. */
  t: TFunction;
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
  const {kind, row, listedStatus, t, dates, rowLayout, selected = false} = props;
  const {leading, facts, onToggle, onOpen} = props;
  const calling = props.onTold !== undefined;
  const theme = useAppTheme();
  const colours = rowColours(theme);
  const [desk, stacked] = [rowLayout === 'columns', rowLayout === 'stacked'];
  const asListed = row.status === listedStatus;
  const step = stepOf(props);
  const tickable = !calling && (selected || (asListed && isOpen(kind, row.status)));
  const resting = asListed ? colours.listed : colours.changed;
  const Facts = desk ? DeskFacts : PhoneFacts;
  return (
    <PlainView
      style={[styles.row, stacked && styles.stackedRow, selected ? colours.selected : resting]}>
      {onToggle && tickable ? (
        <PlainButton
          role="checkbox"
          aria-label={t('queue.select', {ref: row.ref})}
          aria-checked={selected}
          onPress={() => onToggle(row)}
          style={styles.checkbox}>
          <PlainIcon
            name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={theme.colors.primary}
          />
        </PlainButton>
      ) : (
        <PlainView style={onToggle || leading ? styles.checkbox : styles.inset}>
          {calling ? <CallIconButton phone={row.mobile} /> : leading}
        </PlainView>
      )}
      <PlainButton
        role="button"
        onPress={() => onOpen(row)}
        style={[styles.facts, desk && styles.columns]}>
        {facts ?? (
          <Facts
            request={tagRequest(kind, row)}
            mobile={row.mobile}
            {...{t, theme, dates, stacked, calling}}
          />
        )}
        {desk && (
          <PlainView style={styles.status}>
            <Badge {...statusBadge(row.status, t)} />
          </PlainView>
        )}
      </PlainButton>
      {(kind === 'test' || !desk) && (
        <PlainView style={[styles.step, desk && styles.deskStep, stacked && styles.stackedStep]}>
          {step ? (
            <PlainButton
              role="button"
              aria-label={`${t(`transition.${step.name}`)} ${row.ref}`}
              disabled={props.stepDisabled}
              onPress={() => void step.take()}
              style={[styles.button, colours.button]}>
              <PlainText style={rowTextStyles(theme).button}>
                {t(`transition.${step.name}`)}
              </PlainText>
            </PlainButton>
          ) : calling ? (
            <Badge tone="success" icon="check" label={t('untold.told')} />
          ) : (
            !desk && <Badge {...statusBadge(row.status, t)} />
          )}
        </PlainView>
      )}
    </PlainView>
  );
}

/** One request in a staff list. */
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
});
