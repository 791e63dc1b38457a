import {relations, personKey, type Registration} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fillIn} from './fillIn';
import {nobody, personOf, selfOf, type RegistrationValues} from './registrationValues';
import {RadioGroupField} from '../../components/form/ChoiceFields';
import {TextField} from '../../components/form/TextField';
import {RadioGroup} from '../../components/ui/Chip';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {GenderField} from '../account/GenderField';
import {selectMyTests} from '../requests/myRequestsSlice';
import {titleOf} from '../requests/requestLabels';
import {selectUser} from '../session/sessionSlice';

function RegisteredBefore(): ReactElement | null {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const [name, age] = useWatch({control: form.control, name: ['personName', 'age']});
  const user = useAppSelector(selectUser);
  const tests = useAppSelector(selectMyTests);
  const people = useMemo(() => {
    const latest = new Map<string, Registration>();
    for (const test of tests) {
      const key = personKey(test.personName, test.age);
      if (!latest.has(key)) latest.set(key, test);
    }
    latest.delete(personKey(user?.name ?? '', user?.age ?? null));
    return latest;
  }, [tests, user]);
  if (people.size === 0) return null;
  return (
    <View style={layout.snug}>
      <Muted>{t('register.before')}</Muted>
      <RadioGroup
        label={t('register.before')}
        options={[...people.values()].map(test => ({
          value: test.id,
          label: titleOf({kind: 'test', record: test}, t),
        }))}
        value={people.get(personKey(name, age))?.id}
        onChange={id =>
          tests.filter(test => test.id === id).forEach(test => fillIn(form, personOf(test)))
        }
      />
    </View>
  );
}

export function PersonSection(): ReactElement {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const self = selfOf(useAppSelector(selectUser));
  const followRelation = (relation: Registration['relation']): void => {
    if (relation === 'self') fillIn(form, self);
    else if (form.getValues('personName') === self.personName) fillIn(form, nobody);
  };
  return (
    <>
      <RadioGroupField
        name="relation"
        label={t('field.relation')}
        options={relations.map(value => ({value, label: t(`relation.${value}`)}))}
        onValueChange={followRelation}
      />
      <RegisteredBefore />
      <TextField name="personName" label={t('field.personName')} inputType="name" />
      <TextField name="age" label={t('field.age')} inputType="number" />
      <GenderField />
    </>
  );
}
