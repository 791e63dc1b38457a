/** Why a command will not run, in one sentence for whoever runs it. */
export class ConfigError extends Error {}

/** Only the error's code is told: a query's message holds its parameters. */
export function throwConfigError(sentence: string, error: unknown): never {
  if (error instanceof ConfigError) throw error;
  const {code, cause} = error as {code?: string; cause?: {code?: string}};
  throw new ConfigError(`${sentence} (${code ?? cause?.code ?? 'no answer'}).`, {cause: error});
}
