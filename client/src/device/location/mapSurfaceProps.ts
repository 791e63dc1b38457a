import type {Area, Point} from '@covid-health/domain';
import type {Ref} from 'react';

export interface MapControls {
  show: (area: Area) => void;
}

export interface MapSurfaceProps {
  ref: Ref<MapControls>;
  startArea: Area;
  pins: (Point & {id: string; label: string; count: number; onPress: () => void})[];
  onZoom: (lngSpan: number) => void;
}
