import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply} from 'fastify';
import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {LruMap} from 'toad-cache';

const encoders = {
  br: (json: Buffer) =>
    promisify(brotliCompress)(json, {params: {[constants.BROTLI_PARAM_QUALITY]: 5}}),
  gzip: (json: Buffer) => promisify(gzip)(json),
};
type Encoding = keyof typeof encoders;
const encodings = Object.keys(encoders) as Encoding[];
const smallestEncodedBytes = 1024;
const sliceBytes = 64 * 1024;

interface SharedReply {
  revision: string;
  json: Promise<Buffer>;
  encoded: Partial<Record<Encoding, Promise<Buffer>>>;
}

/** The latest reply of each view. An entry is used only when its revision has just been read. */
const replies = new LruMap<SharedReply>(1000);

/** Megabytes written to a quick reader in one go would hold up every other call. */
async function* slicesOf(body: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < body.length; start += sliceBytes) {
    yield body.subarray(start, start + sliceBytes);
    await nextTurn();
  }
}

/**
 * Everyone who asks for one revision of a public view is sent the same bytes, so that it is
 * written out and compressed once, and a caller who never reads it holds no copy.
 */
export async function sendShared(
  reply: FastifyReply,
  {view, revision}: {view: string; revision: string},
  load: () => Promise<object>,
): Promise<FastifyReply> {
  let shared = replies.get(view);
  if (shared?.revision !== revision) {
    const json = load().then(body => Buffer.from(reply.serialize(body) as string));
    json.catch(() => replies.delete(view));
    shared = {revision, json, encoded: {}};
    replies.set(view, shared);
  }
  const json = await shared.json;
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', encodings);
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  let body = json;
  if (encoding && json.length >= smallestEncodedBytes) {
    body = await (shared.encoded[encoding] ??= encoders[encoding](json));
    reply.header('content-encoding', encoding);
  }
  if (body.length <= sliceBytes) return reply.send(body);
  return reply.header('content-length', body.length).send(Readable.from(slicesOf(body)));
}
