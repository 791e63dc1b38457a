import {personKey} from '@covid-health/domain';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';

import {fillIn} from './fillIn';
import {noHealthAnswers, type Person, type RegistrationValues} from './registrationValues';
import {isSame} from '../../utils/isSame';

interface PersonChoice {
  choose: (person: Person) => void;
  /** Set while the choice would clear answers that were typed. */
  question: {confirm: () => void; cancel: () => void} | null;
}

const detailsOf = ({personName, age, gender}: Person): unknown => [personName, age, gender];

/** `known` are the people whose details the form can fill in, which clearing does not lose. */
export function useChoosePerson(known: Person[], onAnotherPerson: () => void): PersonChoice {
  const form = useFormContext<RegistrationValues>();
  const [asked, setAsked] = useState<Person | null>(null);

  const replaceWith = (person: Person): void => {
    setAsked(null);
    onAnotherPerson();
    fillIn(form, {...person, ...noHealthAnswers});
  };

  const choose = (person: Person): void => {
    const now = form.getValues();
    if (personKey(now.personName, now.age) === personKey(person.personName, person.age))
      return fillIn(form, person);
    const typedDetails = !known.some(other => isSame(detailsOf(other), detailsOf(now)));
    const typedHealth = Object.entries(noHealthAnswers).some(
      ([field, empty]) => !isSame(now[field as keyof typeof noHealthAnswers], empty),
    );
    if (typedDetails || typedHealth) setAsked(person);
    else replaceWith(person);
  };

  return {
    choose,
    question: asked && {confirm: () => replaceWith(asked), cancel: () => setAsked(null)},
  };
}
