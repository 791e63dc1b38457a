import {
  facilityFields,
  facilityInput,
  facilityTypes,
  type FacilityType,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {BedFields} from './BedFields';
import {RadioGroupField} from '../../components/form/ChoiceFields';
import {EditForm} from '../../components/form/EditForm';
import {TextField} from '../../components/form/TextField';
import {Button} from '../../components/ui/Button';
import {useToast} from '../../components/ui/Toast';
import {currentPosition} from '../../device/location/location';
import {useAppSelector} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';
import {DistrictField} from '../offlineLists/DistrictField';
import {ResourceLoader} from '../resources/ResourceLoader';
import {useSaveResourceMutation} from '../resources/resourcesApi';
import {selectUser} from '../session/sessionSlice';

const editableInput = facilityFields.omit({districtId: true, type: true, active: true, beds: true});

function PlaceFields(): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const {setValue} = useFormContext();
  const fillPosition = async (): Promise<void> => {
    const position = await currentPosition();
    if (!position) return toast.show(t('manage.noPosition'));
    for (const name of ['lat', 'lng'] as const) {
      setValue(name, position[name].toFixed(6), {shouldDirty: true, shouldValidate: true});
    }
  };
  return (
    <>
      <TextField name="name" label={t('field.name')} />
      <TextField name="addressText" label={t('field.address')} inputType="paragraph" />
      <TextField name="phone" label={t('field.phone')} inputType="phone" />
      <TextField name="hours" label={t('field.hours')} hint={t('manage.hoursHint')} />
      <TextField
        name="lat"
        label={t('field.lat')}
        hint={t('manage.positionHint')}
        inputType="decimal"
      />
      <TextField name="lng" label={t('field.lng')} inputType="decimal" />
      <Button icon="map-marker" label={t('manage.useMyPosition')} onPress={fillPosition} />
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
    <EditForm schema={facilityInput} defaultValues={emptyValues} save={save}>
      <NewFacilityFields askDistrict={!districtId} />
    </EditForm>
  );
}
