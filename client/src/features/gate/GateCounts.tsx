import type {Day, Facility} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout} from '../../components/ui/layout';
import {queueRefreshMs, useQueueCountsQuery} from '../queues/queueCountsApi';
import {useReportQuery} from '../reports/reportsApi';

/** Due and sampled come from the day's report, so the gate and the dashboard always agree. */
export function GateCounts({centre, today}: {centre: Facility; today: Day}): ReactElement {
  const {t} = useTranslation();
  const polling = {pollingInterval: useIsFocused() ? queueRefreshMs : 0};
  const report = useReportQuery({date: today, districtId: centre.districtId}, polling);
  const queue = useQueueCountsQuery(
    {kind: 'test', facilityId: centre.id, slotDate: today},
    polling,
  );
  const row = report.isError ? undefined : report.currentData?.find(({id}) => id === centre.id);
  const counts = [
    ['due', row?.due],
    ['sampled', row?.sampled],
    ['toCome', queue.isError ? undefined : queue.currentData?.scheduled],
  ] as const;
  return (
    <View style={styles.counts}>
      {counts.map(([name, total]) => (
        <Text key={name} variant="titleSmall" style={[layout.fill, layout.centred]}>
          {t(`gate.${name}`, {total: total ?? '–'})}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row'},
});
