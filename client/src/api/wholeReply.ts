import {bodyLengthHeader} from '@covid-health/domain';

export type Reply = Pick<Response, 'status' | 'headers' | 'json' | 'arrayBuffer' | 'blob'>;

/**
 * On Android, Expo's `fetch` ends a body that was cut off as if it were complete. JSON then fails
 * to parse, and a file is held to the length that the server gave.
 */
export function wholeReply(response: Response): Reply {
  const {status, headers} = response;
  function ifWhole<Body>(body: Body, length: number): Body {
    if (String(length) !== headers.get(bodyLengthHeader)) throw new Error('The reply was cut off.');
    return body;
  }
  return {
    status,
    headers,
    json: () => response.json(),
    arrayBuffer: () => response.arrayBuffer().then(bytes => ifWhole(bytes, bytes.byteLength)),
    blob: () => response.blob().then(blob => ifWhole(blob, blob.size)),
  };
}
