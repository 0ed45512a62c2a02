import type { PublicConfig } from '@adey/core';
import type { LevelWithSilent } from 'pino';

export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly redisUrl: string | null;
  abstract readonly host: string;
  abstract readonly port: number;
  /** The origin at which people reach this server, with no trailing slash. */
  abstract readonly publicUrl: string;
  /** Signs session tokens and hashes sign-in codes. */
  abstract readonly jwtSecret: string;
  abstract readonly photoDirectory: string;
  /** The web export of the app, served at /app/. */
  abstract readonly webAppDirectory: string;
  /** The number of reverse proxies in front of the server. */
  abstract readonly trustedProxyCount: number;
  abstract readonly authRequestsPerIpPerMinute: number;
  /** The `{z}/{x}/{y}` URL template of the map on a shared trip's page. */
  abstract readonly mapTileUrl: string | null;
  /** Where the web app may send crash reports, for its Content Security Policy. */
  abstract readonly crashReportOrigins: string[];
  abstract readonly emergencyNumbers: PublicConfig['emergencyNumbers'];
  abstract readonly logLevel: LevelWithSilent;
}
