import type {TaggedRequest} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {symptomsOf} from './requestLabels';
import {urls} from '../../api/urls';
import {Card} from '../../components/ui/Card';
import {Body, Heading, Muted} from '../../components/ui/Text';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {selectFacility} from '../facilities/facilitiesSlice';
import {selectDistrictName} from '../offlineLists/offlineListsSlice';
import {PrivatePhoto} from '../photos/PrivatePhoto';

type Fact = [label: string, value: string | null | undefined];

export function Facts({facts}: {facts: Fact[]}): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) =>
        value ? (
          <View key={label} style={styles.fact}>
            <Muted>{label}</Muted>
            <Body selectable>{value}</Body>
          </View>
        ) : null,
      )}
    </View>
  );
}

function useFacts({kind, record}: TaggedRequest): Fact[] {
  const {t} = useTranslation();
  const dates = useDates();
  // A record stored by 0.1.0 lacks the names of its places until the next sync.
  const district = useAppSelector(state => selectDistrictName(state, record.districtId));
  const facilityId = kind === 'ticket' ? record.facilityId : null;
  const facility = useAppSelector(state => selectFacility(state, facilityId));
  const yesNo = (answer: boolean): string => t(answer ? 'common.yes' : 'common.no');

  if (kind === 'test') {
    return [
      [t('field.gender'), t(`gender.${record.gender}`)],
      [t('request.relation'), record.userId && t(`relation.${record.relation}`)],
      [t('field.symptoms'), symptomsOf(record, t)],
      [t('request.onset'), record.onsetDate && dates.day(record.onsetDate)],
      [t('request.contact'), yesNo(record.contactWithPositive)],
      [t('field.preferredDate'), dates.day(record.preferredDate)],
      [t('field.centre'), record.facility.name],
    ];
  }
  if (kind === 'declaration') {
    const conditions = record.comorbidities.map(name => t(`comorbidity.${name}`));
    return [
      [t('field.positiveDate'), dates.day(record.positiveDate)],
      [t('request.endDate'), record.status === 'referred' ? null : dates.day(record.endDate)],
      [t('field.labRef'), record.labRef],
      [t('field.address'), record.addressText],
      [t('field.district'), record.districtName ?? district],
      [t('request.caregiver'), `${record.caregiverName}, ${record.caregiverMobile}`],
      [t('request.separateRoom'), yesNo(record.separateRoom)],
      [t('field.comorbidities'), conditions.join(', ') || t('common.none')],
    ];
  }
  return [
    [t('request.from'), 'residentName' in record ? (record.residentName as string | null) : null],
    [t('field.district'), record.districtName ?? district],
    [t('request.facility'), record.facilityName ?? facility?.name],
  ];
}

/** What the citizen filled in. */
export function RequestFacts({request}: {request: TaggedRequest}): ReactElement {
  const {kind, record} = request;
  const {t} = useTranslation();
  return (
    <Card>
      <Heading>{t('request.details')}</Heading>
      {kind === 'ticket' && <Body selectable>{record.text}</Body>}
      <Facts facts={useFacts(request)} />
      {kind === 'ticket' && record.photoKey && (
        <PrivatePhoto
          path={urls.ticketPhoto(record.id)}
          imageKey={record.photoKey}
          label={t('field.photo')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  fact: {flexGrow: 1, flexShrink: 1, flexBasis: 260},
});
