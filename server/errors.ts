/** A refusal whose message is written for the user. It is sent as `{code, message}`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

// SQLite's codes; PostgreSQL's for a connection, resources, shutdown, idling and read-only; and the network's.
const STORAGE_CODES =
  /^(SQLITE_(FULL|IOERR|READONLY|CANTOPEN|BUSY)|(08|53|57)\w{3}$|25P03|25006|ECONN|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
const STORAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

/** True when the database is full or out of reach, rather than the request being at fault. */
export function isStorageFailure(error: Error & { code?: string }): boolean {
  return STORAGE_CODES.test(error.code ?? '') || STORAGE_MESSAGES.test(error.message);
}
