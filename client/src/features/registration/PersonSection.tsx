import {readingKey, relations, type Registration} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {fillIn} from './fillIn';
import {nobody, personOf, selfOf, type RegistrationValues} from './registrationValues';
import {Choices} from '../../components/Choice';
import {GenderField, OneOfField} from '../../components/ChoiceFields';
import {TextField} from '../../components/TextField';
import {Muted} from '../../components/Words';
import {layout} from '../../components/layout';
import {titleOf} from '../../components/requestWords';
import {selectMyTests} from '../../utils/myRequestsSlice';
import {selectUser} from '../../utils/sessionSlice';

const keyOf = (name: string, age: number | string | null): string => `${readingKey(name)}:${age}`;

function RegisteredBefore(): ReactElement | null {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const [name, age] = useWatch({control: form.control, name: ['personName', 'age']});
  const user = useSelector(selectUser);
  const tests = useSelector(selectMyTests);
  const people = useMemo(() => {
    const latest = new Map<string, Registration>();
    for (const test of tests) {
      const key = keyOf(test.personName, test.age);
      if (!latest.has(key)) latest.set(key, test);
    }
    latest.delete(keyOf(user?.name ?? '', user?.age ?? null));
    return latest;
  }, [tests, user]);
  if (people.size === 0) return null;
  return (
    <View style={layout.snug}>
      <Muted>{t('register.before')}</Muted>
      <Choices
        label={t('register.before')}
        options={[...people.values()].map(test => ({value: test.id, label: titleOf(test, t)}))}
        value={people.get(keyOf(name, age))?.id}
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
  const self = selfOf(useSelector(selectUser));
  const followRelation = (relation: Registration['relation']): void => {
    if (relation === 'self') fillIn(form, self);
    else if (form.getValues('personName') === self.personName) fillIn(form, nobody);
  };
  return (
    <>
      <OneOfField
        name="relation"
        label={t('field.relation')}
        options={relations.map(value => ({value, label: t(`relation.${value}`)}))}
        onChosen={followRelation}
      />
      <RegisteredBefore />
      <TextField name="personName" label={t('field.personName')} typing="name" />
      <TextField name="age" label={t('field.age')} typing="number" />
      <GenderField />
    </>
  );
}
