import {relations, personKey, type Registration} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PersonFields} from './PersonFields';
import {fillIn} from './fillIn';
import {nobody, personOf, selfOf, type Person, type RegistrationValues} from './registrationValues';
import {useChoosePerson} from './useChoosePerson';
import {Field} from '../../components/form/Field';
import {RadioGroup} from '../../components/ui/Chip';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {selectMyTests} from '../requests/myRequestsSlice';
import {selectUser} from '../session/sessionSlice';

const keyOf = ({personName, age}: Person): string => personKey(personName, age);

/** Newest first. A cancelled test is left out, since it may have been a typo. */
function useRegisteredBefore(): Person[] {
  const user = useAppSelector(selectUser);
  const tests = useAppSelector(selectMyTests);
  return useMemo(() => {
    const latest = new Map<string, Person>();
    for (const person of tests.filter(({status}) => status !== 'cancelled').map(personOf)) {
      if (!latest.has(keyOf(person))) latest.set(keyOf(person), person);
    }
    latest.delete(keyOf(selfOf(user)));
    return [...latest.values()];
  }, [tests, user]);
}

function RegisteredBefore({
  people,
  onChoose,
}: {
  people: Person[];
  onChoose: (person: Person) => void;
}): ReactElement {
  const {t} = useTranslation();
  const [name, age] = useWatch<RegistrationValues, ['personName', 'age']>({
    name: ['personName', 'age'],
  });
  return (
    <View style={layout.snug}>
      <Muted>{t('register.before')}</Muted>
      <RadioGroup
        label={t('register.before')}
        options={people.map(person => ({
          value: keyOf(person),
          label: `${person.personName}, ${person.age}`,
        }))}
        value={personKey(name, age)}
        onChange={key => people.filter(person => keyOf(person) === key).forEach(onChoose)}
      />
    </View>
  );
}

export function PersonSection({onAnotherPerson}: {onAnotherPerson: () => void}): ReactElement {
  const {t} = useTranslation();
  const form = useFormContext<RegistrationValues>();
  const self = selfOf(useAppSelector(selectUser));
  const people = useRegisteredBefore();
  const {choose, question} = useChoosePerson(
    [self, {...nobody, relation: null}, ...people],
    onAnotherPerson,
  );

  const chooseRelation = (relation: Registration['relation']): void => {
    const now = form.getValues();
    if (relation === 'self') return choose(self);
    if (now.relation !== 'self') return fillIn(form, {relation});
    if (now.personName === self.personName) return choose({...nobody, relation});
    // The name was typed over the account holder's, whose age and gender were only filled in.
    const filledIn = now.age === self.age;
    fillIn(form, {relation, ...(filledIn && {age: ''})});
    if (filledIn && now.gender === self.gender) fillIn(form, {gender: null});
  };

  return (
    <>
      <Field<Person['relation']> name="relation" label={t('field.relation')}>
        {({value}) => (
          <RadioGroup
            label={t('field.relation')}
            options={relations.map(each => ({value: each, label: t(`relation.${each}`)}))}
            value={value}
            onChange={chooseRelation}
          />
        )}
      </Field>
      {people.length > 0 && <RegisteredBefore people={people} onChoose={choose} />}
      <PersonFields />
      {question && (
        <ConfirmDialog
          title={t('register.anotherTitle')}
          text={t('register.anotherText')}
          keepLabel={t('form.keepEditing')}
          confirm={{label: t('register.another'), onPress: question.confirm}}
          onClose={question.cancel}
        />
      )}
    </>
  );
}
