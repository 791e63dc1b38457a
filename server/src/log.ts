import {pino, type DestinationStream, type Logger} from 'pino';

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

export function createLog(destination?: DestinationStream): Logger {
  return pino(
    {serializers: {error: describeError}, timestamp: pino.stdTimeFunctions.isoTime},
    destination,
  );
}
