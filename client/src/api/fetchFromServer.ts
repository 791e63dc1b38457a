import type {Problem} from '@covid-health/domain';

import type {ApiError} from './ApiError';
import {wholeReply, type Reply} from './wholeReply';
import {reportCall} from '../device/network/network';
import {serverAddress} from '../device/network/serverAddress';

const timeoutMs = 15_000;

export interface RequestOptions {
  path: string;
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: object;
  headers?: Record<string, string>;
  /** The `Idempotency-Key`, under which the server does a write only once. */
  key?: string;
  /** Time allowed beyond the usual, for a held poll or an upload. */
  extraMs?: number;
  read?: (response: Reply) => Promise<unknown>;
}

export function urlOf(path: string, query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => [name, String(value)] as [string, string]);
  return serverAddress + path + (pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '');
}

function readJson(response: Reply): Promise<unknown> {
  return response.status === 204 ? Promise.resolve(null) : response.json();
}

export async function fetchFromServer(
  {path, method, query, body, headers, key, extraMs = 0, read = readJson}: RequestOptions,
  token: string | null,
  signal?: AbortSignal,
): Promise<{data: unknown} | {error: ApiError}> {
  // Outside the `try`, where a bug would pass for a failure of the network.
  const url = urlOf(path, query);
  const isJson = body !== undefined && !(body instanceof FormData);
  const content = isJson ? JSON.stringify(body) : (body as FormData | undefined);
  // React Native's HTTP has no timeout of its own.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs + extraMs);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
        ...(key && {'Idempotency-Key': key}),
        ...headers,
      },
      body: content,
      signal: controller.signal,
    });
    reportCall(true);
    if (response.status < 400) return {data: await read(wholeReply(response))};
    // A proxy's or a Wi-Fi portal's error page is not the server's answer.
    const isProblem = response.headers.get('Content-Type')?.includes('problem+json');
    return {error: isProblem ? ((await response.json()) as Problem) : {code: 'unreachable'}};
  } catch {
    if (!signal?.aborted) reportCall(false);
    return {error: {code: controller.signal.aborted ? 'timeout' : 'unreachable'}};
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
