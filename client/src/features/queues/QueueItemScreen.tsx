import {tagRequest, takesAdditions} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowBadges} from './RowBadges';
import {TransitionButtons} from './TransitionButtons';
import {SingleTransitionSheet, type PendingTransition} from './TransitionSheet';
import {transitionsFrom} from './transitions';
import {toApiError, isClientError} from '../../api/ApiError';
import {CallButton} from '../../components/ui/CallButton';
import {Screen} from '../../components/ui/Screen';
import {QueryFallback} from '../../components/ui/States';
import {layout} from '../../components/ui/layout';
import {useToday} from '../clock/useClock';
import type {ScreenProps} from '../navigation/routes';
import {ReplyBox} from '../requests/ReplyBox';
import {RequestFacts} from '../requests/RequestFacts';
import {RequestHeadline} from '../requests/RequestHeadline';
import {Timeline} from '../requests/Timeline';
import {useGetRequestQuery} from '../requests/requestsApi';

export function QueueItemScreen({route}: ScreenProps<'QueueItem'>): ReactElement {
  const {kind, id} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const {currentData: record, error, refetch} = useGetRequestQuery({kind, id});
  const [pending, setPending] = useState<PendingTransition | null>(null);
  if (!record || (error && isClientError(toApiError(error))))
    return <QueryFallback error={error} refetch={refetch} />;

  const request = tagRequest(kind, record);
  const transitions = transitionsFrom(kind, [record.status]);
  return (
    <Screen>
      <RequestHeadline request={request} badges={<RowBadges request={request} today={today} />}>
        <View style={layout.wrap}>
          <TransitionButtons
            transitions={transitions}
            onTransition={transition => setPending({row: record, transition})}
          />
          <CallButton phone={record.mobile} />
        </View>
      </RequestHeadline>
      <RequestFacts request={request} />
      <Timeline entries={record.timeline} />
      {takesAdditions(kind, record.status) && (
        <ReplyBox kind={kind} id={id} label={t('queue.reply')} />
      )}
      {pending && (
        <SingleTransitionSheet kind={kind} {...pending} onClose={() => setPending(null)} />
      )}
    </Screen>
  );
}
