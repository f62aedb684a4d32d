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

// SQLite's codes, PostgreSQL's classes 08 (connection), 53 (resources) and 57 (shutdown), and the socket's.
const STORAGE_CODES =
  /^(SQLITE_(FULL|IOERR|READONLY|CANTOPEN|BUSY)|(08|53|57)\w{3}$|25P03|ECONN|ETIMEDOUT|EPIPE)/;
const STORAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

/** True when the database is full or out of reach, rather than the request being at fault. */
export function isStorageFailure(error: Error & { code?: string }): boolean {
  return STORAGE_CODES.test(error.code ?? '') || STORAGE_MESSAGES.test(error.message);
}
