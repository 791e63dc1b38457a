import {correctableFields, tagRequest, takesAdditions} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RefreshError} from './RefreshError';
import {RowBadges} from './RowBadges';
import {TestNeeds} from './TestNeeds';
import {TransitionButtons} from './TransitionButtons';
import {TransitionSheet} from './TransitionSheet';
import {queueRefreshMs} from './queueCountsApi';
import {selectionOf} from './selection';
import {transitionsFrom, type PendingTransition, type StaffTransition} from './transitions';
import {toApiError, isClientError} from '../../api/ApiError';
import {Button} from '../../components/ui/Button';
import {CallButton} from '../../components/ui/CallButton';
import {Screen} from '../../components/ui/Screen';
import {QueryFallback} from '../../components/ui/States';
import {layout} from '../../components/ui/layout';
import {useToday} from '../clock/useClock';
import {UndoButton} from '../gate/UndoButtons';
import {useSampling} from '../gate/useSampling';
import type {ScreenProps} from '../navigation/routes';
import {ReplyBox} from '../requests/ReplyBox';
import {RequestFacts} from '../requests/RequestFacts';
import {RequestHeadline} from '../requests/RequestHeadline';
import {Timeline} from '../requests/Timeline';
import {useGetRequestQuery} from '../requests/requestsApi';
import {useTypedReply} from '../requests/useTypedReply';

export function QueueItemScreen({route, navigation}: ScreenProps<'QueueItem'>): ReactElement {
  const {kind, id} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const pollingInterval = useIsFocused() ? queueRefreshMs : 0;
  const {currentData: record, error, refetch} = useGetRequestQuery({kind, id}, {pollingInterval});
  const [pending, setPending] = useState<PendingTransition | null>(null);
  const {markSampled, undo, question} = useSampling();
  const reply = useTypedReply(id);
  if (!record || (error && isClientError(toApiError(error))))
    return <QueryFallback error={error} refetch={refetch} />;

  const request = tagRequest(kind, record);
  const transitions = transitionsFrom(kind, [record.status]);
  const start = (transition: StaffTransition): void =>
    transition === 'sampled'
      ? markSampled(record)
      : setPending({transition, selected: selectionOf(record)});
  return (
    <Screen footer={error && <RefreshError error={error} onRetry={refetch} />}>
      <RequestHeadline request={request} badges={<RowBadges request={request} today={today} />}>
        <View style={layout.wrap}>
          <TransitionButtons transitions={transitions} onTransition={start} />
          <UndoButton test={record} onUndo={undo} />
          <CallButton phone={record.mobile} />
        </View>
      </RequestHeadline>
      {'told' in record && <TestNeeds test={record} onTransition={start} />}
      <RequestFacts request={request} />
      {request.kind === 'declaration' && (
        <CallButton phone={request.record.caregiverMobile} label={t('request.callCaregiver')} />
      )}
      {kind === 'test' && correctableFields(record.status, ['staff']).length > 0 && (
        <Button
          icon="pencil"
          label={t('correct.staff')}
          onPress={() => navigation.navigate('CorrectTest', {id})}
        />
      )}
      <Timeline entries={record.timeline} />
      {takesAdditions(kind, record.status) && (
        <ReplyBox
          key={reply.boxKey}
          kind={kind}
          id={id}
          label={t(record.userId ? 'queue.reply' : 'walkIn.note')}
        />
      )}
      {question}
      <TransitionSheet
        kind={kind}
        pending={pending}
        reply={reply}
        onClose={() => setPending(null)}
      />
    </Screen>
  );
}
