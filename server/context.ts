import type { Logger } from 'pino';
import type { Bus } from './bus/events';
import type { Config } from './config';
import type { Database } from './db/schema';

/** What every route, service and worker of one server node shares. */
export interface Context {
  config: Config;
  db: Database;
  bus: Bus;
  log: Logger;
  now(): number;
}

/** Ends whatever returned it. */
export type Stop = () => void | Promise<void>;
