import {ticketCategories, ticketInput} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {RadioGroupField} from '../../components/form/ChoiceFields';
import {PhotoField} from '../../components/form/PhotoField';
import {PickerField} from '../../components/form/PickerField';
import {TextField} from '../../components/form/TextField';
import type {PickedPhoto} from '../../device/media/photoPicker';
import {useAppSelector} from '../../utils/redux';
import {selectFacilities} from '../facilities/facilitiesSlice';
import type {ScreenProps} from '../navigation/routes';
import {DistrictField} from '../offlineLists/DistrictField';
import {RequestForm} from '../requests/RequestForm';
import {useRequestForm} from '../requests/useRequestForm';
import {selectUser} from '../session/sessionSlice';

function FacilityField(): ReactElement {
  const {t} = useTranslation();
  const districtId: string | null = useWatch({name: 'districtId'});
  const facilities = useAppSelector(selectFacilities);
  const options = useMemo(
    () => facilities.filter(facility => facility.districtId === districtId),
    [facilities, districtId],
  );
  return (
    <PickerField
      name="facilityId"
      label={t('field.facility')}
      options={options}
      noneLabel={t('common.none')}
    />
  );
}

export function TicketScreen({route}: ScreenProps<'Ticket'>): ReactElement {
  const {kind} = route.params;
  const {t} = useTranslation();
  const draft = useRequestForm({
    kind: 'ticket',
    name: kind,
    schema: ticketInput,
    emptyValues: {
      kind,
      category: null,
      text: '',
      districtId: useAppSelector(selectUser)?.homeDistrictId ?? null,
      facilityId: '',
      photo: null as PickedPhoto | null,
    },
  });
  return (
    <RequestForm draft={draft}>
      <RadioGroupField
        name="category"
        label={t('field.ticketCategory')}
        options={ticketCategories.map(value => ({value, label: t(`category.${value}`)}))}
      />
      <TextField
        name="text"
        label={t(`ticket.text.${kind}`)}
        hint={t('ticket.textHint')}
        inputType="paragraph"
      />
      <DistrictField
        name="districtId"
        label={t('field.district')}
        onValueChange={() => draft.form.setValue('facilityId', '')}
      />
      <FacilityField />
      <PhotoField name="photo" label={t('field.photo')} />
    </RequestForm>
  );
}
