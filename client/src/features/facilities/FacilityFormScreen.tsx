import {
  calendarFields,
  facilityFields,
  facilityInput,
  facilityTypes,
  mayDisplace,
  positionChecks,
  withPastedPosition,
  type Facility,
  type FacilityType,
} from '@covid-health/domain';
import {StackActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useFormContext, useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {BedFields} from './BedFields';
import {CalendarFields, emptyCalendar} from './CalendarFields';
import {PositionFields} from './PositionFields';
import {RadioGroupField} from '../../components/form/ChoiceFields';
import {TextField} from '../../components/form/TextField';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {EditForm} from '../drafts/EditForm';
import type {ScreenProps} from '../navigation/routes';
import {DistrictField} from '../offlineLists/DistrictField';
import {NewResourceForm} from '../resources/NewResourceForm';
import {ResourceLoader} from '../resources/ResourceLoader';
import {formValuesOf} from '../resources/formValuesOf';
import {reloadResource, saveResource} from '../resources/resourcesApi';
import {selectUser} from '../session/sessionSlice';

const newInput = z.preprocess(
  // A calendar that was filled in before the type was changed is out of sight.
  (values: FieldValues) =>
    withPastedPosition({...values, ...(values.type !== 'test' && emptyCalendar)}),
  facilityInput,
);
const calendarInput = z.object(calendarFields);
const editableInput = z.preprocess(
  withPastedPosition<FieldValues>,
  facilityFields
    .omit({districtId: true, type: true, active: true, beds: true})
    .check(...positionChecks),
);

const emptyPlace = {name: '', addressText: '', phone: '', hours: '', lat: '', lng: ''};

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
      {type === 'test' ? <CalendarFields /> : <BedFields />}
    </>
  );
}

function EditFacility({
  facility,
  calendarFirst,
}: {
  facility: Facility;
  calendarFirst: boolean;
}): ReactElement {
  const {id, type} = facility;
  const dispatch = useAppDispatch();
  const today = useToday();
  const calendar = type === 'test' && <CalendarFields />;
  const valuesOf = (record: Facility): FieldValues =>
    formValuesOf(
      {...record, closedDates: record.closedDates.filter(day => day >= today)},
      {...emptyPlace, ...emptyCalendar},
    );
  return (
    <EditForm
      name={`facilities:${id}`}
      schema={editableInput}
      record={facility}
      valuesOf={valuesOf}
      reload={() => dispatch(reloadResource('facilities', id))}
      save={(body, key) => dispatch(saveResource({resource: 'facilities', id, body, key}))}
      leadsTo={(before, after) =>
        mayDisplace(calendarInput.parse(before), calendarInput.parse(after))
          ? StackActions.replace('Displaced', {facilityId: id})
          : undefined
      }>
      {calendarFirst && calendar}
      <PlaceFields />
      {!calendarFirst && calendar}
    </EditForm>
  );
}

export function FacilityFormScreen({route}: ScreenProps<'FacilityForm'>): ReactElement {
  const id = route.params?.id;
  const districtId = useAppSelector(selectUser)?.officerDistrictId ?? null;
  if (id) {
    return (
      <ResourceLoader resource="facilities" id={id}>
        {facility => (
          <EditFacility facility={facility} calendarFirst={route.params?.first === 'calendar'} />
        )}
      </ResourceLoader>
    );
  }
  return (
    <NewResourceForm
      resource="facilities"
      schema={newInput}
      emptyValues={{districtId, type: 'test', ...emptyPlace, ...emptyCalendar, beds: []}}>
      <NewFacilityFields askDistrict={!districtId} />
    </NewResourceForm>
  );
}
