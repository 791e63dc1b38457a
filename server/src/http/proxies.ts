import type {FastifyRequest} from 'fastify';

import {loopback} from '../settings';

const proxyHeader = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

/**
 * Whether a call that arrived on loopback began elsewhere. nginx as it comes adds no header, but
 * speaks HTTP/1.0. A tunnel, or a web page whose name now points here, gives another host's name.
 */
export function cameFromAfar({headers, hostname, raw}: FastifyRequest): boolean {
  return (
    Object.keys(headers).some(name => proxyHeader.test(name)) ||
    raw.httpVersion === '1.0' ||
    !loopback.test(hostname.replace(/^\[|\]$/g, ''))
  );
}
