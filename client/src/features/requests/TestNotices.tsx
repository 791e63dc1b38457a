import {
  changeOutcomeOf,
  testWarningOf,
  type Registration,
  type TimelineEntry,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlaceNews} from './usePlaceNews';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {Body} from '../../components/ui/Text';
import {useDates} from '../clock/useDates';
import {useAppNavigation} from '../navigation/routes';

export function CentreClosedNotice({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Notice tone="error" icon="alert" text={text}>
      <Button icon="phone" label={t('pass.callDistrict')} onPress={() => navigate('Contacts')} />
    </Notice>
  );
}

export function PlaceNotice({test}: {test: Registration}): ReactElement | null {
  const {t} = useTranslation();
  const news = usePlaceNews(test);
  const {name, addressText: address} = test.facility;
  return (
    news && <Notice tone="warning" icon="map-marker" text={t(`pass.${news}`, {name, address})} />
  );
}

export function WaitingChangeNotice({test}: {test: Registration}): ReactElement | null {
  const {t} = useTranslation();
  const dates = useDates();
  if (!test.changeRequest) return null;
  const {preferredDate} = test.changeRequest;
  const asked = preferredDate
    ? t('change.waitingForDay', {day: dates.day(preferredDate)})
    : t('change.waitingToCancel');
  const stands = preferredDate && !testWarningOf(test, dates.today);
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      text={stands ? `${asked} ${t('change.stands')}` : asked}
    />
  );
}

interface Props {
  test: Registration;
  entries: readonly TimelineEntry[];
}

/** Whatever has upset the plan for a test, and what happens next. */
export function TestNotices({test, entries}: Props): ReactElement {
  const {t} = useTranslation();
  const warning = testWarningOf(test, useDates().today);
  const outcome = !test.changeRequest && changeOutcomeOf(entries);
  const asAsked = outcome && (outcome.type === 'granted' || outcome.type === 'cancelledAsAsked');
  return (
    <>
      {warning === 'centreClosed' && <CentreClosedNotice text={t('pass.centreClosed')} />}
      {warning === 'missed' && !test.changeRequest && (
        <Notice tone="warning" text={t('pass.missed')} />
      )}
      <PlaceNotice test={test} />
      <WaitingChangeNotice test={test} />
      {outcome && !(warning && asAsked) && (
        <Notice tone={asAsked ? 'success' : 'info'} text={t(`change.outcome.${outcome.type}`)}>
          {outcome.note ? <Body selectable>{outcome.note}</Body> : null}
        </Notice>
      )}
    </>
  );
}
