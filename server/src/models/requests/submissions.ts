import {
  declarationFields,
  declarationInputOn,
  isolationEnd,
  needsReview,
  openStatuses,
  checkRegistration,
  registrationFields,
  registrationInputOn,
  ticketInput,
  type Centre,
  type DeclarationInput,
  type RegistrationInput,
  type RequestKind,
  type TicketInput,
} from '@covid-health/domain';
import {sql} from 'drizzle-orm';

import {submitter, type Submit} from './submit';
import {centreColumns, type Stored} from './tables';
import {facilities} from '../../db/schema/reference';
import {registrations} from '../../db/schema/requests';
import {jsonRow, jsonRows} from '../../db/statements';
import {HttpError, found} from '../../httpError';
import {inActiveDistrict} from '../districts';
import {faultIf} from '../forms';
import {asked} from '../sessions';

interface FacilityFact {
  facility: (Centre & {districtId: string; type: string}) | null;
}
const listedFacility = sql`${jsonRow(
  sql`select ${centreColumns}, "districtId", type from ${facilities}
    where id = ${asked('facilityId')} and active and ${inActiveDistrict(facilities.districtId)}`,
)} as facility`;

interface DistrictFact {
  district: {isolationDays: number} | null;
}
const activeDistrict = sql`${jsonRow(
  sql`select "isolationDays" from districts where id = ${asked('districtId')} and active`,
)} as district`;

/** Only these can be a duplicate or count towards a limit. */
const currentTests = sql`${jsonRows(
  sql`select id, ref, status, "createdOn", "personName", age, "preferredDate" from ${registrations}
    where "userId" = users.id
      and (status in ${[...openStatuses.test]} or "preferredDate" >= ${asked('today')})`,
)} as earlier`;

const test = submitter<'test', RegistrationInput, FacilityFact & {earlier: Stored<'test'>[]}>({
  kind: 'test',
  fields: registrationFields,
  inputOn: registrationInputOn,
  factColumns: [listedFacility, currentTests],
  fieldErrorsIn: ({facility}, {facilityId}) =>
    faultIf(facilityId && facility?.type !== 'test', 'facilityId', 'centre_unavailable'),
  decide: (input, facts, today) => {
    const refusal = checkRegistration(input, facts.earlier, today);
    if (refusal?.code === 'duplicate') {
      throw new HttpError('duplicate', {ref: refusal.earlier.ref, id: refusal.earlier.id});
    }
    if (refusal) throw new HttpError(refusal.code);
    const facility = found(facts.facility);
    return {
      onsetDate: null,
      slotDate: null,
      facility,
      districtId: facility.districtId,
      searchName: input.personName,
      ...input,
    };
  },
});

const declaration = submitter<'declaration', DeclarationInput, DistrictFact>({
  kind: 'declaration',
  fields: declarationFields,
  inputOn: declarationInputOn,
  factColumns: [activeDistrict],
  fieldErrorsIn: ({district}, {districtId}) =>
    faultIf(districtId && !district, 'districtId', 'district_unavailable'),
  decide: (input, {district}) => ({
    ...input,
    endDate: isolationEnd(input.positiveDate, found(district).isolationDays),
    needsReview: needsReview(input),
    searchName: input.patientName,
  }),
});

const ticket = submitter<'ticket', TicketInput, DistrictFact & FacilityFact>({
  kind: 'ticket',
  fields: ticketInput,
  inputOn: () => ticketInput,
  factColumns: [activeDistrict, listedFacility],
  fieldErrorsIn: ({district, facility}, {districtId, facilityId}) => [
    ...faultIf(districtId && !district, 'districtId', 'district_unavailable'),
    ...faultIf(
      facilityId && (!facility || (districtId && facility.districtId !== districtId)),
      'facilityId',
      'facility_unknown',
    ),
  ],
  decide: (input, {name}) => ({
    ...input,
    facilityId: input.facilityId ?? null,
    photoKey: null,
    searchName: name ?? '',
  }),
});

export const submitRequest: {[Kind in RequestKind]: Submit<Kind>} = {test, declaration, ticket};
