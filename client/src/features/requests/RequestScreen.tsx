import {
  tagRequest,
  testWarningOf,
  waitingStatuses,
  reopenWindowMs,
  dayMs,
  isIsolationOver,
  type Day,
  type TaggedRequest,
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
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {QueryFallback} from '../../components/ui/States';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {DistrictNumbers} from '../contacts/DistrictNumbers';
import {PlaceDetails} from '../facilities/PlaceDetails';
import type {ScreenProps} from '../navigation/routes';

function nextStepOf({kind, record}: TaggedRequest, today: Day, t: TFunction): string {
  const {status} = record;
  if (kind === 'test' && record.changeRequest) return t('change.next');
  if (kind === 'declaration' && status !== 'referred' && isIsolationOver(record, today))
    return t(status === 'submitted' ? 'next.declaration.late' : 'next.declaration.completed');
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
  const next = {title: t('timeline.next'), text: nextStepOf(request, today, t)};
  return (
    <Screen>
      {test?.status === 'scheduled' && test.slotDate ? (
        <TestPass test={test} day={test.slotDate} entries={entries ?? []} />
      ) : (
        <RequestHeadline request={request}>
          {test && <TestNotices test={test} entries={entries ?? []} />}
          {record.status === 'referred' && (
            <Notice tone="error" icon="hospital-building" text={t('request.referred')}>
              <DistrictNumbers districtId={record.districtId} />
            </Notice>
          )}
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
