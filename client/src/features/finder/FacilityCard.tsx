import type {Facility} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LinkCard} from '../../components/ui/LinkCard';
import {Muted} from '../../components/ui/Text';
import {BedSummary} from '../facilities/BedSummary';

export type NearbyFacility = Facility & {km?: number};

export function FacilityCard({
  facility,
  onOpen,
}: {
  facility: NearbyFacility;
  onOpen: (id: string) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {id, name, type, km, beds, hours} = facility;
  const distance = km === undefined ? [] : [t('finder.km', {km: km.toFixed(1)})];
  return (
    <LinkCard
      title={name}
      detail={[t(`facilityType.${type}`), ...distance].join(' · ')}
      onPress={() => onOpen(id)}>
      {type === 'test' && hours !== '' && <Muted>{t('facility.hours', {hours})}</Muted>}
      <BedSummary beds={beds} />
    </LinkCard>
  );
}
