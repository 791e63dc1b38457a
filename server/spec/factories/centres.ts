import {tests, type setUpDistrict} from './state';
import {pluck} from '../support/client';

/** Ways to fill and read the days of the district's first centre. */
export function centreDaysOf(here: ReturnType<typeof setUpDistrict>) {
  return {
    setCalendar: (calendar: object) =>
      here.officer.change(`/facilities/${here.centre.id}`, calendar),
    aStranger: async (form = {}) => here.submit('test', form, await here.aCitizen()),
    slotsIn: async (query = '') => pluck(await here.officer.items(`${tests}?${query}`), 'slotDate'),
  };
}
