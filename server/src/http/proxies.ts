import {isLoopbackHost, isLoopbackUrl} from '@covid-health/domain';
import type {FastifyRequest} from 'fastify';

const proxyHeader = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

/**
 * Whether a call that arrived on loopback shows that it began elsewhere. Some proxies add a header,
 * speak HTTP/1.0 or pass on another host's name. Behind one that leaves no trace, only the address
 * that the app says it called gives it away, so a "no" proves nothing.
 */
export function cameFromAfar({headers, hostname, raw}: FastifyRequest): boolean {
  return (
    Object.keys(headers).some(name => proxyHeader.test(name)) ||
    raw.httpVersion === '1.0' ||
    !isLoopbackHost(hostname) ||
    // A browser that withholds its page's origin sends "null".
    [headers.origin, headers.referer].some(url => url && url !== 'null' && !isLoopbackUrl(url))
  );
}
