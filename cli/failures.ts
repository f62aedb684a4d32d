import { getSystemErrorMap } from 'node:util';

/** `severity` is PostgreSQL's. */
type Failure = NodeJS.ErrnoException & { port?: number; severity?: string };

const NO_PRIVILEGE = '42501';
const NO_CONNECTION = /^(ECONN|ETIMEDOUT|EHOSTUNREACH|timeout exceeded|Connection terminated)/;

/** Puts what a library or the system reports in terms of the command's own options. */
export function explainFailure({ message, code = '', errno = 0, path, port, severity }: Failure): string {
  const cause = message || code;
  if (code === 'EADDRINUSE')
    return `Port ${port} is in use. Stop the program that has it, or choose another port (PORT=… for the app).`;
  if (/^SQLITE_(NOTADB|CORRUPT)/.test(code))
    return `The database in the data folder is damaged (${cause}). Move the folder aside, and run drillops restore with a backup.`;
  if (message.startsWith('corrupted migrations'))
    return `This data was written by a newer drillops. Upgrade, and try again. Nothing was changed.`;
  if (code.startsWith('ERR_OSSL')) return `--tls-cert and --tls-key cannot be used together (${cause}).`;
  if (/^invalid (IP address|range on address)/.test(message))
    return `--trust-proxy takes IP addresses or ranges, such as 10.0.0.0/24 (${cause}).`;
  if (code === NO_PRIVILEGE) return `PostgreSQL refused (${cause}). Connect as the database's owner.`;
  if (severity === 'FATAL' || NO_CONNECTION.test(code || message))
    return `Cannot use PostgreSQL (${cause}). Check --database-url or DATABASE_URL, and that it is running.`;
  if (path === undefined) return cause;
  const isFileInTheWay = code === 'EEXIST' || code === 'ENOTDIR';
  const reason = isFileInTheWay ? 'a file is where a folder should be' : getSystemErrorMap().get(errno)?.[1];
  return `Cannot use ${path}: ${reason ?? cause}.`;
}
