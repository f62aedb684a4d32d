import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { parseServerUrl } from '@domain/protocol/auth';
import { MAX_SEATS } from '@domain/records/team';
import { DEFAULT_CONFIG, type Config } from '../server/config';
import { findWebDir } from './process';

const MAX_PORT = 65_535;
const MIN_FEED_KEY_LENGTH = 32;
const ESCAPING = 'In a password, write # as %23, / as %2F and ? as %3F.';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export interface DataOptions {
  dataDir: string;
  databaseUrl?: string;
  publicUrl?: string;
}

export interface ServerOptions extends DataOptions {
  host: string;
  port: number;
  tlsCert?: string;
  tlsKey?: string;
  trustProxy?: string;
  rigHosts?: string;
  rigCa?: string;
  smtpUrl?: string;
  mailFrom?: string;
  teamSeats: number;
  metricsToken?: string;
  feedKey?: string;
  logLevel: string;
}

/** An option that the environment can set too: `--data-dir` as DRILLOPS_DATA_DIR. */
function createSetting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`DRILLOPS_${option.name().replaceAll('-', '_').toUpperCase()}`);
}

function parseWholeNumber(min: number, max: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };
}

function parsePublicUrl(text: string): string {
  const url = parseServerUrl(text);
  if (url === null)
    throw new InvalidArgumentError('Give an address with no path, such as https://rig.example.');
  return url;
}

export function createPortOption(): Option {
  return new Option('--port <port>', 'the port to listen on')
    .env('PORT')
    .default(DEFAULT_CONFIG.port)
    .argParser(parseWholeNumber(0, MAX_PORT));
}

export function createDataDirOption(): Option {
  return createSetting('--data-dir <folder>', 'holds the SQLite database').default('drillops-data');
}

/** The options of every command that acts on a server's data. */
export function addDataOptions(command: Command): Command {
  return command
    .addOption(createDataDirOption())
    .addOption(
      new Option('--database-url <url>', 'use this PostgreSQL database instead of SQLite').env(
        'DATABASE_URL',
      ),
    )
    .addOption(
      createSetting('--public-url <url>', 'the address that members open').argParser(parsePublicUrl),
    );
}

export function addServerOptions(command: Command): Command {
  const { host, teamSeats, logLevel } = DEFAULT_CONFIG;
  const options = [
    createSetting('--host <address>', 'beyond loopback, needs TLS or --trust-proxy').default(host),
    createPortOption(),
    createSetting('--tls-cert <file>', 'the PEM certificate chain'),
    createSetting('--tls-key <file>', "the certificate's PEM key"),
    createSetting(
      '--trust-proxy <addresses>',
      'the TLS proxy in front: addresses or ranges, comma-separated',
    ),
    createSetting('--rig-hosts <hosts>', 'where feeds and PLCs may be: host or host:port, comma-separated'),
    createSetting('--rig-ca <file>', 'further PEM certificates to trust for WITSML stores'),
    createSetting('--smtp-url <url>', 'mail invites through smtp://… or smtps://user:password@host'),
    createSetting('--mail-from <address>', 'the sender of that mail'),
    createSetting('--team-seats <count>', 'seats in the team plan')
      .default(teamSeats)
      .argParser(parseWholeNumber(1, MAX_SEATS)),
    createSetting('--metrics-token <token>', 'serve /metrics to whoever sends this bearer token'),
    createSetting('--feed-key <key>', 'encrypt WITSML passwords with this key, the same on every node'),
    createSetting('--log-level <level>', 'how much to log').choices(LOG_LEVELS).default(logLevel),
  ];
  for (const option of options) command.addOption(option);
  return addDataOptions(command);
}

export function readLocation({ dataDir, databaseUrl, publicUrl }: DataOptions): Config {
  // SQLite would take a blank path for a database that vanishes when the server stops.
  if (!databaseUrl && dataDir.trim() === '')
    throw new Error('--data-dir or DRILLOPS_DATA_DIR is blank. Give a folder.');
  if (databaseUrl && !isDatabaseUrl(databaseUrl))
    throw new Error(
      `--database-url or DATABASE_URL must look like postgres://user:password@host/database. ${ESCAPING}`,
    );
  return { ...DEFAULT_CONFIG, dataDir, databaseUrl: databaseUrl || null, publicUrl: publicUrl ?? null };
}

export function readServerConfig(options: ServerOptions): Config {
  const { host, port, tlsCert, tlsKey, trustProxy, rigCa, smtpUrl, mailFrom, teamSeats, logLevel } = options;
  if (options.feedKey && options.feedKey.length < MIN_FEED_KEY_LENGTH) {
    throw new Error(`--feed-key needs at least ${MIN_FEED_KEY_LENGTH} characters.`);
  }
  if (!tlsCert !== !tlsKey) throw new Error('Give --tls-cert and --tls-key together.');
  if (!isLoopback(host) && !tlsCert && !trustProxy) {
    throw new Error(
      `Listening on "${host}" would send passwords in the clear. Give --tls-cert and --tls-key, or name the TLS proxy in front with --trust-proxy.`,
    );
  }
  if (smtpUrl && !(/^smtps?:\/\//.test(smtpUrl) && URL.canParse(smtpUrl)))
    throw new Error(`--smtp-url must look like smtp://host or smtps://user:password@host. ${ESCAPING}`);
  if (smtpUrl && !(mailFrom && options.publicUrl)) {
    throw new Error('Mailing links needs --mail-from and --public-url as well as --smtp-url.');
  }

  return {
    ...readLocation(options),
    host,
    port,
    webDir: findWebDir(),
    tls:
      tlsCert && tlsKey
        ? {
            cert: readPem('--tls-cert', tlsCert, 'CERTIFICATE'),
            key: readPem('--tls-key', tlsKey, 'PRIVATE KEY'),
          }
        : null,
    trustProxy: trustProxy || null,
    rigHosts: options.rigHosts?.split(/[,\s]+/).filter(Boolean) ?? [],
    rigCa: rigCa ? readPem('--rig-ca', rigCa, 'CERTIFICATE') : null,
    smtpUrl: smtpUrl || null,
    mailFrom: mailFrom || null,
    teamSeats,
    feedKey: options.feedKey || null,
    metricsToken: options.metricsToken || null,
    logLevel,
  };
}

function readPem(option: string, file: string, label: string): string {
  const text = readFileSync(file, 'utf8');
  if (text.includes(`${label}-----`)) return text;
  throw new Error(`${option} needs a PEM file with a line "-----BEGIN ${label}-----", and ${file} has none.`);
}

/** pg would take other text for a database's name, and look for a host called "base". A local socket has no host. */
function isDatabaseUrl(text: string): boolean {
  return text.startsWith('/') || (/^[\w+]+:\//.test(text) && URL.canParse(text.replace('@/', '@localhost/')));
}

function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIP(host) === 4 && host.startsWith('127.'));
}
