import {ticketCategories, ticketInput} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {DistrictField, OneOfField, PickerField} from '../../components/ChoiceFields';
import {PhotoField} from '../../components/PhotoField';
import {RequestForm} from '../../components/RequestForm';
import {TextField} from '../../components/TextField';
import {useRequestForm} from '../../components/useRequestForm';
import type {PickedPhoto} from '../../device/photoPicker';
import {photoQueued} from '../../utils/draftsSlice';
import {selectFacilities} from '../../utils/facilitiesSlice';
import type {ScreenProps} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';
import {useAppDispatch} from '../../utils/thunks';

function FacilityField(): ReactElement {
  const {t} = useTranslation();
  const districtId: string | null = useWatch({name: 'districtId'});
  const facilities = useSelector(selectFacilities);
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
  const dispatch = useAppDispatch();
  const draft = useRequestForm({
    kind: 'ticket',
    name: kind,
    schema: ticketInput,
    blank: {
      kind,
      category: null,
      text: '',
      districtId: useSelector(selectUser)?.homeDistrictId ?? null,
      facilityId: '',
      photo: null as PickedPhoto | null,
    },
    onCreated: ({id}, {photo}) => {
      if (photo) dispatch(photoQueued({ticketId: id, photo}));
    },
  });
  return (
    <RequestForm draft={draft}>
      <OneOfField
        name="category"
        label={t('field.ticketCategory')}
        options={ticketCategories.map(value => ({value, label: t(`category.${value}`)}))}
      />
      <TextField
        name="text"
        label={t(`ticket.text.${kind}`)}
        hint={t('ticket.textHint')}
        typing="paragraph"
      />
      <DistrictField
        name="districtId"
        label={t('field.district')}
        onChosen={() => draft.form.setValue('facilityId', '')}
      />
      <FacilityField />
      <PhotoField name="photo" label={t('field.photo')} />
    </RequestForm>
  );
}
