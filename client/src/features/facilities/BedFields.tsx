import {bedTypes, fieldErrorCodeOf, type BedType} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BedValues} from './bedValues';
import {Choice} from '../../components/Choice';
import {FaultText} from '../../components/Field';
import {TextField} from '../../components/TextField';
import {Heading} from '../../components/Words';
import {layout} from '../../components/layout';

type Values = {beds: BedValues[]};

export function BedFields(): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray<Values>({name: 'beds'});
  const {beds: faults} = useFormState<Values>({name: 'beds'}).errors;
  const listFault = faults?.root?.message ?? faults?.message;
  const indexOf = (type: BedType): number => fields.findIndex(({bedType}) => bedType === type);
  const toggle = (bedType: BedType): void =>
    indexOf(bedType) < 0
      ? append({bedType, total: '', occupied: ''}, {shouldFocus: false})
      : remove(indexOf(bedType));
  return (
    <View style={layout.stack}>
      <Heading>{t('beds.types')}</Heading>
      <View role="group" aria-label={t('beds.types')} style={layout.wrap}>
        {bedTypes.map(type => (
          <Choice
            key={type}
            role="checkbox"
            label={t(`bedType.${type}`)}
            chosen={indexOf(type) >= 0}
            onPress={() => toggle(type)}
          />
        ))}
      </View>
      {listFault && <FaultText text={t(`fault.${fieldErrorCodeOf(listFault)}`)} />}
      {fields.map(({id, bedType}, index) => (
        <View key={id} style={styles.pair}>
          {(['total', 'occupied'] as const).map(count => (
            <View key={count} style={layout.fill}>
              <TextField
                name={`beds.${index}.${count}`}
                label={t(`beds.${count}`, {type: t(`bedType.${bedType}`)})}
                typing="number"
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 12},
});
