const {fork} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');

const script = path.join(__dirname, '../../../server/spec/support/standaloneServer.ts');
let starting;

async function start() {
  const child = fork(script, {
    execArgv: ['--import', 'tsx'],
    env: {PATH: process.env.PATH},
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const ended = once(child, 'exit').then(() => {
    throw new Error('The server stopped.');
  });
  const [line] = await Promise.race([once(child.stdout, 'data'), ended]);
  // It ends with this process, and must not keep it from ending.
  for (const handle of [child, child.stdout, child.channel]) handle.unref();
  return {
    url: JSON.parse(line).url,
    async tell(message) {
      child.send(message);
      await Promise.race([once(child, 'message'), ended]);
    },
  };
}

/** One real server for each of Jest's workers, since a start takes seconds. */
exports.sharedServer = () => (starting ??= start());
