import {bedTypes, fieldErrorCodeOf, type BedType} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BedValues} from './bedValues';
import {useRecheck} from './useRecheck';
import {FieldErrorText} from '../../components/form/Field';
import {TextField} from '../../components/form/TextField';
import {Chip} from '../../components/ui/Chip';
import {Heading} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';

type Values = {beds: BedValues[]};

function BedCounts({bedType, index}: {bedType: BedType; index: number}): ReactElement {
  const {t} = useTranslation();
  useRecheck(`beds.${index}.occupied`, `beds.${index}.total`);
  return (
    <View style={styles.pair}>
      {(['total', 'occupied'] as const).map(count => (
        <View key={count} style={layout.fill}>
          <TextField
            name={`beds.${index}.${count}`}
            label={t(`beds.${count}`, {type: t(`bedType.${bedType}`)})}
            inputType="number"
          />
        </View>
      ))}
    </View>
  );
}

export function BedFields(): ReactElement {
  const {t} = useTranslation();
  const {fields, insert, remove} = useFieldArray<Values>({name: 'beds'});
  const {beds: fieldErrors} = useFormState<Values>({name: 'beds'}).errors;
  const listError = fieldErrors?.root?.message ?? fieldErrors?.message;
  const indexOf = (type: BedType): number => fields.findIndex(({bedType}) => bedType === type);
  const placeOf = (type: BedType): number =>
    bedTypes.slice(0, bedTypes.indexOf(type)).filter(before => indexOf(before) >= 0).length;
  const toggle = (bedType: BedType): void =>
    indexOf(bedType) < 0
      ? insert(placeOf(bedType), {bedType, total: '', occupied: ''}, {shouldFocus: false})
      : remove(indexOf(bedType));
  return (
    <View style={layout.stack}>
      <Heading>{t('beds.types')}</Heading>
      <View role="group" aria-label={t('beds.types')} style={layout.wrap}>
        {bedTypes.map(type => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`bedType.${type}`)}
            checked={indexOf(type) >= 0}
            onPress={() => toggle(type)}
          />
        ))}
      </View>
      {listError && <FieldErrorText text={t(`fieldError.${fieldErrorCodeOf(listError)}`)} />}
      {fields.map(({id, bedType}, index) => (
        <BedCounts key={id} bedType={bedType} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 12},
});
