import {dayAt, localTimeAt, minuteMs, type Day, type LocalTime} from '@covid-health/domain';
import {useMemo, useSyncExternalStore} from 'react';

import {useAppSelector} from '../../utils/redux';
import {selectClockSkewMs, selectUtcOffset} from '../settings/settingsSlice';

const tickMs = 10_000;

function onTick(handler: () => void): () => void {
  const timer = setInterval(handler, tickMs);
  return () => clearInterval(timer);
}

/** The server's time, carried forward by the phone, to the last ten seconds. */
export function useNow(): number {
  const skewMs = useAppSelector(selectClockSkewMs);
  return useSyncExternalStore(onTick, () => Math.floor((Date.now() + skewMs) / tickMs) * tickMs);
}

/** The state's day, whatever the phone's own clock and zone say. */
export function useToday(): Day {
  const skewMs = useAppSelector(selectClockSkewMs);
  const offset = useAppSelector(selectUtcOffset);
  return useSyncExternalStore(onTick, () => dayAt(Date.now() + skewMs, offset));
}

/** The state's day and time, which changes once a minute. */
export function useLocalTime(): LocalTime {
  const skewMs = useAppSelector(selectClockSkewMs);
  const offset = useAppSelector(selectUtcOffset);
  const minute = useSyncExternalStore(onTick, () => Math.floor((Date.now() + skewMs) / minuteMs));
  return useMemo(() => localTimeAt(minute * minuteMs, offset), [minute, offset]);
}
