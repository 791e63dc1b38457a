import type {CentreDay, Facility} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, Text, View} from 'react-native';

import {dayMarks, loadText, markOf} from './dayLoad';
import {IconButton} from '../../components/ui/IconButton';
import {layout, touchTarget} from '../../components/ui/layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../clock/useDates';
import {useAppNavigation} from '../navigation/routes';
import type {RowLayout} from '../queues/useRowLayout';

export const centreColumnWidth = 260;

interface CellProps {
  centre: Facility;
  day: CentreDay;
  dates: DateFormats;
  rowLayout: RowLayout;
}

/** Plain views, since a district has some hundreds of them. */
function Cell({centre, day, dates, rowLayout}: CellProps): ReactElement {
  const {date, load, capacity, waiting} = day;
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {colors, fonts, tones} = useAppTheme();
  const mark = markOf(day);
  const word = mark && t(`week.mark.${mark}`);
  const {background, foreground: color} = mark
    ? tones[dayMarks[mark].tone]
    : {background: colors.surface, foreground: colors.onSurface};
  const small = [fonts.bodySmall, layout.centred, {color}];
  const waitingText = waiting > 0 && t('week.waiting', {waiting});
  const summary = [loadText(day, t), word, waitingText].filter(Boolean).join(', ');
  const hasCounts = mark !== 'closed' || load > 0;
  const desk = rowLayout === 'columns';
  return (
    <Pressable
      role="button"
      aria-label={`${centre.name}, ${dates.day(date)}: ${summary}`}
      onPress={() => navigate('Queue', {kind: 'test', facilityId: centre.id, day: date})}
      style={({pressed}) => [
        styles.cell,
        rowLayout === 'stacked' && styles.stackedCell,
        {backgroundColor: background, borderColor: colors.outlineVariant},
        !hasCounts && styles.bareCell,
        pressed && styles.pressed,
      ]}>
      {rowLayout === 'stacked' && <Text style={small}>{dates.dayParts(date)[1]}</Text>}
      {hasCounts && (
        <Text style={small}>
          <Text style={[fonts.titleSmall, load > 0 && layout.strong]}>{load}</Text>
          {capacity !== null && `${desk ? ' ' : '\n'}/${desk ? ' ' : ''}${capacity}`}
        </Text>
      )}
      {waiting > 0 && (
        <Text style={[small, layout.strong, !mark && {color: colors.primary}]}>
          {desk ? waitingText : `+${waiting}`}
        </Text>
      )}
      {mark && (
        <View style={[layout.row, layout.tight]}>
          <Icon name={dayMarks[mark].icon} size={16} color={color} />
          {desk && <Text style={[small, layout.shrink]}>{word}</Text>}
        </View>
      )}
    </Pressable>
  );
}

export function WeekRow({
  days,
  ...cell
}: Omit<CellProps, 'day'> & {days: CentreDay[]}): ReactElement {
  const {id, name, active} = cell.centre;
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {colors, fonts} = useAppTheme();
  const desk = cell.rowLayout === 'columns';
  return (
    <View style={[styles.row, desk && styles.deskRow, {borderColor: colors.outlineVariant}]}>
      <View style={[styles.centre, desk && styles.deskCentre]}>
        <Text style={[fonts.titleSmall, layout.fill, {color: colors.onSurface}]}>
          {active ? name : `${name} · ${t('manage.inactive')}`}
        </Text>
        <IconButton
          icon="calendar-edit"
          label={`${t('centreCalendar.title')}: ${name}`}
          onPress={() => navigate('FacilityForm', {id, first: 'calendar'})}
        />
      </View>
      <View style={[styles.cells, desk && layout.fill]}>
        {days.map(day => (
          <Cell key={day.date} day={day} {...cell} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {borderBottomWidth: 1},
  deskRow: {flexDirection: 'row'},
  centre: {flexDirection: 'row', alignItems: 'center', paddingLeft: 16},
  deskCentre: {width: centreColumnWidth},
  cells: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {
    width: '12.5%',
    minHeight: touchTarget + 8,
    alignItems: 'center',
    paddingVertical: 6,
    borderLeftWidth: 1,
  },
  bareCell: {justifyContent: 'center'},
  stackedCell: {width: '25%', borderTopWidth: 1},
  pressed: {opacity: 0.5},
});
