import { existsSync } from 'node:fs';
import { join } from 'node:path';

const SHUTDOWN_LIMIT_MS = 10_000;

/** The browser build beside the bundled command, or the checkout's when run from source. */
export function findWebDir(): string | null {
  const places = [join(__dirname, 'web'), join(__dirname, '..', 'dist', 'web')];
  return places.find((place) => existsSync(join(place, 'index.html'))) ?? null;
}

/** Makes an action whose module loads only when it runs: loading the server takes longer than most commands. */
export function runLazily<Name extends string, Args extends unknown[]>(
  load: () => Promise<Record<NoInfer<Name>, (...args: Args) => Promise<void>>>,
  name: Name,
): (...args: Args) => Promise<void> {
  return async (...args) => (await load())[name](...args);
}

/** Resolves after Ctrl-C or SIGTERM, once `close` has finished. */
export async function runUntilStopped(close: () => Promise<void>): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
  await close();
}
