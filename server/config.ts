export interface Config {
  host: string;
  port: number;
  /** Holds the SQLite database. Null keeps it in memory. */
  dataDir: string | null;
  /** A PostgreSQL address, which replaces SQLite. */
  databaseUrl: string | null;
  /** The built browser app, when there is one to serve. */
  webDir: string | null;
  /** The only hosts, as "host" or "host:port", that feeds and PLCs may be on. */
  rigHosts: string[];
  /** PEM certificates to trust for WITSML stores, beside the system's. */
  rigCa: string | null;
  tls: { cert: string; key: string } | null;
  /** The addresses of the proxy in front, whose forwarded headers are believed. */
  trustProxy: string | null;
  /** The address that members open, for links in mail. */
  publicUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string | null;
  /** The seat limit that an organization gets when it starts on the team plan or renews it. */
  teamSeats: number;
  /** The bearer token for /metrics, which is off without one. */
  metricsToken: string | null;
  /** Encrypts WITSML passwords in place of a key in the database. */
  feedKey: string | null;
  /** True in the demo, whose screens say that the rig is simulated. */
  simulated: boolean;
  logLevel: string;
}

export const DEFAULT_CONFIG: Config = {
  host: '127.0.0.1',
  port: 8080,
  dataDir: null,
  databaseUrl: null,
  webDir: null,
  rigHosts: [],
  rigCa: null,
  tls: null,
  trustProxy: null,
  publicUrl: null,
  smtpUrl: null,
  mailFrom: null,
  teamSeats: 25,
  metricsToken: null,
  feedKey: null,
  simulated: false,
  logLevel: 'info',
};
