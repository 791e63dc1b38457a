import {hasCalendar, type BulkResult} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {dayMarks, loadText, markOf} from './dayLoad';
import {useTestCentres} from './useTestCentres';
import {Badge} from '../../components/ui/Badge';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';

/** A whole district, where the whole state would take seconds to draw. */
const centresAtOnce = 30;

function DayLine({count, ...day}: BulkResult['loads'][number] & {count: number}): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const mark = markOf(day);
  return (
    <View style={[layout.wrap, styles.line]}>
      <Text variant="bodyMedium" style={styles.day}>
        {t('plan.placed', {day: dates.day(day.slotDate), number: count})}
      </Text>
      {mark ? (
        <Badge {...dayMarks[mark]} label={`${loadText(day, t)} · ${t(`week.mark.${mark}`)}`} />
      ) : (
        <Muted>{loadText(day, t)}</Muted>
      )}
    </View>
  );
}

interface Props {
  plan: BulkResult;
  /** Left out once it is too late for a calendar to help. */
  onSetCalendar?: (facilityId: string) => void;
}

/** Centre by day: how many of these tests go there, and the day's load with them. */
export function PlanTable({plan: {days, loads}, onSetCalendar}: Props): ReactElement | null {
  const {t} = useTranslation();
  const centres = useTestCentres();
  const [shown, setShown] = useState(centresAtOnce);
  if (days.length === 0) return null;

  const lines = loads.map((day, index) => ({...day, count: days[index]?.count ?? 0}));
  const groups = [...new Set(days.map(({facilityId}) => facilityId))]
    .map(id => {
      const centre = centres.get(id);
      const name = centre?.name ?? t('field.centre');
      return {id, name, needsCalendar: Boolean(onSetCalendar && centre && !hasCalendar(centre))};
    })
    .sort(
      (one, other) =>
        Number(other.needsCalendar) - Number(one.needsCalendar) ||
        one.name.localeCompare(other.name),
    );
  return (
    <View style={layout.snug}>
      <Muted>{t('plan.tableHint')}</Muted>
      {groups.slice(0, shown).map(({id, name, needsCalendar}) => (
        <Card key={id} bare>
          <View style={styles.centre}>
            <Text variant="titleSmall">{name}</Text>
            {lines
              .filter(({facilityId}) => facilityId === id)
              .map(line => (
                <DayLine key={line.slotDate} {...line} />
              ))}
            {needsCalendar && (
              <Notice tone="warning" text={t('plan.noCalendar')}>
                <Button
                  icon="calendar-edit"
                  label={t('centreCalendar.set')}
                  accessibilityLabel={`${t('centreCalendar.set')}: ${name}`}
                  onPress={() => onSetCalendar?.(id)}
                />
              </Notice>
            )}
          </View>
        </Card>
      ))}
      {groups.length > shown && (
        <Button
          variant="text"
          label={t('plan.moreCentres', {number: groups.length - shown})}
          onPress={() => setShown(shown + centresAtOnce)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {padding: 12, gap: 6},
  line: {rowGap: 0, minHeight: 25},
  day: {flexGrow: 1, flexShrink: 1},
});
