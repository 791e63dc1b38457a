import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowBadges} from './RowBadges';
import {StepButtons} from './StepButtons';
import {SingleStepSheet, type Intent} from './StepSheet';
import {stepsFrom} from './steps';
import {CallButton} from '../../components/Calling';
import {ReplyBox} from '../../components/ReplyBox';
import {RequestFacts} from '../../components/RequestFacts';
import {RequestHeadline} from '../../components/RequestHeadline';
import {Screen} from '../../components/Screen';
import {Pending} from '../../components/States';
import {Timeline} from '../../components/Timeline';
import {layout} from '../../components/layout';
import {asFailure, isRefusal} from '../../utils/failures';
import {useRequestQuery} from '../../utils/requestsApi';
import type {ScreenProps} from '../../utils/routes';
import {useToday} from '../../utils/useClock';

export function QueueItemScreen({route}: ScreenProps<'QueueItem'>): ReactElement {
  const {kind, id} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const {currentData: record, error, refetch} = useRequestQuery({kind, id});
  const [intent, setIntent] = useState<Intent | null>(null);
  if (!record || (error && isRefusal(asFailure(error))))
    return <Pending error={error} refetch={refetch} />;

  const steps = stepsFrom(kind, [record.status]);
  return (
    <Screen>
      <RequestHeadline record={record} badges={<RowBadges record={record} today={today} />}>
        <View style={layout.wrap}>
          <StepButtons steps={steps} onStep={step => setIntent({row: record, step})} />
          <CallButton phone={record.mobile} />
        </View>
      </RequestHeadline>
      <RequestFacts record={record} />
      <Timeline entries={record.timeline} />
      {(kind !== 'ticket' || record.status !== 'closed') && (
        <ReplyBox kind={kind} id={id} label={t('queue.reply')} />
      )}
      {intent && <SingleStepSheet kind={kind} {...intent} onClose={() => setIntent(null)} />}
    </Screen>
  );
}
