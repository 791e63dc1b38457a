import {addDays, type Day, type ReportRow} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ReportTable} from './ReportTable';
import {useReportQuery} from './reportsApi';
import {downloadCsv} from '../../api/downloadCsv';
import {urls} from '../../api/urls';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import {QueryFallback} from '../../components/ui/States';
import {Heading, Muted} from '../../components/ui/Text';
import {useToast} from '../../components/ui/Toast';
import {layout} from '../../components/ui/layout';
import {DayPicker} from '../../device/dayPicker/DayPicker';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {RefreshError} from '../queues/RefreshError';
import {queueRefreshMs} from '../queues/queueCountsApi';
import {selectUser} from '../session/sessionSlice';

function DownloadButton(query: {date: Day; districtId?: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [loading, setLoading] = useState(false);
  async function download(): Promise<void> {
    setLoading(true);
    await dispatch(downloadCsv(`tests-${query.date}.csv`, {path: urls.reportCsv, query})).catch(
      thrown => toast.showError(thrown, download),
    );
    setLoading(false);
  }
  return (
    <Button icon="download" label={t('queue.download')} loading={loading} onPress={download} />
  );
}

/** Any day's tests by centre, or for the administrator by district. */
export function DayNumbers(): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const user = useAppSelector(selectUser);
  const [opened, setOpened] = useState<ReportRow | null>(null);
  // Undefined follows today past midnight. A browser's field gives null while it is half typed.
  const [chosen, setChosen] = useState<Day | null>();
  const date = chosen ?? dates.today;
  const choose = (day: Day | null): void => setChosen(day === dates.today ? undefined : day);
  const districtId = user?.role === 'admin' ? opened?.id : (user?.officerDistrictId ?? undefined);
  const query = {date, districtId};
  // Skipped under another screen, where each check-in would read it again.
  const report = useReportQuery(query, {pollingInterval: queueRefreshMs, skip: !useIsFocused()});
  const rows = report.currentData;
  return (
    <Card>
      <View style={[layout.wrap, layout.spread]}>
        <View style={layout.shrink}>
          <Heading>{t('report.title')}</Heading>
          <Muted>{dates.day(date)}</Muted>
        </View>
        <View style={styles.day}>
          <IconButton
            icon="chevron-left"
            label={t('report.dayBefore')}
            onPress={() => choose(addDays(date, -1))}
          />
          <View style={layout.fill}>
            <DayPicker
              label={t('report.day')}
              value={chosen === null ? null : date}
              display={dates.day(date)}
              onChange={choose}
            />
          </View>
          <IconButton
            icon="chevron-right"
            label={t('report.dayAfter')}
            onPress={() => choose(addDays(date, 1))}
          />
        </View>
      </View>
      {opened && (
        <View style={[layout.wrap, layout.spread]}>
          <Heading>{opened.name}</Heading>
          <Button
            variant="text"
            icon="arrow-left"
            label={t('queue.allDistricts')}
            onPress={() => setOpened(null)}
          />
        </View>
      )}
      {rows ? (
        <ReportTable key={districtId} rows={rows} onOpen={districtId ? undefined : setOpened} />
      ) : (
        <QueryFallback {...report} />
      )}
      {rows && report.error && <RefreshError error={report.error} onRetry={report.refetch} />}
      <View style={layout.wrap}>
        <Muted style={styles.hint}>{t('report.hint')}</Muted>
        <DownloadButton {...query} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, flexBasis: 320},
  hint: {flexGrow: 1, flexShrink: 1, flexBasis: 260},
});
