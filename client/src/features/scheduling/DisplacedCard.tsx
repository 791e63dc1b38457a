import {bulkLimit, waitingStatuses, type Displaced, type Facility} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Body, Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';
import {useAppNavigation, type Place} from '../navigation/routes';
import type {PendingTransition} from '../queues/transitions';

export function peopleIn(groups: Displaced[]): number {
  return groups.reduce((sum, {count}) => sum + count, 0);
}

/** Any beyond one step's limit are still listed afterwards. */
export function pendingFor(
  transition: 'move' | 'cancelled',
  groups: Displaced[],
  place?: Place,
): PendingTransition {
  const versions = groups.flatMap(group => Object.entries(group.versions)).slice(0, bulkLimit);
  const isInactive = groups.some(({reason}) => reason === 'inactive');
  return {
    transition,
    selected: new Map(versions.map(([id, version]) => [id, {version}])),
    scope: {...place, statuses: isInactive ? waitingStatuses : ['scheduled']},
  };
}

interface Props {
  centre: Facility;
  groups: Displaced[];
  /** Why these people have nowhere to be moved to, if so. */
  deadEnd?: 'districtInactive' | 'noOtherCentre';
  onTransition: (pending: PendingTransition) => void;
}

export function DisplacedCard({centre, groups, deadEnd, onTransition}: Props): ReactElement {
  const {id: facilityId, districtId, name} = centre;
  const {t} = useTranslation();
  const dates = useDates();
  const {navigate} = useAppNavigation();
  const isInactive = groups.some(({reason}) => reason === 'inactive');
  const day = (groups.length === 1 && groups[0]?.slotDate) || undefined;
  const transition = deadEnd ? 'cancelled' : 'move';
  const named = (label: string): {label: string; accessibilityLabel: string} => ({
    label,
    accessibilityLabel: `${label}: ${name}`,
  });
  return (
    <Card>
      <Heading>{name}</Heading>
      {groups.map(({reason, slotDate, count}) => (
        <Body key={slotDate ?? reason}>
          {t(`displaced.${reason}`, {count, day: slotDate && dates.day(slotDate)})}
        </Body>
      ))}
      <Muted>{t(`displaced.advice.${deadEnd ?? (isInactive ? 'newCentre' : 'newDay')}`)}</Muted>
      <View style={layout.wrap}>
        <Button
          variant={deadEnd ? 'danger' : 'primary'}
          {...named(t(deadEnd ? 'displaced.cancel' : 'displaced.move', {number: peopleIn(groups)}))}
          onPress={() => onTransition(pendingFor(transition, groups, {facilityId, districtId}))}
        />
        <Button
          {...named(t('displaced.see'))}
          onPress={() =>
            navigate('Queue', {
              kind: 'test',
              facilityId,
              ...(day && {day}),
              ...(!isInactive && {status: 'scheduled'}),
            })
          }
        />
      </View>
    </Card>
  );
}
