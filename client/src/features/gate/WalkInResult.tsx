import {tagRequest} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {UndoButton} from './UndoButtons';
import type {TestDetail} from './gateApi';
import {useSampling} from './useSampling';
import type {WalkInValues} from './walkInValues';
import {GuardedButton} from '../../components/ui/GuardedButton';
import {Notice} from '../../components/ui/Notice';
import {Reveal, Screen} from '../../components/ui/Screen';
import {QueryFallback} from '../../components/ui/States';
import {Body, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {Differences, useDifferences} from '../drafts/Differences';
import {useAppNavigation} from '../navigation/routes';
import {RequestHeadline} from '../requests/RequestHeadline';
import {useGetRequestQuery} from '../requests/requestsApi';

interface Props {
  added: TestDetail;
  onAnother: () => void;
}

export function WalkInResult({added, onAnother}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {currentData = added} = useGetRequestQuery({kind: 'test', id: added.id});
  const test = currentData as TestDetail;
  const {undo} = useSampling();
  return (
    <Screen>
      <Notice live tone="success" text={t('walkIn.writeDown')} />
      <RequestHeadline request={tagRequest('test', test)}>
        <View>
          <Body>{test.facility.name}</Body>
          <Muted>{test.facility.addressText}</Muted>
        </View>
        <View style={layout.wrap}>
          <UndoButton test={test} onUndo={undo} />
        </View>
      </RequestHeadline>
      {/* A second tap on Submit must not take the reference away. */}
      <View style={layout.snug}>
        <GuardedButton variant="primary" label={t('common.done')} onPress={navigation.goBack} />
        <GuardedButton icon="account-plus" label={t('walkIn.another')} onPress={onAnother} />
        <GuardedButton
          variant="text"
          icon="pencil"
          label={t('correct.staff')}
          onPress={() => navigation.navigate('CorrectTest', {id: test.id})}
        />
      </View>
    </Screen>
  );
}

interface EarlierProps {
  arrival: {id: string; ref?: string};
  onKeep: (test: TestDetail) => void;
  onSendAsWell: () => unknown;
}

/** A send whose reply was lost had arrived, and the form has been edited since. */
export function EarlierWalkIn({arrival, onKeep, onSendAsWell}: EarlierProps): ReactElement {
  const {t} = useTranslation();
  const query = useGetRequestQuery({kind: 'test', id: arrival.id});
  const test = query.currentData as TestDetail | undefined;
  const {slotDate, ...answers} = useWatch<WalkInValues>();
  const differencesOf = useDifferences();
  return (
    <Reveal key={test?.id}>
      <Notice live tone="warning" text={t('form.madeEarlier', {ref: arrival.ref})}>
        {test ? (
          <>
            <Differences
              wording="sent"
              differences={differencesOf(
                {...test, sampled: test.sampledAt !== null},
                {...answers, ...(slotDate && {slotDate})},
              )}
            />
            <GuardedButton label={t('walkIn.samePerson')} onPress={() => onKeep(test)} />
            <GuardedButton label={t('walkIn.otherPerson')} onPress={onSendAsWell} />
          </>
        ) : (
          <QueryFallback {...query} />
        )}
      </Notice>
    </Reveal>
  );
}
