import {
  centreErrors,
  changedFields,
  closedDayErrors,
  correctableFields,
  correctionDayRules,
  dayErrors,
  fieldError,
  findDuplicate,
  type Actor,
  type Correction,
  type FieldError,
  type Form,
  type RegistrationField,
  type RequestDetail,
} from '@covid-health/domain';

import {saveTestChanges} from './alerts';
import {countOwnerAction} from './dailyCaps';
import {requireValid} from './forms';
import {withLockedRequests} from './lockedRequests';
import {findOutdatedIds} from './outdatedTests';
import {authorOf, requireActorRoles} from './permissions';
import {readRequest} from './readRequest';
import {searchColumnsOf} from './submitRequest';
import {HttpError, found} from '../httpError';
import {findCentre} from '../models/centres';
import {listCurrentTests, type TestRow} from '../models/registrations';
import {inOneTransaction, type Store} from '../store';

async function errorsInChanges(
  {db, clock}: Store,
  test: TestRow,
  values: Partial<Correction>,
  changed: RegistrationField[],
): Promise<FieldError[]> {
  const now = clock.now();
  const errors = dayErrors(correctionDayRules(test), values, now.today);
  if (!changed.includes('facilityId') && !changed.includes('preferredDate')) return errors;
  const centre = await findCentre(db, values.facilityId);
  return [
    ...errors,
    ...(changed.includes('facilityId') ? centreErrors(centre, test.districtId) : []),
    ...closedDayErrors(centre, values.preferredDate, now),
  ];
}

async function refuseDuplicate({db}: Store, corrected: TestRow): Promise<void> {
  const {id, userId, preferredDate, slotDate} = corrected;
  if (!userId) return;
  const others = (await listCurrentTests(db, {ownerId: userId, from: preferredDate})).filter(
    other => other.id !== id,
  );
  const twin =
    findDuplicate(corrected, others) ??
    (slotDate && findDuplicate({...corrected, preferredDate: slotDate}, others));
  if (twin) throw new HttpError('duplicate', {id: twin.id, ref: twin.ref});
}

/** The test keeps its reference and its place in the queue. */
export function correctTest(
  outer: Store,
  actor: Actor,
  id: string,
  form: Form<Correction>,
): Promise<RequestDetail<'test'>> {
  return inOneTransaction(outer, async store => {
    await withLockedRequests(store, 'test', [id], async locked => {
      const test = found(locked.requests[0]);
      const actorRoles = requireActorRoles(actor, test);
      const allowed = correctableFields(test.status, actorRoles);
      const outdated = await findOutdatedIds(store.db, [test], () => form.values.ifVersion);
      if (allowed.length === 0 || outdated.has(id)) throw new HttpError('wrong_state');

      const changed = changedFields(test, form.values);
      const {ifVersion: _seen, ...answers} = requireValid(form, [
        ...changed
          .filter(field => !allowed.includes(field))
          .map(field => fieldError(field, 'unchangeable')),
        ...(await errorsInChanges(store, test, form.values, changed)),
      ]);
      if (changed.length === 0) return;
      const owner = locked.ownerOf(test);
      const mobile = owner?.mobile ?? test.walkInMobile;
      const set = {
        ...answers,
        onsetDate: answers.onsetDate ?? null,
        ...searchColumnsOf({name: answers.personName, ref: test.ref, mobile}),
      };
      if (changed.some(field => ['personName', 'age', 'preferredDate'].includes(field))) {
        await refuseDuplicate(store, {...test, ...set});
      }

      const isNewCentre = changed.includes('facilityId');
      const facilityId = isNewCentre ? answers.facilityId : null;
      await saveTestChanges(store, locked, [
        {
          request: test,
          at: store.clock.now().iso,
          set,
          event: {kind: 'correction', facilityId, ...authorOf(actor, actorRoles)},
          ownerTally: countOwnerAction(store, owner, actorRoles),
          alert: isNewCentre ? 'drop' : undefined,
        },
      ]);
    });
    return readRequest(store, actor, 'test', id);
  });
}
