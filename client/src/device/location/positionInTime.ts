export type Position = {lat: number; lng: number};

type Fix = {coords: {latitude: number; longitude: number}};

const PATIENCE_MS = 10_000;

/** Null when the fix fails or is late. */
export function positionInTime(fix: Promise<Fix>): Promise<Position | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    fix
      .finally(() => clearTimeout(timer))
      .then(({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}))
      .catch(() => resolve(null));
  });
}
