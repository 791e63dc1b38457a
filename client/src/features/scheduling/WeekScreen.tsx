import {partsOf, type CentreDay} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {centreColumnWidth, WeekRow} from './WeekRow';
import {dayMarks, type DayMark} from './dayLoad';
import {useWeekQuery} from './schedulingApi';
import {Badge} from '../../components/ui/Badge';
import {List} from '../../components/ui/List';
import {Picker} from '../../components/ui/Picker';
import {ScreenContainer} from '../../components/ui/Screen';
import {EmptyState, QueryFallback} from '../../components/ui/States';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppTheme} from '../../utils/appTheme';
import {dayNames} from '../../utils/dates';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import type {ScreenProps} from '../navigation/routes';
import {RefreshError} from '../queues/RefreshError';
import {queueRefreshMs} from '../queues/queueCountsApi';
import {useRowLayout} from '../queues/useRowLayout';
import {useResourceList} from '../resources/resourcesApi';
import {selectUser} from '../session/sessionSlice';

/** Outside the list, so that it stays in view. Each cell says its own day to a screen reader. */
function DayHeadings({days, desk}: {days: CentreDay[]; desk: boolean}): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const {colors} = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.band, {backgroundColor: colors.surface, borderColor: colors.outline}]}>
      <View style={[layout.wideColumn, styles.headings, desk && styles.deskHeadings]}>
        {days.map(({date}) => (
          <Text
            key={date}
            variant="labelMedium"
            style={[
              layout.fill,
              layout.centred,
              date === dates.today && [layout.strong, {color: colors.primary}],
            ]}>
            {(desk ? dates.dayParts(date) : [dayNames(date, t).weekday, partsOf(date).date]).join(
              '\n',
            )}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Legend({desk}: {desk: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={layout.wrap}>
      <Muted style={layout.shrink}>{t(desk ? 'week.deskLegend' : 'week.legend')}</Muted>
      {!desk &&
        (Object.keys(dayMarks) as DayMark[]).map(mark => (
          <Badge key={mark} {...dayMarks[mark]} label={t(`week.mark.${mark}`)} />
        ))}
    </View>
  );
}

export function WeekScreen({route, navigation}: ScreenProps<'Week'>): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const rowLayout = useRowLayout();
  const desk = rowLayout === 'columns';
  const focused = useIsFocused();
  const ownDistrictId = useAppSelector(selectUser)?.officerDistrictId;
  const districts = useResourceList('districts', {skip: Boolean(ownDistrictId)});
  const districtId = ownDistrictId ?? route.params?.districtId ?? districts.data?.[0]?.id;
  const facilities = useResourceList('facilities');
  const week = useWeekQuery(districtId ?? skipToken, {
    pollingInterval: focused ? queueRefreshMs : 0,
  });

  const rows = (week.currentData?.items ?? []).flatMap(({facilityId: id, days}) => {
    const centre = facilities.data?.find(each => each.id === id);
    const hasPeople = days.some(({load, waiting}) => load + waiting > 0);
    return centre && (centre.active || hasPeople) ? [{id, centre, days}] : [];
  });
  const awaited = [facilities, districtId ? {...week, data: week.currentData} : districts].find(
    ({data}) => !data,
  );
  return (
    <ScreenContainer
      wide
      footer={!awaited && week.error && <RefreshError error={week.error} onRetry={week.refetch} />}>
      {!ownDistrictId && (
        <View style={[layout.wideColumn, styles.district]}>
          <Picker
            compact
            label={t('field.district')}
            options={districts.data ?? []}
            value={districtId}
            onChange={id => navigation.setParams({districtId: id})}
          />
        </View>
      )}
      {rows[0] && rowLayout !== 'stacked' && <DayHeadings days={rows[0].days} desk={desk} />}
      <List
        wide
        flush
        items={rows}
        header={rows.length > 0 && <Legend desk={desk} />}
        renderItem={({centre, days}) => <WeekRow {...{centre, days, dates, rowLayout}} />}
        empty={
          awaited ? (
            <QueryFallback error={awaited.error} refetch={awaited.refetch} />
          ) : (
            <EmptyState icon="calendar" title={t('week.none')} hint={t('week.noneHint')} />
          )
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  district: {paddingVertical: 8},
  band: {borderBottomWidth: 1, paddingVertical: 4},
  headings: {flexDirection: 'row', paddingHorizontal: 0},
  deskHeadings: {paddingLeft: centreColumnWidth},
});
