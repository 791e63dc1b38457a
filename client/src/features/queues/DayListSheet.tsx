import {dayField, idField, requestPaths} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {SlotField} from './SlotField';
import {useCentres} from './useCentres';
import {Action} from '../../components/Action';
import {PickerField} from '../../components/ChoiceFields';
import {FailureNotice} from '../../components/FailureNotice';
import {Sheet} from '../../components/Sheet';
import {Body} from '../../components/Words';
import {useSchemaForm} from '../../components/useSchemaForm';
import {useSubmit} from '../../components/useSubmit';
import {saveFile} from '../../device/saveFile';
import {demand} from '../../utils/api';
import type {QueueFilter} from '../../utils/queueCountsApi';
import {useAppDispatch} from '../../utils/thunks';
import {useToday} from '../../utils/useClock';

const dayListInput = z.object({facilityId: idField, slotDate: dayField});

export function DayListSheet({
  filter,
  onClose,
}: {
  filter: QueueFilter;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const centres = useCentres(filter.districtId);
  const form = useSchemaForm(dayListInput, {
    facilityId: filter.facilityId ?? (centres.length === 1 ? centres[0]?.id : null),
    slotDate: filter.slotDate ?? today,
  });
  const facilityId = useWatch({control: form.control, name: 'facilityId'});
  const {submit, busy, refusal} = useSubmit(
    form,
    form.handleSubmit(async query => {
      // As bytes: reading it as text would drop the mark that tells Excel it is UTF-8.
      const file = await dispatch(
        demand<ArrayBuffer>({
          path: `${requestPaths.test}/day-list.csv`,
          query,
          read: response => response.arrayBuffer(),
        }),
      );
      await saveFile({
        name: `day-list-${query.slotDate}.csv`,
        mimeType: 'text/csv',
        bytes: new Uint8Array(file),
      });
      onClose();
    }),
    {inSheet: true},
  );
  return (
    <FormProvider {...form}>
      <Sheet
        title={t('queue.dayList')}
        onClose={onClose}
        actions={
          <Action
            look="main"
            icon="download"
            label={t('queue.download')}
            busy={busy}
            onPress={submit}
          />
        }>
        <Body>{t('queue.dayListHint')}</Body>
        <PickerField name="facilityId" label={t('field.centre')} options={centres} />
        <SlotField
          centres={{
            facilityIds: facilityId ? [facilityId] : undefined,
            districtId: filter.districtId,
          }}
          offerPreferred={false}
        />
        <FailureNotice failure={refusal} />
      </Sheet>
    </FormProvider>
  );
}
