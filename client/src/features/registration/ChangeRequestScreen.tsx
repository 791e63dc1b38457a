import {
  changeRequestInput,
  closedDayErrors,
  isMovable,
  oneOf,
  registrationDayRules,
  withCodeAt,
  withDayRules,
  type ChangeRequestInput,
  type Day,
  type LocalTime,
  type Registration,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider, useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {PreferredDayField} from './PreferredDayField';
import {RadioGroupField} from '../../components/form/ChoiceFields';
import {TextField} from '../../components/form/TextField';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {QueryFallback} from '../../components/ui/States';
import {Body} from '../../components/ui/Text';
import {useToast} from '../../components/ui/Toast';
import {useLocalTime} from '../clock/useClock';
import {useDates} from '../clock/useDates';
import {useDraftForm} from '../drafts/useDraftForm';
import {useAppNavigation, type ScreenProps} from '../navigation/routes';
import {WaitingChangeNotice} from '../requests/TestNotices';
import {titleOf, whenOf} from '../requests/requestLabels';
import {useRequestChangeMutation} from '../requests/requestsApi';
import {useRequestRecord} from '../requests/useRequestRecord';

const wishes = ['anotherDay', 'notNeeded'] as const;

type Values = {wish: (typeof wishes)[number] | null; preferredDate: Day | null; note: string};

/** A day left unchosen must never go out as the null that means "no longer needed". */
function schemaFor(test: Registration, now: LocalTime): z.ZodType<ChangeRequestInput, FieldValues> {
  const fields = withDayRules(
    changeRequestInput.extend({wish: oneOf(wishes)}),
    registrationDayRules.filter(({field}) => field === 'preferredDate'),
    now.today,
  )
    .refine(
      ({wish, preferredDate}) => wish === 'notNeeded' || preferredDate,
      withCodeAt('preferredDate', 'choose', ['wish']),
    )
    .refine(
      ({preferredDate}) => closedDayErrors(test.facility, preferredDate, now).length === 0,
      withCodeAt('preferredDate', 'centre_closed'),
    );
  return z
    .preprocess(
      (values: FieldValues) =>
        values.wish === 'anotherDay' ? values : {...values, preferredDate: null},
      fields,
    )
    .transform(({preferredDate, note}) => ({preferredDate, note}));
}

function ChangeRequestForm({test}: {test: Registration}): ReactElement {
  const {id, ref, facility} = test;
  const {t} = useTranslation();
  const toast = useToast();
  const dates = useDates();
  const navigation = useAppNavigation();
  const [requestChange] = useRequestChangeMutation();
  const draft = useDraftForm<Values, ChangeRequestInput>({
    name: `change:${id}`,
    schema: schemaFor(test, useLocalTime()),
    emptyValues: {wish: facility.active ? 'anotherDay' : null, preferredDate: null, note: ''},
    deliver: (body, key) => requestChange({kind: 'test', id, key, body}).unwrap(),
    onSent: () => {
      toast.show(t('change.sent'));
      navigation.popTo('Request', {kind: 'test', id});
    },
  });
  const {form, earlier, loading} = draft;
  const wish = useWatch({control: form.control, name: 'wish'});
  const send = (): Promise<void> => {
    if (earlier) draft.takeNewKey();
    return draft.submit();
  };

  const request = {kind: 'test', record: test} as const;
  const status = t(`status.${test.status}`);
  if (!isMovable(test.status)) {
    return (
      <Screen>
        <Notice tone="info" live text={t('request.nowIs', {ref, status})} />
      </Screen>
    );
  }
  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <>
            {draft.unsettled && !loading && <Notice tone="warning" text={t('form.unsettled')} />}
            {earlier && !loading && <Notice tone="warning" live text={t('change.sentEarlier')} />}
            <ErrorNotice error={draft.error} />
            <Button variant="primary" label={t('change.send')} loading={loading} onPress={send} />
          </>
        }>
        <Body>{[titleOf(request, t), whenOf(request, t, dates), facility.name].join(' · ')}</Body>
        <WaitingChangeNotice test={test} />
        {!facility.active && <Notice tone="info" text={t('change.centreClosed')} />}
        <RadioGroupField
          name="wish"
          label={t('change.wish')}
          options={wishes
            .filter(value => facility.active || value === 'notNeeded')
            .map(value => ({value, label: t(`change.${value}`)}))}
        />
        {wish === 'anotherDay' && (
          <PreferredDayField
            centre={facility}
            slotDate={test.slotDate}
            hint={t('change.dayHint')}
          />
        )}
        <TextField name="note" label={t('change.note')} />
      </Screen>
    </FormProvider>
  );
}

/** "I can't come": asks staff for another day, or to cancel. */
export function ChangeRequestScreen({route}: ScreenProps<'ChangeRequest'>): ReactElement {
  const {record, error, refetch} = useRequestRecord('test', route.params.id);
  return record ? (
    <ChangeRequestForm test={record} />
  ) : (
    <QueryFallback error={error} refetch={refetch} />
  );
}
