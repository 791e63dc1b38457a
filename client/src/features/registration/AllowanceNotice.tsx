import {
  addDays,
  allowanceOf,
  dailyLimit,
  dayAt,
  limitReached,
  openLimit,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/ui/Notice';
import {formatDay} from '../../utils/dates';
import {useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {selectCursor, selectMyTests} from '../requests/myRequestsSlice';
import {selectUtcOffset} from '../settings/settingsSlice';

/** Worked out on the phone by the server's own rule, so it is right offline and past midnight. */
export function AllowanceNotice(): ReactElement | null {
  const {t} = useTranslation();
  const today = useToday();
  const offset = useAppSelector(selectUtcOffset);
  const tests = useAppSelector(selectMyTests);
  const known = useAppSelector(selectCursor) !== null;
  if (!known) return null;

  const counted = tests.map(({status, createdAt}) => ({
    status,
    createdOn: dayAt(Date.parse(createdAt), offset),
  }));
  const allowance = allowanceOf(counted, today);
  const limit = limitReached(allowance);
  if (limit) {
    const day = formatDay(addDays(today, 1), t);
    return <Notice tone="warning" text={t(`register.${limit}`, {day, dailyLimit, openLimit})} />;
  }
  const count = Math.min(allowance.leftToday, allowance.leftOpen);
  return <Notice tone="info" text={t('register.left', {count})} />;
}
