import { Refusal } from './refusal';
import { StartupError } from './startup-error';

function describeError(error: unknown): unknown {
  if (error instanceof StartupError || error instanceof Refusal) return error.message;
  const { code, message, port } = Object(error) as NodeJS.ErrnoException & { port?: number };
  if (code?.startsWith('ERR_PARSE_ARGS')) return message;
  return code === 'EADDRINUSE' ? `Port ${port} is in use: set PORT to a free port.` : error;
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

/** Exits with status 0 once `stop` has finished. npm repeats signals, so later ones are ignored. */
export function stopOnSignals(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0), exitWithError);
    });
  }
}
