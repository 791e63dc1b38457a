import {addDays, allowanceOf, dailyLimit, dayAt, limitReached} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Notice} from '../../components/Notice';
import {formatDay} from '../../utils/dates';
import {selectCursor, selectMyTests} from '../../utils/myRequestsSlice';
import {selectUtcOffset} from '../../utils/settingsSlice';
import {useToday} from '../../utils/useClock';

/** Worked out on the phone by the server's own rule, so it is right offline and past midnight. */
export function AllowanceNotice(): ReactElement | null {
  const {t} = useTranslation();
  const today = useToday();
  const offset = useSelector(selectUtcOffset);
  const tests = useSelector(selectMyTests);
  const known = useSelector(selectCursor) !== null;
  if (!known) return null;

  const counted = tests.map(({status, createdAt}) => ({
    status,
    createdOn: dayAt(Date.parse(createdAt), offset),
  }));
  const allowance = allowanceOf(counted, today);
  const limit = limitReached(allowance);
  if (limit) {
    const day = formatDay(addDays(today, 1), t);
    return <Notice tone="warning" text={t(`register.${limit}`, {day, dailyLimit})} />;
  }
  const count = Math.min(allowance.leftToday, allowance.leftOpen);
  return <Notice tone="info" text={t('register.left', {count})} />;
}
