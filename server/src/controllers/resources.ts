import {
  articleChangeFields,
  articleInput,
  articleSchema,
  contactInput,
  contactSchema,
  districtInput,
  districtSchema,
  faqInput,
  faqSchema,
  ifVersionField,
  officerInput,
  officerSchema,
  type Form,
} from '@covid-health/domain';
import type * as z from 'zod';

import type {Context} from '../context';
import {idParams, itemsOf, noContent, type Api} from '../http/api';
import {formOf} from '../http/forms';
import {listQuery, sendListing, shapeTagOf, viewOf} from '../http/listings';
import {sendOf, type KeyedRequest} from '../http/sends';
import {articleResource} from '../services/resources/articles';
import {contactResource} from '../services/resources/contacts';
import {districtResource} from '../services/resources/districts';
import {faqResource} from '../services/resources/faqs';
import {officerResource} from '../services/resources/officers';
import type {Resource} from '../services/resources/resource';
import {writeOnce} from '../services/sends';
import type {Change} from '../services/versions';
import type {Store} from '../store';

interface Routes<Input> {
  input: z.ZodObject & z.ZodType<Input>;
  /** What only a change can say. */
  changeFields?: z.ZodRawShape;
  record: z.ZodObject;
  readers?: 'admin';
}

function addRoutes<Input>(
  api: Api,
  store: Store,
  [name, resource]: [string, Resource<{id: string}, Input>],
  {input, changeFields = {}, record, readers}: Routes<Input>,
): void {
  const adminForm = {config: {access: 'admin'}, attachValidation: true} as const;
  const shapeTag = shapeTagOf(record);
  const body: z.ZodObject = input;
  const saveOnce = (
    request: KeyedRequest,
    save: (within: Store) => Promise<{id: string}>,
  ): Promise<{id: string}> =>
    writeOnce(store, sendOf(request), save, id => resource.read(store, id));

  api.get(
    `/${name}`,
    {
      config: {access: readers ?? 'anyone'},
      schema: {summary: `The ${name}`, querystring: listQuery, response: {200: itemsOf(record)}},
    },
    async (request, reply) => {
      const view = await viewOf(store, request, request.query);
      const staff = readers ? request.caller : view.staff;
      return sendListing(reply, await resource.list(store, view), {staff, shapeTag});
    },
  );

  api.post(
    `/${name}`,
    {...adminForm, schema: {summary: `Add to the ${name}`, body, response: {201: record}}},
    async (request, reply) =>
      reply
        .code(201)
        .send(
          await saveOnce(request, within =>
            resource.create(within, formOf(request) as Form<Input>),
          ),
        ),
  );

  api.patch(
    `/${name}/:id`,
    {
      ...adminForm,
      schema: {
        summary: `Change one of the ${name}`,
        params: idParams,
        body: body.extend(changeFields).partial().extend(ifVersionField),
        response: {200: record},
      },
    },
    request =>
      saveOnce(request, within =>
        resource.update(within, request.params.id, formOf(request) as Change<Input>),
      ),
  );

  api.delete(
    `/${name}/:id`,
    {
      config: {access: 'admin'},
      schema: {summary: `Remove one of the ${name}`, params: idParams, response: {204: noContent}},
    },
    async ({params}, reply) => {
      await resource.remove(store, params.id);
      return reply.code(204).send();
    },
  );
}

/** The lists that the administrator keeps, which all work alike. */
export function resourceRoutes(api: Api, {store}: Context): void {
  addRoutes(api, store, ['districts', districtResource], {
    input: districtInput,
    record: districtSchema,
  });
  addRoutes(api, store, ['contacts', contactResource], {
    input: contactInput,
    record: contactSchema,
  });
  addRoutes(api, store, ['faqs', faqResource], {input: faqInput, record: faqSchema});
  addRoutes(api, store, ['articles', articleResource], {
    input: articleInput,
    changeFields: articleChangeFields,
    record: articleSchema,
  });
  addRoutes(api, store, ['officers', officerResource], {
    input: officerInput,
    record: officerSchema,
    readers: 'admin',
  });
}
