import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {WalkInDayFields} from './WalkInDayFields';
import {EarlierWalkIn} from './WalkInResult';
import {addWalkIn, type TestDetail} from './gateApi';
import {walkInSchemaOn, type WalkInValues} from './walkInValues';
import {isClientError, toApiError} from '../../api/ApiError';
import {useSendOnce} from '../../api/useSendOnce';
import {CheckboxField} from '../../components/form/ChoiceFields';
import {FormSection} from '../../components/form/FormSection';
import {PickerField} from '../../components/form/PickerField';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {useAppDispatch} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {DiscardDialog, StartOver} from '../drafts/StartOver';
import {useAppNavigation} from '../navigation/routes';
import {useCentres} from '../queues/useCentres';
import {HealthSection} from '../registration/HealthSection';
import {PersonFields} from '../registration/PersonFields';

interface Props {
  emptyValues: WalkInValues;
  onAdded: (test: TestDetail) => void;
  /** Replaces this form with a new one, which has a key of its own. */
  onStartOver: () => void;
}

/** Its answers and its key are in memory alone, since they are not the clerk's own. */
export function WalkInForm({emptyValues, onAdded, onStartOver}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const centres = useCentres();
  const form = useSchemaForm(
    useMemo(() => walkInSchemaOn(today), [today]),
    emptyValues,
  );
  const sampled = useWatch({control: form.control, name: 'sampled'});
  const sendOnce = useSendOnce();
  const [unsettled, setUnsettled] = useState(false);
  const [earlier, setEarlier] = useState<{id: string; ref?: string} | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.formState.isDirty, ({data}) => setLeaving(data.action));

  const send = form.handleSubmit(async body => {
    try {
      onAdded(await sendOnce('walk-in', key => dispatch(addWalkIn(body, key))));
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!isClientError(error)) setUnsettled(before => before || error.code !== 'offline');
      if (!isClientError(error) || error.code !== 'key_reused' || !error.id) throw thrown;
      setUnsettled(false);
      setEarlier({id: error.id, ref: error.ref});
    }
  });
  const {submit, loading, error} = useSubmit(form, send, {inSheet: true});
  const sendAsWell = (): Promise<void> => {
    setEarlier(null);
    return submit();
  };

  const warning = unsettled || loading ? t('walkIn.leaveUnsettled') : undefined;
  const footer = !earlier && (
    <>
      {unsettled && !loading && <Notice live tone="warning" text={t('walkIn.unsettled')} />}
      {error && (!unsettled || isClientError(error)) && <ErrorNotice error={error} />}
      <Button variant="primary" label={t('form.submit')} loading={loading} onPress={submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        <StartOver
          hint={t('walkIn.notStored')}
          warning={warning}
          disabled={loading}
          onConfirm={onStartOver}
        />
        <FormSection title={t('register.person')}>
          <PersonFields />
          <TextField
            name="mobile"
            label={t('walkIn.mobile')}
            hint={t('walkIn.mobileHint')}
            inputType="phone"
          />
        </FormSection>
        <FormSection title={t('register.health')}>
          <HealthSection />
        </FormSection>
        <FormSection title={t('register.visit')}>
          <PickerField name="facilityId" label={t('field.centre')} options={centres} />
          <CheckboxField name="sampled" label={t('walkIn.sampledNow')} />
          {!sampled && <WalkInDayFields refusedAsFull={error?.code === 'day_full'} />}
        </FormSection>
        {earlier && <EarlierWalkIn arrival={earlier} onKeep={onAdded} onSendAsWell={sendAsWell} />}
      </Screen>
      {leaving && (
        <DiscardDialog
          warning={warning}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </FormProvider>
  );
}
