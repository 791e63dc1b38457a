import {
  isBookedAt,
  isDueAt,
  matchesOnlyMobile,
  refEnding,
  tagRequest,
  waitingStatuses,
  type Gate,
} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {RowUndo} from './UndoButtons';
import type {TestRow} from './gateApi';
import type {CheckIns} from './useCheckIns';
import {layout} from '../../components/ui/layout';
import {PlainText} from '../../device/list/plainViews';
import {useAppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../clock/useDates';
import {QueueRowItem} from '../queues/QueueRowItem';
import {rowTextStyles} from '../queues/rowStyles';
import {symptomsOf, titleOf} from '../requests/requestLabels';

/** What all of the gate's rows share. */
export interface GateRowProps {
  gate: Gate;
  /** The search that found the rows, if any. */
  q: string;
  checkIns: CheckIns;
  t: TFunction;
  dates: DateFormats;
  stacked: boolean;
  guarded: boolean;
  onOpen: (test: {id: string}) => void;
  onSample: (test: TestRow) => void;
  onUndo: (test: TestRow) => void;
  /** A tap on none of a row's buttons, as the second of a double tap is. */
  onMiss: () => void;
}

type Props = GateRowProps & {test: TestRow};

/** Always four lines, so that no change to a row moves those below it. */
function GateFacts({
  test,
  gate,
  q,
  t,
  dates,
  stacked,
  progress,
}: Props & {progress?: string}): ReactElement {
  const theme = useAppTheme();
  const {title, small, warning} = rowTextStyles(theme);
  const request = tagRequest('test', test);
  const line = {numberOfLines: stacked ? 3 : 1, style: small};
  const isHere = test.facilityId === gate.facilityId;
  const isBooked = isBookedAt(test, gate);
  const byMobile = matchesOnlyMobile(test, q);
  const day = test.slotDate ? dates.day(test.slotDate) : t('gate.noDay');
  const when = isDueAt(test, gate) ? t('gate.dueHere') : day;
  return (
    <>
      <PlainText style={title}>{titleOf(request, t)}</PlainText>
      <PlainText {...line}>
        <PlainText>{test.ref}</PlainText>
        {test.mobile ? ' · ' : null}
        <PlainText style={byMobile && [layout.strong, {color: theme.colors.onSurface}]}>
          {test.mobile}
        </PlainText>
      </PlainText>
      <PlainText {...line}>
        <PlainText style={test.slotDate !== gate.today && warning}>{progress ?? when}</PlainText>
        {byMobile && <PlainText style={layout.strong}>{` · ${t('gate.byMobile')}`}</PlainText>}
      </PlainText>
      <PlainText {...line}>
        {isBooked ? (
          <PlainText style={test.symptoms.includes('breathlessness') && warning}>
            {symptomsOf(test, t)}
          </PlainText>
        ) : (
          <PlainText style={!isHere && warning}>
            {isHere ? t('gate.here') : test.facility.name}
          </PlainText>
        )}
      </PlainText>
    </>
  );
}

export function GateRow(props: Props): ReactElement {
  const {checkIns, t, dates, stacked, guarded, onOpen, onSample, onUndo, onMiss} = props;
  const {colors, fonts} = useAppTheme();
  const test = checkIns.latest(props.test);
  const unsettled = checkIns.all.find(each => each.test.id === test.id && !each.result);
  const isSending = unsettled !== undefined && !unsettled.error;
  const isWaiting = waitingStatuses.includes(test.status);
  const ending = !stacked && (
    <PlainText aria-hidden numberOfLines={1} style={[fonts.titleSmall, {color: colors.primary}]}>
      {refEnding(test.ref)}
    </PlainText>
  );
  const progress = unsettled && t(isSending ? 'gate.sending' : 'gate.notConfirmed');
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onMiss}>
      <QueueRowItem
        kind="test"
        row={test}
        listedStatus={isWaiting ? test.status : 'scheduled'}
        t={t}
        dates={dates}
        rowLayout={stacked ? 'stacked' : 'compact'}
        leading={<RowUndo test={test} onUndo={onUndo} otherwise={ending} />}
        facts={<GateFacts {...props} {...{test, progress}} />}
        step={isWaiting && !isSending ? 'sampled' : null}
        stepDisabled={guarded}
        onOpen={onOpen}
        onTransition={() => onSample(test)}
      />
    </Pressable>
  );
}
