import {
  bedsInput,
  blankable,
  facilityFields,
  facilityRevisionSchema,
  facilitySchema,
  facilityTypes,
  oneOf,
} from '@covid-health/domain';

import type {Context} from '../context';
import {viewerOf} from '../http/access';
import {idParams, itemsOf, type Api} from '../http/api';
import {listQuery, sendListing, viewOf} from '../http/listings';
import {leaveBodyToModel} from '../http/schemas';
import {changeFacility, createFacility, readFacility, replaceBeds} from '../models/facilities';
import {listFacilities, listFacilityRevisions} from '../models/facilityLists';

export function facilityRoutes(api: Api, {store}: Context): void {
  const config = {access: 'anyone'} as const;
  const staffForm = {config: {access: 'staff'}, validatorCompiler: leaveBodyToModel} as const;
  const oneFacility = {params: idParams, response: {200: facilitySchema}};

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
      return sendListing(reply, listing, view.staff);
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
    async (_request, reply) => sendListing(reply, await listFacilityRevisions(store), null),
  );

  api.get(
    '/facilities/:id',
    {config, schema: {summary: 'A facility', ...oneFacility}},
    async request => readFacility(store, await viewerOf(store, request), request.params.id),
  );

  api.post(
    '/facilities',
    {
      ...staffForm,
      schema: {summary: 'Add a facility', body: facilityFields, response: {201: facilitySchema}},
    },
    async ({caller, body}, reply) =>
      reply.code(201).send(await createFacility(store, caller, body)),
  );

  api.patch(
    '/facilities/:id',
    {
      ...staffForm,
      schema: {
        summary: 'Change or deactivate a facility',
        body: facilityFields.partial(),
        ...oneFacility,
      },
    },
    ({caller, params, body}) => changeFacility(store, caller, params.id, body),
  );

  api.put(
    '/facilities/:id/beds',
    {
      ...staffForm,
      schema: {summary: "Replace a facility's bed counts", body: bedsInput, ...oneFacility},
    },
    ({caller, params, body}) => replaceBeds(store, caller, params.id, body),
  );
}
