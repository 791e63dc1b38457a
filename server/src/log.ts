import type {Writable} from 'node:stream';
import {pino, type DestinationStream, type Logger} from 'pino';

const maxUnwrittenBytes = 1024 * 1024;

/** Never an error's message: a query's holds its parameters, which here are health data. */
function describeError(error: NodeJS.ErrnoException): object {
  const cause = error.cause as NodeJS.ErrnoException | undefined;
  const afterMessage = error.stack?.split(error.message || '\n').slice(1);
  return {
    type: error.constructor.name,
    code: cause?.code ?? error.code,
    stack: afterMessage?.join('\n').match(/(?<=^ +at ).+/gm),
  };
}

/** Drops the lines that a full disk or a stuck reader will not take. Pino's own retries for ever. */
function lossy(stream: Writable): DestinationStream {
  stream.on('error', () => {});
  return {
    write: line => {
      if (stream.writableLength < maxUnwrittenBytes) stream.write(line);
    },
  };
}

export function createLog(destination: DestinationStream = lossy(process.stdout)): Logger {
  return pino(
    {serializers: {error: describeError}, timestamp: pino.stdTimeFunctions.isoTime},
    destination,
  );
}
