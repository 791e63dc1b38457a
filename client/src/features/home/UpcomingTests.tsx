import {nextTestOf, testWarningOf} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {RequestCard} from '../requests/RequestCard';
import {CentreClosedNotice, PlaceNotice} from '../requests/TestNotices';
import {selectMyTests} from '../requests/myRequestsSlice';

/** The next test to go to, and every test whose centre has closed. */
export function UpcomingTests(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const tests = useAppSelector(selectMyTests);
  const stranded = tests.filter(test => testWarningOf(test, today) === 'centreClosed');
  const next = nextTestOf(
    tests.filter(test => !stranded.includes(test)),
    today,
  );
  return (
    <>
      {next && <RequestCard request={{kind: 'test', record: next}} />}
      {next && <PlaceNotice test={next} />}
      {stranded.length > 0 && (
        <CentreClosedNotice text={t('home.centreClosed', {count: stranded.length})} />
      )}
      {stranded.map(record => (
        <RequestCard key={record.id} request={{kind: 'test', record}} />
      ))}
    </>
  );
}
