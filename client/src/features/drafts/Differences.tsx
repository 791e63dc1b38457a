import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {useAnswers} from './useAnswers';

export interface Difference {
  label: string;
  before: string;
  after: string;
}

/** Compares only the fields that `after` has, so `before` may be a whole record. */
export function useDifferences(): (before: FieldValues, after: FieldValues) => Difference[] {
  const {t} = useTranslation();
  const answersOf = useAnswers();
  return (before, after) => {
    const old = answersOf(
      Object.fromEntries(Object.entries(before).filter(([name]) => name in after)),
    );
    const now = answersOf(after);
    const answers = [...new Set([...old.keys(), ...now.keys()])]
      .map(label => ({
        label,
        before: old.get(label) || t('common.none'),
        after: now.get(label) || t('common.none'),
      }))
      .filter(({before, after}) => before !== after);
    if (!('imageKey' in after) || before.imageKey === after.imageKey) return answers;
    const image = {
      label: t('field.image'),
      before: t(before.imageKey ? 'form.difference.earlierImage' : 'common.none'),
      after: t(after.imageKey ? 'form.difference.anotherImage' : 'common.none'),
    };
    return [...answers, image];
  };
}

interface Props {
  differences: Difference[];
  wording: 'sent' | 'changed';
}

export function Differences({differences, wording}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {differences.map(({label, before, after}) => (
        <View key={label}>
          <Text variant="titleSmall">{label}</Text>
          <Text variant="bodyMedium">{t(`form.difference.${wording}`, {before, after})}</Text>
        </View>
      ))}
    </>
  );
}
