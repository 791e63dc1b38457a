import {replyInput} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Action} from './Action';
import {FailureNotice} from './FailureNotice';
import {TextField} from './TextField';
import {layout} from './layout';
import {useDraftForm} from './useDraftForm';
import {useReplyToRequestMutation, type RequestKey} from '../utils/requestsApi';

export function ReplyBox({label, kind, id}: RequestKey & {label: string}): ReactElement {
  const {t} = useTranslation();
  const [reply] = useReplyToRequestMutation();
  const {form, submit, busy, refusal, startOver} = useDraftForm({
    name: `reply:${id}`,
    schema: replyInput,
    blank: {text: ''},
    deliver: ({key, body}) => reply({kind, id, key, ...replyInput.parse(body)}).unwrap(),
    onDelivered: ({edited}): void => {
      if (!edited) startOver();
    },
  });
  return (
    <FormProvider {...form}>
      <View style={layout.snug}>
        <TextField name="text" label={label} typing="paragraph" />
        <FailureNotice failure={refusal} />
        <Action icon="send" label={t('request.sendReply')} busy={busy} onPress={submit} />
      </View>
    </FormProvider>
  );
}
