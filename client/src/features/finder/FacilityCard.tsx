import type {Facility} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BedSummary} from '../../components/BedSummary';
import {LinkCard} from '../../components/LinkCard';
import {Muted} from '../../components/Words';

export type Found = Facility & {km?: number};

export function FacilityCard({
  facility,
  onOpen,
}: {
  facility: Found;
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
      {type === 'test' ? <Muted>{t('facility.hours', {hours})}</Muted> : <BedSummary beds={beds} />}
    </LinkCard>
  );
}
