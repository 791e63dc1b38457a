import {
  tagRequest,
  testWarningOf,
  waitingStatuses,
  reopenWindowMs,
  dayMs,
  type RequestKind,
  type RequestRecord,
} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {OwnerActions} from './OwnerActions';
import {RequestFacts} from './RequestFacts';
import {RequestHeadline} from './RequestHeadline';
import {TestChangeButton} from './TestChangeButton';
import {TestNotices} from './TestNotices';
import {TestPass} from './TestPass';
import {Timeline} from './Timeline';
import {UnsentPhoto} from './UnsentPhoto';
import {
  requestSeen,
  selectEpoch,
  selectMyRequest,
  selectTimeline,
  selectUnseenIds,
} from './myRequestsSlice';
import {useGetRequestQuery} from './requestsApi';
import {Card} from '../../components/ui/Card';
import {Screen} from '../../components/ui/Screen';
import {QueryFallback} from '../../components/ui/States';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {PlaceDetails} from '../facilities/PlaceDetails';
import type {ScreenProps} from '../navigation/routes';

function nextStepOf(kind: RequestKind, {status}: RequestRecord, t: TFunction): string {
  const steps: Partial<Record<typeof status, string>> = t(`next.${kind}`, {
    returnObjects: true,
    days: reopenWindowMs / dayMs,
  });
  return steps[status] ?? '';
}

export function RequestScreen({route}: ScreenProps<'Request'>): ReactElement {
  const {kind, id} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state => selectMyRequest(state, kind, id));
  const timeline = useAppSelector(state => selectTimeline(state, id));
  const current = stored !== undefined && stored.version === timeline?.version;
  const epoch = useAppSelector(selectEpoch);
  const today = useToday();
  const fetched = useGetRequestQuery({kind, id, version: stored?.version, epoch}, {skip: current});

  const inView = useIsFocused();
  const unseen = useAppSelector(selectUnseenIds).includes(id);
  useEffect(() => {
    if (inView && unseen) dispatch(requestSeen(id));
  }, [dispatch, id, inView, unseen]);

  const record = stored ?? fetched.currentData;
  if (!record) return <QueryFallback {...fetched} />;
  const entries = timeline?.entries ?? fetched.currentData?.timeline;
  const request = tagRequest(kind, record);
  const test = request.kind === 'test' ? request.record : null;
  const awaited = test && waitingStatuses.includes(test.status);
  const warning = test && testWarningOf(test, today);
  const text = test?.changeRequest ? t('change.next') : nextStepOf(kind, record, t);
  const next = {title: t('timeline.next'), text};
  return (
    <Screen>
      {test?.status === 'scheduled' && test.slotDate ? (
        <TestPass test={test} day={test.slotDate} entries={entries ?? []} />
      ) : (
        <RequestHeadline request={request}>
          {test && <TestNotices test={test} entries={entries ?? []} />}
        </RequestHeadline>
      )}
      {test && <TestChangeButton test={test} />}
      {awaited && (
        <Card>
          <PlaceDetails place={test.facility} />
        </Card>
      )}
      <UnsentPhoto ticketId={id} />
      {entries && <Timeline entries={entries} next={warning ? undefined : next} />}
      {(!entries || (!current && fetched.isError)) && <QueryFallback {...fetched} />}
      <OwnerActions kind={kind} record={record} />
      <RequestFacts request={request} />
    </Screen>
  );
}
