export interface Point {
  lat: number;
  lng: number;
}

const earthRadiusKm = 6371;
export const nearbyKm = 50;
const nearbyRows = 50;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** By the haversine formula, to 0.1 km. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * earthRadiusKm * Math.asin(Math.sqrt(Math.min(1, haversine))) * 10) / 10;
}

export function byDistance<Place extends Point>(
  places: readonly Place[],
  from: Point,
): (Place & {km: number})[] {
  return places
    .map(place => ({...place, km: distanceKm(from, place)}))
    .sort((one, other) => one.km - other.km);
}

export function nearby<Place extends Point>(
  places: readonly Place[],
  from: Point,
): (Place & {km: number})[] {
  const within = places.filter(place => distanceKm(from, place) <= nearbyKm);
  return byDistance(within, from).slice(0, nearbyRows);
}
