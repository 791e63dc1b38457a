import {
  facilityFields,
  facilityInput,
  facilityTypes,
  positionChecks,
  withPastedPosition,
  type FacilityType,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {BedFields} from './BedFields';
import {PositionFields} from './PositionFields';
import {RadioGroupField} from '../../components/form/ChoiceFields';
import {EditForm} from '../../components/form/EditForm';
import {TextField} from '../../components/form/TextField';
import {useAppSelector} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';
import {DistrictField} from '../offlineLists/DistrictField';
import {ResourceLoader} from '../resources/ResourceLoader';
import {useSaveResourceMutation} from '../resources/resourcesApi';
import {selectUser} from '../session/sessionSlice';

const newInput = z.preprocess(withPastedPosition<FieldValues>, facilityInput);
const editableInput = z.preprocess(
  withPastedPosition<FieldValues>,
  facilityFields
    .omit({districtId: true, type: true, active: true, beds: true})
    .check(...positionChecks),
);

function PlaceFields(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField name="name" label={t('field.name')} />
      <TextField name="addressText" label={t('field.address')} inputType="paragraph" />
      <TextField
        name="phone"
        label={t('field.phone')}
        hint={`${t('manage.phoneHint')} ${t('manage.mayBeEmpty')}`}
        inputType="lines"
      />
      <TextField name="hours" label={t('field.hours')} hint={t('manage.hoursHint')} />
      <PositionFields />
    </>
  );
}

function NewFacilityFields({askDistrict}: {askDistrict: boolean}): ReactElement {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const type: FacilityType = useWatch({name: 'type'});
  return (
    <>
      {askDistrict && <DistrictField name="districtId" label={t('field.district')} />}
      <RadioGroupField
        name="type"
        label={t('field.facilityType')}
        options={facilityTypes.map(value => ({value, label: t(`facilityType.${value}`)}))}
        onValueChange={chosen => chosen === 'test' && setValue('beds', [])}
      />
      <PlaceFields />
      {type !== 'test' && <BedFields />}
    </>
  );
}

export function FacilityFormScreen({route}: ScreenProps<'FacilityForm'>): ReactElement {
  const id = route.params?.id;
  const districtId = useAppSelector(selectUser)?.officerDistrictId ?? null;
  const [saveResource] = useSaveResourceMutation();
  const save = (body: object): Promise<unknown> =>
    saveResource({resource: 'facilities', id, body}).unwrap();
  if (id) {
    return (
      <ResourceLoader resource="facilities" id={id}>
        {facility => (
          <EditForm schema={editableInput} defaultValues={facility} save={save}>
            <PlaceFields />
          </EditForm>
        )}
      </ResourceLoader>
    );
  }
  const emptyValues = {
    districtId,
    type: 'test',
    name: '',
    addressText: '',
    phone: '',
    hours: '',
    lat: '',
    lng: '',
    beds: [],
  };
  return (
    <EditForm schema={newInput} defaultValues={emptyValues} save={save}>
      <NewFacilityFields askDistrict={!districtId} />
    </EditForm>
  );
}
