import type {FastifyInstance} from 'fastify';
import type {ServerResponse} from 'node:http';
import type {Socket} from 'node:net';

const stallWhileStoppingMs = 2000;

function awaitsOurAnswer(response: ServerResponse | undefined): boolean {
  return Boolean(response?.req.complete && !response.writableEnded);
}

/**
 * Cuts off a caller who neither sends nor reads, but not one who is waiting for us, as a held poll
 * is. Node's own `close` would also wait for a connection that has never sent anything.
 */
export function dropStalledConnections(app: FastifyInstance, stallMs: number): void {
  const latestResponses = new Map<Socket, ServerResponse | undefined>();
  app.server
    .on('connection', (socket: Socket) => {
      latestResponses.set(socket, undefined);
      socket.once('close', () => latestResponses.delete(socket));
    })
    .on('request', ({socket}, response) => latestResponses.set(socket, response))
    .setTimeout(stallMs, (socket: Socket) => {
      // A reset also frees what the kernel holds for a caller who never reads.
      if (socket.writableLength > 0) socket.resetAndDestroy();
      else if (!awaitsOurAnswer(latestResponses.get(socket))) socket.destroy();
    });

  app.addHook('preClose', done => {
    for (const [socket, response] of latestResponses) {
      if (!response || response.writableFinished) socket.destroy();
      else response.setTimeout(stallWhileStoppingMs).once('finish', () => socket.destroySoon());
    }
    done();
  });
}
