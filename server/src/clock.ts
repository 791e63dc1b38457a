import {localTimeAt, minuteMs, type Day, type LocalTime} from '@covid-health/domain';

export interface Moment extends LocalTime {
  ms: number;
  iso: string;
  utcOffsetMinutes: number;
}

/** The server's only source of time. SQL and the domain are told it. */
export interface Clock {
  now: () => Moment;
  startOfDayMs: (day: Day) => number;
}

export function clockIn(timeZone: string, readMs: () => number = () => Date.now()): Clock {
  const zoneNamer = new Intl.DateTimeFormat('en', {timeZone, timeZoneName: 'longOffset'});
  const offsetAt = (ms: number): number => {
    const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)/.exec(zoneNamer.format(ms)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };

  // Intl is slow, and a zone's day and offset only ever change on the minute.
  let known = {minute: NaN, today: '', time: '', utcOffsetMinutes: 0};
  let latest: Moment | undefined;
  return {
    now: () => {
      const ms = readMs();
      if (ms === latest?.ms) return latest;
      const minute = Math.floor(ms / minuteMs);
      if (minute !== known.minute) {
        const utcOffsetMinutes = offsetAt(ms);
        known = {minute, utcOffsetMinutes, ...localTimeAt(ms, utcOffsetMinutes)};
      }
      const {today, time, utcOffsetMinutes} = known;
      latest = {ms, iso: new Date(ms).toISOString(), today, time, utcOffsetMinutes};
      return latest;
    },
    startOfDayMs: day => {
      const utcMidnight = Date.parse(day);
      const nearly = utcMidnight - offsetAt(utcMidnight) * minuteMs;
      return utcMidnight - offsetAt(nearly) * minuteMs;
    },
  };
}
