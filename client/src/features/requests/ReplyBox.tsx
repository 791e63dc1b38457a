import {replyInput} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useReplyToRequestMutation, type RequestKey} from './requestsApi';
import {TextField} from '../../components/form/TextField';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Reveal} from '../../components/ui/Screen';
import {layout} from '../../components/ui/layout';
import {EarlierSend} from '../drafts/EarlierSend';
import {useDraftForm} from '../drafts/useDraftForm';

interface Props extends RequestKey {
  label: string;
  /** Where a message reopens the request, the one button does that with or without one. */
  reopening?: {loading: boolean; withoutMessage: () => unknown};
}

export function ReplyBox({label, kind, id, reopening}: Props): ReactElement {
  const {t} = useTranslation();
  const [reply] = useReplyToRequestMutation();
  const draft = useDraftForm({
    name: `reply:${id}`,
    schema: replyInput,
    emptyValues: {text: ''},
    deliver: ({text}, key) => reply({kind, id, key, text}).unwrap(),
  });
  const {form, submit, loading, error, earlier} = draft;
  return (
    <FormProvider {...form}>
      <View style={layout.snug}>
        <TextField name="text" label={label} inputType="paragraph" />
        {draft.unsettled && !loading && <Notice tone="warning" text={t('form.unsettled')} />}
        {earlier && !loading && (
          <EarlierSend
            draft={draft}
            text={t('form.repliedEarlier')}
            record={earlier.tries.length === 1 ? earlier.tries[0] : undefined}
          />
        )}
        {error && (
          <Reveal>
            <ErrorNotice error={error} />
          </Reveal>
        )}
        {reopening ? (
          <Button
            variant="primary"
            label={t('request.reopen')}
            loading={loading || reopening.loading}
            onPress={() => (form.getValues('text').trim() ? submit() : reopening.withoutMessage())}
          />
        ) : (
          <Button icon="send" label={t('request.sendReply')} loading={loading} onPress={submit} />
        )}
      </View>
    </FormProvider>
  );
}
