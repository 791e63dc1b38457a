import {
  bedsInput,
  blankable,
  centreDaySchema,
  centreWeekSchema,
  facilityFields,
  facilityInput,
  facilityRevisionSchema,
  facilitySchema,
  facilityTypes,
  idField,
  ifVersionField,
  oneOf,
  withPastedPosition,
  type Facility,
} from '@covid-health/domain';
import type {FastifyRequest} from 'fastify';

import type {Context} from '../context';
import {idParams, itemsOf, type Api} from '../http/api';
import {viewerOf} from '../http/auth';
import {formOf} from '../http/forms';
import {listQuery, sendListing, shapeTagOf, viewOf} from '../http/listings';
import {sendOf, type KeyedRequest} from '../http/sends';
import {listingOf} from '../services/listings';
import {readCentreDays, readDistrictWeek} from '../services/readCentreDays';
import {
  listFacilities,
  listFacilityRevisions,
  readFacility,
  readManagedFacility,
} from '../services/readFacilities';
import {addFacility, editFacility} from '../services/saveFacility';
import {writeOnce} from '../services/sends';
import type {Store} from '../store';

const shapeTag = shapeTagOf(facilitySchema);

async function readPastedPosition(request: FastifyRequest): Promise<void> {
  request.body = withPastedPosition(request.body);
}

export function facilityRoutes(api: Api, {store}: Context): void {
  const config = {access: 'anyone'} as const;
  const staffForm = {
    config: {access: 'staff'},
    preValidation: readPastedPosition,
    attachValidation: true,
  } as const;
  const oneFacility = {params: idParams, response: {200: facilitySchema}};
  const saveOnce = (
    request: KeyedRequest,
    save: (within: Store) => Promise<Facility>,
  ): Promise<Facility> =>
    writeOnce(store, sendOf(request), save, id => readManagedFacility(store, request.caller, id));

  api.get(
    '/facilities',
    {
      config,
      schema: {
        summary: 'Facilities by name',
        querystring: listQuery.extend({type: blankable(oneOf(facilityTypes))}),
        response: {200: itemsOf(facilitySchema)},
      },
    },
    async (request, reply) => {
      const view = await viewOf(store, request, request.query);
      const listing = await listFacilities(store, {...view, type: request.query.type});
      return sendListing(reply, listing, {staff: view.staff, shapeTag});
    },
  );

  api.get(
    '/facilities/revisions',
    {
      config,
      schema: {
        summary: 'A mark for each district that changes with its facilities',
        response: {200: itemsOf(facilityRevisionSchema)},
      },
    },
    async (_request, reply) => {
      const revisions = (await listFacilityRevisions(store)).map(({districtId, revision}) => ({
        districtId,
        revision: `${revision}.${shapeTag}`,
      }));
      return sendListing(reply, listingOf(revisions), {staff: null, shapeTag});
    },
  );

  api.get(
    '/facilities/:id',
    {config, schema: {summary: 'A facility', ...oneFacility}},
    async request => readFacility(store, await viewerOf(store, request), request.params.id),
  );

  api.get(
    '/facilities/:id/days',
    {
      config,
      schema: {
        summary: "A test centre's eight bookable days",
        params: idParams,
        response: {200: itemsOf(centreDaySchema)},
      },
    },
    async request => ({
      items: await readCentreDays(store, await viewerOf(store, request), request.params.id),
    }),
  );

  api.get(
    '/facilities/days',
    {
      config,
      schema: {
        summary: 'The same for each test centre of a district',
        querystring: listQuery.extend({districtId: idField}),
        response: {200: itemsOf(centreWeekSchema)},
      },
    },
    async request => {
      const {staff} = await viewOf(store, request, request.query);
      return {items: await readDistrictWeek(store, {staff, districtId: request.query.districtId})};
    },
  );

  api.post(
    '/facilities',
    {
      ...staffForm,
      schema: {summary: 'Add a facility', body: facilityInput, response: {201: facilitySchema}},
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(
          await saveOnce(request, within => addFacility(within, request.caller, formOf(request))),
        ),
  );

  api.patch(
    '/facilities/:id',
    {
      ...staffForm,
      schema: {
        summary: 'Change or deactivate a facility',
        body: facilityFields.partial().extend(ifVersionField),
        ...oneFacility,
      },
    },
    request =>
      saveOnce(request, within =>
        editFacility(within, request.caller, request.params.id, formOf(request)),
      ),
  );

  api.put(
    '/facilities/:id/beds',
    {
      ...staffForm,
      schema: {summary: "Replace a facility's bed counts", body: bedsInput, ...oneFacility},
    },
    request =>
      saveOnce(request, within =>
        editFacility(within, request.caller, request.params.id, formOf(request)),
      ),
  );
}
