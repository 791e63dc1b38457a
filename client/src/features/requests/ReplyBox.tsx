import {replyInput} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useReplyToRequestMutation, type RequestKey} from './requestsApi';
import {TextField} from '../../components/form/TextField';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {layout} from '../../components/ui/layout';
import {useDraftForm} from '../drafts/useDraftForm';

export function ReplyBox({label, kind, id}: RequestKey & {label: string}): ReactElement {
  const {t} = useTranslation();
  const [reply] = useReplyToRequestMutation();
  const {form, submit, loading, error, startOver} = useDraftForm({
    name: `reply:${id}`,
    schema: replyInput,
    emptyValues: {text: ''},
    deliver: ({key, body}) => reply({kind, id, key, ...replyInput.parse(body)}).unwrap(),
    onDelivered: ({edited}): void => {
      if (!edited) startOver();
    },
  });
  return (
    <FormProvider {...form}>
      <View style={layout.snug}>
        <TextField name="text" label={label} inputType="paragraph" />
        <ErrorNotice error={error} />
        <Button icon="send" label={t('request.sendReply')} loading={loading} onPress={submit} />
      </View>
    </FormProvider>
  );
}
