import {districtFilter, flagField} from '@covid-health/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';

import {admit} from './access';
import {digestOf} from '../models/digest';
import type {Listing, ListView} from '../models/lists';
import type {Store} from '../models/store';

export const listQuery = districtFilter.extend({all: flagField});

export async function viewOf(
  store: Store,
  request: FastifyRequest,
  {all, districtId}: {all?: boolean | null; districtId?: string | null},
): Promise<ListView> {
  return {districtId, staff: all ? await admit(store, request, 'staff') : null};
}

/** Answers 304, without loading the list, to a caller who already has this revision of it. */
export async function sendListing(
  reply: FastifyReply,
  {revision, load}: Listing<unknown>,
  staff: ListView['staff'],
): Promise<FastifyReply> {
  const {url, headers} = reply.request;
  const tag = `"${digestOf([revision, url, staff?.role, staff?.officerDistrictId].join())}"`;
  reply.header('etag', `W/${tag}`);
  if (!staff) reply.header('cache-control', 'no-cache');
  if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();
  return reply.send({items: await load()});
}
