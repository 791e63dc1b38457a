/** Why the server will not start, in one sentence for whoever runs it. */
export class StartRefusal extends Error {}

export function refuseStart(sentence: string, cause: unknown): never {
  const {code = 'no answer'} = cause as NodeJS.ErrnoException;
  throw new StartRefusal(`${sentence} (${code}).`, {cause});
}
