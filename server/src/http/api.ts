import {idField} from '@covid-health/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import * as z from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({id: idField});
export const noContent = z.undefined().describe('No content');

export function itemsOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>}> {
  return z.object({items: z.array(item)});
}

export function pageOf(item: z.ZodType): z.ZodType {
  return itemsOf(item).extend({next: z.string().nullable()});
}

export function fileOf(type: string): {content: Record<string, {schema: z.ZodType<unknown>}>} {
  return {content: {[type]: {schema: z.string().meta({format: 'binary'})}}};
}
