import {districtFilter, flagField} from '@covid-health/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';
import * as z from 'zod';

import {authenticate} from './auth';
import {sendShared} from './sharedReplies';
import {digestOf} from '../digest';
import type {Listing, ListView} from '../services/listings';
import type {Store} from '../store';

export const listQuery = districtFilter.extend({all: flagField});

export async function viewOf(
  store: Store,
  request: FastifyRequest,
  {all, districtId}: {all?: boolean | null; districtId?: string | null},
): Promise<ListView> {
  return {districtId, staff: all ? await authenticate(store, request, 'staff') : null};
}

/** Changes when an upgrade changes a record's fields, so that phones fetch what they hold again. */
export function shapeTagOf(record: z.ZodType): string {
  return digestOf(JSON.stringify(z.toJSONSchema(record))).slice(0, 8);
}

/** Answers 304, without loading the list, to a caller who already has this revision of it. */
export async function sendListing(
  reply: FastifyReply,
  {revision, load}: Listing<unknown>,
  {staff, shapeTag}: {staff: ListView['staff']; shapeTag: string},
): Promise<FastifyReply> {
  const {routeOptions, query, headers} = reply.request;
  // The parsed query, so that parameters which mean nothing do not make another view.
  const view = JSON.stringify([routeOptions.url, query, staff?.role, staff?.officerDistrictId]);
  const tag = `"${digestOf([revision, shapeTag, view].join())}"`;
  reply.header('etag', `W/${tag}`);
  if (!staff) reply.header('cache-control', 'no-cache');
  if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();
  const loadBody = async (): Promise<object> => ({items: await load()});
  const isPublic = !staff && routeOptions.config.access === 'anyone';
  return isPublic ? sendShared(reply, {view, revision}, loadBody) : reply.send(await loadBody());
}
