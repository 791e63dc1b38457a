import {correctableFields, isMovable, type Registration} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/ui/Button';
import {useAppNavigation} from '../navigation/routes';

/** The owner edits a test until it has a day, and after that asks staff. */
export function TestChangeButton({test}: {test: Registration}): ReactElement | null {
  const {id, status, changeRequest} = test;
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  if (isMovable(status)) {
    const label = t(changeRequest ? 'change.again' : 'change.cannotCome');
    return (
      <Button icon="calendar-edit" label={label} onPress={() => navigate('ChangeRequest', {id})} />
    );
  }
  if (correctableFields(status, ['owner']).length === 0) return null;
  return (
    <Button icon="pencil" label={t('correct.own')} onPress={() => navigate('CorrectTest', {id})} />
  );
}
