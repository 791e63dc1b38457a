import type {RequestRecord} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Card} from './Card';
import {PrivatePhoto} from './Photo';
import {Body, Heading, Muted} from './Words';
import {symptomsOf} from './requestWords';
import {useDates} from '../utils/dates';
import {selectFacility} from '../utils/facilitiesSlice';
import {selectDistrictName} from '../utils/referenceSlice';
import {pathOf} from '../utils/requestsApi';
import type {SharedState} from '../utils/thunks';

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

function useFacts(record: RequestRecord): Fact[] {
  const {t} = useTranslation();
  const dates = useDates();
  const district = useSelector((state: SharedState) =>
    selectDistrictName(state, record.districtId),
  );
  const facilityId = 'facilityId' in record ? record.facilityId : null;
  const facility = useSelector((state: SharedState) => selectFacility(state, facilityId));
  const yesNo = (answer: boolean): string => t(answer ? 'common.yes' : 'common.no');

  if ('personName' in record) {
    return [
      [t('field.gender'), t(`gender.${record.gender}`)],
      [t('request.relation'), t(`relation.${record.relation}`)],
      [t('field.symptoms'), symptomsOf(record, t)],
      [t('request.onset'), record.onsetDate && dates.day(record.onsetDate)],
      [t('request.contact'), yesNo(record.contactWithPositive)],
      [t('field.preferredDate'), dates.day(record.preferredDate)],
      [t('field.centre'), record.facility.name],
    ];
  }
  if ('patientName' in record) {
    const conditions = record.comorbidities.map(name => t(`comorbidity.${name}`));
    return [
      [t('field.positiveDate'), dates.day(record.positiveDate)],
      [t('request.endDate'), dates.day(record.endDate)],
      [t('field.labRef'), record.labRef],
      [t('field.address'), record.addressText],
      [t('field.district'), district],
      [t('request.caregiver'), `${record.caregiverName}, ${record.caregiverMobile}`],
      [t('request.separateRoom'), yesNo(record.separateRoom)],
      [t('field.comorbidities'), conditions.join(', ') || t('common.none')],
    ];
  }
  return [
    [t('field.district'), district],
    [t('request.facility'), facility?.name],
  ];
}

/** What the citizen filled in. */
export function RequestFacts({record}: {record: RequestRecord}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Heading>{t('request.details')}</Heading>
      {'text' in record && <Body selectable>{record.text}</Body>}
      <Facts facts={useFacts(record)} />
      {'photoKey' in record && record.photoKey && (
        <PrivatePhoto
          path={`${pathOf({kind: 'ticket', id: record.id})}/photo`}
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
