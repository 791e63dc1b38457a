import {positionInTime, type Position} from './positionInTime';

// A browser's prompt can be ignored for ever, so here the wait includes it.
export function currentPosition(): Promise<Position | null> {
  return positionInTime(
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, {maximumAge: 60_000}),
    ),
  );
}

/** Never asks for permission. Older browsers cannot say whether it was given. */
export async function positionIfAllowed(): Promise<Position | null> {
  const permission = await navigator.permissions?.query({name: 'geolocation'}).catch(() => null);
  return permission?.state === 'granted' ? currentPosition() : null;
}
