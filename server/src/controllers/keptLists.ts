import {
  articleInput,
  articleSchema,
  contactInput,
  contactSchema,
  districtInput,
  districtSchema,
  faqInput,
  faqSchema,
  officerInput,
  userSchema,
} from '@covid-health/domain';
import type * as z from 'zod';

import type {Context} from '../context';
import {idParams, itemsOf, noContent, type Api} from '../http/api';
import {listQuery, sendListing, viewOf} from '../http/listings';
import {leaveBodyToModel} from '../http/schemas';
import {articleList} from '../models/articles';
import {contactList} from '../models/contacts';
import {districtList} from '../models/districts';
import {faqList} from '../models/faqs';
import type {KeptList} from '../models/lists';
import {officerList} from '../models/officers';

interface Resource {
  name: string;
  model: KeptList<unknown>;
  input: z.ZodObject;
  record: z.ZodType;
  readers?: 'admin';
}

const resources: Resource[] = [
  {name: 'districts', model: districtList, input: districtInput, record: districtSchema},
  {name: 'contacts', model: contactList, input: contactInput, record: contactSchema},
  {name: 'faqs', model: faqList, input: faqInput, record: faqSchema},
  {name: 'articles', model: articleList, input: articleInput, record: articleSchema},
  {name: 'officers', model: officerList, input: officerInput, record: userSchema, readers: 'admin'},
];

/** The lists that the administrator keeps, which all work alike. */
export function keptListRoutes(api: Api, {store}: Context): void {
  const adminForm = {config: {access: 'admin'}, validatorCompiler: leaveBodyToModel} as const;

  for (const {name, model, input, record, readers} of resources) {
    api.get(
      `/${name}`,
      {
        config: {access: readers ?? 'anyone'},
        schema: {summary: `The ${name}`, querystring: listQuery, response: {200: itemsOf(record)}},
      },
      async (request, reply) => {
        const view = await viewOf(store, request, request.query);
        return sendListing(
          reply,
          await model.list(store, view),
          readers ? request.caller : view.staff,
        );
      },
    );

    api.post(
      `/${name}`,
      {...adminForm, schema: {summary: `Add to the ${name}`, body: input, response: {201: record}}},
      async ({body}, reply) => reply.code(201).send(await model.create(store, body)),
    );

    api.patch(
      `/${name}/:id`,
      {
        ...adminForm,
        schema: {
          summary: `Change one of the ${name}`,
          params: idParams,
          body: input.partial(),
          response: {200: record},
        },
      },
      ({params, body}) => model.change(store, params.id, body),
    );

    api.delete(
      `/${name}/:id`,
      {
        config: {access: 'admin'},
        schema: {
          summary: `Remove one of the ${name}`,
          params: idParams,
          response: {204: noContent},
        },
      },
      async ({params}, reply) => {
        await model.remove(store, params.id);
        return reply.code(204).send();
      },
    );
  }
}
