import {positionInTime, type Position} from './positionInTime';

// A browser's prompt can be ignored for ever, so here the wait includes it.
export function currentPosition(): Promise<Position | null> {
  return positionInTime(
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, {maximumAge: 60_000}),
    ),
  );
}
