import {
  centreErrors,
  dayErrors,
  isFull,
  isOpenOn,
  isSampledEarly,
  walkInDayRules,
  type Actor,
  type Form,
  type RequestDetail,
  type Status,
  type WalkInInput,
} from '@covid-health/domain';

import {errorIf, requireValid} from './forms';
import {authorOf, requireDistrict} from './permissions';
import {readRequest} from './readRequest';
import {newRequest} from './submitRequest';
import {HttpError, found} from '../httpError';
import {countLoads} from '../models/centreLoads';
import {findCentre} from '../models/centres';
import {lockDistrict} from '../models/districts';
import {insertEvents, type NewEvent} from '../models/events';
import {insertWalkIn} from '../models/registrations';
import {inOneTransaction, type Store} from '../store';

/** A test for someone at the gate or on the helpline. It belongs to no account, and has no limits. */
export function registerWalkIn(
  outer: Store,
  actor: Actor,
  form: Form<WalkInInput>,
): Promise<RequestDetail<'test'>> {
  return inOneTransaction(outer, async store => {
    const {db: tx} = store;
    const chosen = await findCentre(tx, form.values.facilityId);
    if (chosen) {
      requireDistrict(actor, chosen.districtId);
      await lockDistrict(tx, chosen.districtId);
    }
    // Read again, since it may have closed while the lock was awaited.
    const centre = await findCentre(tx, chosen?.id);

    const now = store.clock.now();
    const slotDate = form.values.slotDate ?? now.today;
    // Somebody who is already at the gate is never turned away as too many or too late.
    const isForLater = centre && slotDate > now.today;
    const {mobile, sampled, overbook, ...answers} = requireValid(form, [
      ...dayErrors(walkInDayRules, form.values, now.today),
      ...centreErrors(centre),
      ...errorIf(isForLater && !isOpenOn(centre, slotDate, now), 'slotDate', 'centre_closed'),
      ...errorIf(isSampledEarly(form.values, now.today), 'sampled', 'sampled_early'),
    ]);
    const {id: facilityId, districtId, dailyCapacity: capacity} = found(centre);
    if (isForLater && !overbook) {
      const [day] = await countLoads(tx, [facilityId], [slotDate, slotDate]);
      if (isFull({capacity, load: day?.load ?? 0})) throw new HttpError('day_full');
    }

    const path: Status<'test'>[] = sampled
      ? ['submitted', 'scheduled', 'sampled']
      : ['submitted', 'scheduled'];
    const id = await insertWalkIn(tx, () => ({
      ...newRequest(store, 'test', {
        owner: {id: null, mobile: mobile ?? null},
        name: answers.personName,
      }),
      ...answers,
      districtId,
      relation: 'other',
      walkInMobile: mobile,
      preferredDate: slotDate,
      slotDate,
      status: found(path.at(-1)),
      version: path.length,
      sampledAt: sampled ? now.iso : null,
    }));
    const events = path.map((to, index): NewEvent => ({
      entityType: 'test',
      entityId: id,
      version: index + 1,
      kind: 'status',
      from: path[index - 1],
      to,
      at: now.iso,
      ...(to === 'scheduled' ? {slotDate} : {facilityId}),
      ...authorOf(actor, ['staff']),
    }));
    await insertEvents(tx, events);
    return readRequest(store, actor, 'test', id);
  });
}
