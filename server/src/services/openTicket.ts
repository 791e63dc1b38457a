import type {Ticket, TicketInput} from '@covid-health/domain';

import {errorIf, requireValid} from './forms';
import {newRequest, saveRequest, withFreshOwner, type Submission} from './submitRequest';
import {found} from '../httpError';
import {findDistrict} from '../models/districts';
import {findFacility} from '../models/facilities';
import type {Store} from '../store';

export async function openTicket(
  store: Store,
  submission: Submission<TicketInput>,
): Promise<Ticket> {
  const {owner, form} = submission;
  const {districtId, facilityId} = form.values;
  const district = await findDistrict(store.db, districtId);
  const facility = await findFacility(store.db, facilityId);
  const isElsewhere = districtId && facility?.districtId !== districtId;
  const input = requireValid(form, [
    ...errorIf(!district?.active, 'districtId', 'district_unavailable'),
    ...errorIf(
      facilityId && (!facility?.isListed || isElsewhere),
      'facilityId',
      'facility_unknown',
    ),
  ]);

  const ticket = {
    ...newRequest(store, 'ticket', {owner, name: owner.name ?? ''}),
    ...input,
    facilityId: input.facilityId ?? null,
    photoKey: null,
  };
  return (await saveRequest(store, 'ticket', ticket, submission))
    ? {...ticket, districtName: found(district).name, facilityName: facility?.name ?? null}
    : openTicket(store, await withFreshOwner(store, submission));
}
