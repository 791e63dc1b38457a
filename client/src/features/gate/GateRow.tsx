import {
  isBookedAt,
  isDueAt,
  matchesOnlyMobile,
  refEnding,
  tagRequest,
  waitingStatuses,
  type Gate,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, Text} from 'react-native';

import {RowUndo} from './UndoButtons';
import type {TestRow} from './gateApi';
import type {CheckIns} from './useCheckIns';
import {layout} from '../../components/ui/layout';
import {useAppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../clock/useDates';
import {QueueRowItem} from '../queues/QueueRowItem';
import {symptomsOf, titleOf} from '../requests/requestLabels';

/** What all of the gate's rows share. */
export interface GateRowProps {
  gate: Gate;
  /** The search that found the rows, if any. */
  q: string;
  checkIns: CheckIns;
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
  dates,
  stacked,
  progress,
}: Props & {progress?: string}): ReactElement {
  const {t} = useTranslation();
  const {colors, fonts} = useAppTheme();
  const request = tagRequest('test', test);
  const line = {
    numberOfLines: stacked ? 3 : 1,
    style: [fonts.bodySmall, {color: colors.onSurfaceVariant}],
  };
  const warning = [layout.strong, {color: colors.error}];
  const isHere = test.facilityId === gate.facilityId;
  const isBooked = isBookedAt(test, gate);
  const byMobile = matchesOnlyMobile(test, q);
  const day = test.slotDate ? dates.day(test.slotDate) : t('gate.noDay');
  const when = isDueAt(test, gate) ? t('gate.dueHere') : day;
  return (
    <>
      <Text style={[fonts.titleSmall, {color: colors.onSurface}]}>{titleOf(request, t)}</Text>
      <Text {...line}>
        <Text>{test.ref}</Text>
        {test.mobile ? ' · ' : null}
        <Text style={byMobile && [layout.strong, {color: colors.onSurface}]}>{test.mobile}</Text>
      </Text>
      <Text {...line}>
        <Text style={test.slotDate !== gate.today && warning}>{progress ?? when}</Text>
        {byMobile && <Text style={layout.strong}>{` · ${t('gate.byMobile')}`}</Text>}
      </Text>
      <Text {...line}>
        {isBooked ? (
          <Text style={test.symptoms.includes('breathlessness') && warning}>
            {symptomsOf(test, t)}
          </Text>
        ) : (
          <Text style={!isHere && warning}>{isHere ? t('gate.here') : test.facility.name}</Text>
        )}
      </Text>
    </>
  );
}

export function GateRow(props: Props): ReactElement {
  const {checkIns, dates, stacked, guarded, onOpen, onSample, onUndo, onMiss} = props;
  const {t} = useTranslation();
  const {colors, fonts} = useAppTheme();
  const test = checkIns.latest(props.test);
  const unsettled = checkIns.all.find(each => each.test.id === test.id && !each.result);
  const isSending = unsettled !== undefined && !unsettled.error;
  const isWaiting = waitingStatuses.includes(test.status);
  const ending = !stacked && (
    <Text aria-hidden numberOfLines={1} style={[fonts.titleSmall, {color: colors.primary}]}>
      {refEnding(test.ref)}
    </Text>
  );
  const progress = unsettled && t(isSending ? 'gate.sending' : 'gate.notConfirmed');
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onMiss}>
      <QueueRowItem
        kind="test"
        row={test}
        listedStatus={isWaiting ? test.status : 'scheduled'}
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
