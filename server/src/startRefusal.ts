/** Why a command will not run, in one sentence for whoever runs it. */
export class StartRefusal extends Error {}

/** Only the error's code is told: a query's message holds its parameters. */
export function refuseStart(sentence: string, error: unknown): never {
  if (error instanceof StartRefusal) throw error;
  const {code, cause} = error as {code?: string; cause?: {code?: string}};
  throw new StartRefusal(`${sentence} (${code ?? cause?.code ?? 'no answer'}).`, {cause: error});
}
