import {useState, type ReactElement, type ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Action} from './Action';
import {FailureNotice} from './FailureNotice';
import {Notice} from './Notice';
import {Screen} from './Screen';
import {Confirm} from './Sheet';
import {Muted} from './Words';
import {layout} from './layout';
import type {RequestDraft} from './useRequestForm';
import {selectOnline} from '../utils/connectionSlice';
import {isRefusal} from '../utils/failures';
import {useAppNavigation} from '../utils/routes';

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
      <Action look="text" label={t('form.startOver')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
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
  const {form, kind, busy, refusal, unsettled, madeEarlier} = draft;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useSelector(selectOnline);
  const openButton = (id: string): ReactElement => (
    <Action
      label={t('form.openExisting')}
      onPress={() => navigation.navigate('Request', {kind, id})}
    />
  );
  return (
    <FormProvider {...form}>
      <Screen>
        {draft.resumed && !unsettled && <StartOver onConfirm={draft.startOver} />}
        {unsettled && !busy && (
          <Notice tone="warning" text={t('form.unsettled')}>
            <Action label={t('form.checkNow')} onPress={draft.submit} />
          </Notice>
        )}
        {children}
        <View style={layout.snug}>
          {madeEarlier && (
            <Notice tone="warning" spoken text={t('form.madeEarlier', {ref: madeEarlier.ref})}>
              {openButton(madeEarlier.id)}
            </Notice>
          )}
          <FailureNotice failure={refusal}>
            {refusal && isRefusal(refusal) && refusal.id && openButton(refusal.id)}
          </FailureNotice>
          {!online && <Notice tone="neutral" icon="cloud-off-outline" text={t('form.offline')} />}
          <Action look="main" label={t('form.submit')} busy={busy} onPress={draft.submit} />
        </View>
      </Screen>
    </FormProvider>
  );
}
