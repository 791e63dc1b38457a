import {maxImageBytes} from '@covid-health/domain';
import multipart from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {finished} from 'node:stream';

import type {Api} from './api';
import {reducedPicture} from '../gateways/pictures';
import {HttpError, invalidAt, tryAgainIn} from '../httpError';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The names that the file may be sent under, the usual one first. */
    fileFields?: [string, ...string[]];
  }
}

const roomForFormParts = 64 * 1024;
const uploadsAtOnce = 5;
const uploadsByAccount = new Map<string, number>();

function tooLarge(): HttpError {
  return new HttpError('too_large', {detail: 'Choose a picture of 5 MB or less.'});
}

export async function acceptUploads(api: Api): Promise<void> {
  const limits = {fileSize: maxImageBytes, files: 1, fields: 10, fieldSize: 1024};
  await api.register(multipart, {limits});
}

async function uploadIn(request: FastifyRequest, fields: string[]): Promise<Buffer | undefined> {
  if (Number(request.headers['content-length']) > maxImageBytes + roomForFormParts)
    throw tooLarge();
  try {
    const file = await request.file();
    // Left alone, the plugin reads a file to its end before saying that it was too long.
    file?.file.once('limit', () => file.file.destroy(tooLarge()));
    const upload = await file?.toBuffer();
    return file && fields.includes(file.fieldname) ? upload : undefined;
  } catch (error) {
    if (error instanceof HttpError) throw error;
    if ((error as {statusCode?: number}).statusCode === 413) throw tooLarge();
    throw new HttpError('unreadable', {detail: 'Send the picture as multipart/form-data.'});
  }
}

/** The plugin would wait for ever on a caller who had hung up before it began to read. */
function hangUpOf({raw}: FastifyRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    finished(raw, error => error && reject(new HttpError('unreadable')));
  });
}

function countUploads(userId: string, change: number): number {
  const count = (uploadsByAccount.get(userId) ?? 0) + change;
  if (count === 0) uploadsByAccount.delete(userId);
  else uploadsByAccount.set(userId, count);
  return count;
}

/** Each upload is held in memory until it ends, and the day's cap counts only those that have. */
export async function receivePicture(request: FastifyRequest): Promise<Buffer> {
  const {fileFields = ['file']} = request.routeOptions.config;
  try {
    if (countUploads(request.caller.id, 1) > uploadsAtOnce) throw tryAgainIn('slow_down', 10_000);
    const upload = await Promise.race([uploadIn(request, fileFields), hangUpOf(request)]);
    if (!upload) throw invalidAt(fileFields[0], 'required');
    return await reducedPicture(upload);
  } finally {
    countUploads(request.caller.id, -1);
  }
}
