import type {RequestKind, RequestRecord} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {OwnerActions} from './OwnerActions';
import {TestPass} from './TestPass';
import {UnsentPhoto} from './UnsentPhoto';
import {Whereabouts} from '../../components/Calling';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {RequestFacts} from '../../components/RequestFacts';
import {RequestHeadline} from '../../components/RequestHeadline';
import {Screen} from '../../components/Screen';
import {Pending} from '../../components/States';
import {Timeline} from '../../components/Timeline';
import {
  requestSeen,
  selectMyRequest,
  selectTimeline,
  selectUnseenIds,
} from '../../utils/myRequestsSlice';
import {useRequestQuery} from '../../utils/requestsApi';
import type {ScreenProps} from '../../utils/routes';
import {useAppDispatch, type SharedState} from '../../utils/thunks';

function nextStepOf(kind: RequestKind, {status}: RequestRecord, t: TFunction): string {
  const steps: Partial<Record<typeof status, string>> = t(`next.${kind}`, {returnObjects: true});
  return steps[status] ?? '';
}

export function RequestScreen({route}: ScreenProps<'Request'>): ReactElement {
  const {kind, id} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const stored = useSelector((state: SharedState) => selectMyRequest(state, kind, id));
  const timeline = useSelector((state: SharedState) => selectTimeline(state, id));
  const current = stored !== undefined && stored.version === timeline?.version;
  const fetched = useRequestQuery({kind, id, version: stored?.version}, {skip: current});

  const inView = useIsFocused();
  const unseen = useSelector(selectUnseenIds).includes(id);
  useEffect(() => {
    if (inView && unseen) dispatch(requestSeen(id));
  }, [dispatch, id, inView, unseen]);

  const record = stored ?? fetched.currentData;
  if (!record) return <Pending {...fetched} />;
  const entries = timeline?.entries ?? fetched.currentData?.timeline;
  const test = 'facility' in record ? record : null;
  const awaited = test?.status === 'submitted' || test?.status === 'scheduled';
  return (
    <Screen>
      {test?.status === 'scheduled' && test.slotDate ? (
        <TestPass test={test} day={test.slotDate} />
      ) : (
        <RequestHeadline record={record} />
      )}
      {awaited && (
        <Card>
          <Whereabouts place={test.facility}>
            {!test.facility.active && <Notice tone="warning" text={t('request.centreClosed')} />}
          </Whereabouts>
        </Card>
      )}
      <UnsentPhoto ticketId={id} />
      {entries && (
        <Timeline
          entries={entries}
          next={{title: t('timeline.next'), text: nextStepOf(kind, record, t)}}
        />
      )}
      {(!entries || (!current && fetched.isError)) && <Pending {...fetched} />}
      <OwnerActions kind={kind} record={record} />
      <RequestFacts record={record} />
    </Screen>
  );
}
