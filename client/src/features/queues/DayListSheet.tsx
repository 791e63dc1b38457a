import {dayListFileName, dayListQuery} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {QueueFilter} from './queueCountsApi';
import {useCentres} from './useCentres';
import {downloadCsv} from '../../api/downloadCsv';
import {urls} from '../../api/urls';
import {PickerField} from '../../components/form/PickerField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Sheet} from '../../components/ui/Sheet';
import {Body} from '../../components/ui/Text';
import {useAppDispatch} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {SlotField} from '../scheduling/SlotField';
import {useTestCentres} from '../scheduling/useTestCentres';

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
  const form = useSchemaForm(dayListQuery, {
    facilityId: filter.facilityId ?? (centres.length === 1 ? centres[0]?.id : null),
    slotDate: filter.day ?? today,
  });
  const facilityId = useWatch({control: form.control, name: 'facilityId'});
  const centre = useTestCentres().get(facilityId ?? '');
  const {submit, loading, error} = useSubmit(
    form,
    form.handleSubmit(async query => {
      const centre = centres.find(({id}) => id === query.facilityId);
      const name = dayListFileName(centre?.name ?? '', query.slotDate);
      await dispatch(downloadCsv(name, {path: urls.dayList, query}));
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
          <Button
            variant="primary"
            icon="download"
            label={t('queue.download')}
            loading={loading}
            onPress={submit}
          />
        }>
        <Body>{t('queue.dayListHint')}</Body>
        <PickerField name="facilityId" label={t('field.centre')} options={centres} />
        <SlotField centre={centre} />
        <ErrorNotice error={error} />
      </Sheet>
    </FormProvider>
  );
}
