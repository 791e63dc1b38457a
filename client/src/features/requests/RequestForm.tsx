import {useState, type ReactElement, type ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RequestDraft} from './useRequestForm';
import {isClientError} from '../../api/ApiError';
import {selectOnline} from '../../api/connectionSlice';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {useAppNavigation} from '../navigation/routes';

interface Props<Values extends FieldValues, Body> {
  draft: RequestDraft<Values, Body>;
  children: ReactNode;
}

function StartOver({onConfirm}: {onConfirm: () => void}): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <View style={layout.row}>
      <Muted style={layout.fill}>{t('form.resumed')}</Muted>
      <Button variant="text" label={t('form.startOver')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('form.discardTitle')}
          text={t('form.discardText')}
          keepLabel={t('form.keepEditing')}
          confirm={{label: t('form.discard'), onPress: onConfirm}}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

/** The frame of a citizen's form: its fields, then what became of the last send, then Submit. */
export function RequestForm<Values extends FieldValues, Body>({
  draft,
  children,
}: Props<Values, Body>): ReactElement {
  const {form, kind, loading, error, unsettled, madeEarlier} = draft;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useAppSelector(selectOnline);
  const openButton = (id: string): ReactElement => (
    <Button
      label={t('form.openExisting')}
      onPress={() => navigation.navigate('Request', {kind, id})}
    />
  );
  return (
    <FormProvider {...form}>
      <Screen>
        {draft.resumed && !unsettled && <StartOver onConfirm={draft.startOver} />}
        {unsettled && !loading && (
          <Notice tone="warning" text={t('form.unsettled')}>
            <Button label={t('form.checkNow')} onPress={draft.submit} />
          </Notice>
        )}
        {children}
        <View style={layout.snug}>
          {madeEarlier && (
            <Notice tone="warning" live text={t('form.madeEarlier', {ref: madeEarlier.ref})}>
              {openButton(madeEarlier.id)}
            </Notice>
          )}
          <ErrorNotice error={error}>
            {error && isClientError(error) && error.id && openButton(error.id)}
          </ErrorNotice>
          {!online && <Notice tone="neutral" icon="cloud-off-outline" text={t('form.offline')} />}
          <Button
            variant="primary"
            label={t('form.submit')}
            loading={loading}
            onPress={draft.submit}
          />
        </View>
      </Screen>
    </FormProvider>
  );
}
