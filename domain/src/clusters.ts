import type {Point} from './distance';

/** A map's view: its middle, and how many degrees it spans. */
export interface Area extends Point {
  latSpan: number;
  lngSpan: number;
}

export interface Cluster<Place> extends Point {
  id: string;
  places: Place[];
}

const cellsAcross = 6;

/** About 300 m. Places that share a cell at this zoom are listed, as no zoom may part them. */
export const closestSpan = 0.003;

export function areaAround(points: readonly Point[]): Area {
  const extent = (values: number[]): [middle: number, span: number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(closestSpan, (high - low) * 1.4)];
  };
  const [lat, latSpan] = extent(points.map(point => point.lat));
  const [lng, lngSpan] = extent(points.map(point => point.lng));
  return {lat, lng, latSpan, lngSpan};
}

/** Cells are a power of two in size, so that panning moves no marker and zooming only splits. */
export function clustersOf<Place extends Point>(
  places: readonly Place[],
  lngSpan: number,
): Cluster<Place>[] {
  const cell = 2 ** Math.floor(Math.log2(Math.max(lngSpan, closestSpan / 10) / cellsAcross));
  const cells = new Map<string, Place[]>();
  for (const place of places) {
    const id = `${cell}:${Math.floor(place.lat / cell)}:${Math.floor(place.lng / cell)}`;
    const members = cells.get(id) ?? [];
    members.push(place);
    cells.set(id, members);
  }
  return [...cells].map(([id, members]) => {
    const {lat, lng} = areaAround(members);
    return {id, lat, lng, places: members};
  });
}
