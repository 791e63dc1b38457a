import {phone} from '../phone';

/** Node's real fetch, over a connection that a test can cut. */
export async function phoneFetch(input, init) {
  if (!phone.online || !phone.dataFlows) throw new TypeError('Network request failed');
  const connection = new AbortController();
  const callerSignal = init?.signal ?? input.signal;
  if (callerSignal?.aborted) connection.abort(callerSignal.reason);
  callerSignal?.addEventListener('abort', () => connection.abort(callerSignal.reason));
  // Node follows a Request's signal only while something holds the Request.
  phone.callsUnderWay.add(Object.assign(connection, {input}));
  try {
    return await hostNode.webApis.fetch(input, {...init, signal: connection.signal});
  } finally {
    phone.callsUnderWay.delete(connection);
  }
}

export function dropCallsUnderWay() {
  for (const call of phone.callsUnderWay) call.abort(new TypeError('Network request failed'));
}
