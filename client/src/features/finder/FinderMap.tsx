import {areaAround, closestSpan, clustersOf} from '@covid-health/domain';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FacilityCard, type NearbyFacility} from './FacilityCard';
import {Sheet} from '../../components/ui/Sheet';
import {MapSurface} from '../../device/location/MapSurface';
import type {MapControls} from '../../device/location/mapSurfaceProps';

export function FinderMap({
  facilities,
  onOpen,
}: {
  facilities: NearbyFacility[];
  onOpen: (id: string) => void;
}): ReactElement {
  const {t} = useTranslation();
  const map = useRef<MapControls>(null);
  const startArea = areaAround(facilities);
  const [lngSpan, setLngSpan] = useState(startArea.lngSpan);
  const [together, setTogether] = useState<NearbyFacility[] | null>(null);

  const enter = (places: NearbyFacility[]): void => {
    const area = areaAround(places);
    if (Math.max(area.latSpan, area.lngSpan) > closestSpan) map.current?.show(area);
    else setTogether(places);
  };
  const pins = clustersOf(facilities, lngSpan).map(({places, ...cluster}) => {
    const [only] = places.length === 1 ? places : [];
    return {
      ...cluster,
      count: places.length,
      label: only?.name ?? t('finder.cluster', {total: places.length}),
      onPress: () => (only ? onOpen(only.id) : enter(places)),
    };
  });
  const openFromSheet = (id: string): void => {
    setTogether(null);
    onOpen(id);
  };
  return (
    <>
      <MapSurface ref={map} startArea={startArea} pins={pins} onZoom={setLngSpan} />
      {together && (
        <Sheet
          title={t('finder.cluster', {total: together.length})}
          onClose={() => setTogether(null)}>
          {together.map(facility => (
            <FacilityCard key={facility.id} facility={facility} onOpen={openFromSheet} />
          ))}
        </Sheet>
      )}
    </>
  );
}
