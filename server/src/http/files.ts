import {bodyLengthHeader} from '@covid-health/domain';
import type {FastifyReply} from 'fastify';

/** With its length, by which a caller can tell that it came whole. */
export function sendFile(reply: FastifyReply, type: string, file: Buffer | string): FastifyReply {
  return reply.type(type).header(bodyLengthHeader, Buffer.byteLength(file)).send(file);
}
