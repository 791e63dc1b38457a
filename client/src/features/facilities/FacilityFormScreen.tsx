import {
  facilityFields,
  facilityInput,
  facilityTypes,
  type FacilityType,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {BedFields} from './BedFields';
import {Action} from '../../components/Action';
import {DistrictField, OneOfField} from '../../components/ChoiceFields';
import {EditForm} from '../../components/EditForm';
import {ManagedRecord} from '../../components/ManagedList';
import {TextField} from '../../components/TextField';
import {useToast} from '../../components/Toast';
import {currentPosition} from '../../device/location';
import {useSaveManagedMutation} from '../../utils/managedApi';
import type {ScreenProps} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';

const editableInput = facilityFields.omit({districtId: true, type: true, active: true, beds: true});

function PlaceFields(): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const {setValue} = useFormContext();
  const fillPosition = async (): Promise<void> => {
    const position = await currentPosition();
    if (!position) return toast.say(t('manage.noPosition'));
    for (const name of ['lat', 'lng'] as const) {
      setValue(name, position[name].toFixed(6), {shouldDirty: true, shouldValidate: true});
    }
  };
  return (
    <>
      <TextField name="name" label={t('field.name')} />
      <TextField name="addressText" label={t('field.address')} typing="paragraph" />
      <TextField name="phone" label={t('field.phone')} typing="phone" />
      <TextField name="hours" label={t('field.hours')} hint={t('manage.hoursHint')} />
      <TextField
        name="lat"
        label={t('field.lat')}
        hint={t('manage.positionHint')}
        typing="decimal"
      />
      <TextField name="lng" label={t('field.lng')} typing="decimal" />
      <Action icon="map-marker" label={t('manage.useMyPosition')} onPress={fillPosition} />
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
      <OneOfField
        name="type"
        label={t('field.facilityType')}
        options={facilityTypes.map(value => ({value, label: t(`facilityType.${value}`)}))}
        onChosen={chosen => chosen === 'test' && setValue('beds', [])}
      />
      <PlaceFields />
      {type !== 'test' && <BedFields />}
    </>
  );
}

export function FacilityFormScreen({route}: ScreenProps<'FacilityForm'>): ReactElement {
  const id = route.params?.id;
  const districtId = useSelector(selectUser)?.officerDistrictId ?? null;
  const [saveManaged] = useSaveManagedMutation();
  const save = (body: object): Promise<unknown> =>
    saveManaged({resource: 'facilities', id, body}).unwrap();
  if (id) {
    return (
      <ManagedRecord resource="facilities" id={id}>
        {facility => (
          <EditForm schema={editableInput} startValues={facility} save={save}>
            <PlaceFields />
          </EditForm>
        )}
      </ManagedRecord>
    );
  }
  const blank = {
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
    <EditForm schema={facilityInput} startValues={blank} save={save}>
      <NewFacilityFields askDistrict={!districtId} />
    </EditForm>
  );
}
