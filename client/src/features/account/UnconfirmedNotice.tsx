import {awaitsConfirmation} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {refreshAccount} from './accountApi';
import {toApiError} from '../../api/ApiError';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useToast} from '../../components/ui/Toast';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {selectUser} from '../session/sessionSlice';

/** Tells an officer from the trial why they have a resident's screens. */
export function UnconfirmedNotice(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const user = useAppSelector(selectUser);
  const [checking, setChecking] = useState(false);
  if (!user || !awaitsConfirmation(user)) return null;
  const check = async (): Promise<void> => {
    setChecking(true);
    await dispatch(refreshAccount()).catch(thrown => toast.showError(toApiError(thrown), check));
    setChecking(false);
  };
  return (
    <Notice tone="warning" text={t('confirmOfficers.yours')}>
      <Button label={t('confirmOfficers.check')} loading={checking} onPress={check} />
    </Notice>
  );
}
