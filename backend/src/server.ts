import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import { AppModule } from './app.module';
import type { Adapters } from './common/adapters';
import { HttpAdapter } from './common/http-adapter';
import { JsonLogger } from './common/json-logger';
import { serveOpenApi } from './common/openapi';
import { Refusal } from './common/refusal';
import { logRequest } from './common/request-log';
import { createSecurityHeaders } from './common/security-headers';
import type { Settings } from './common/settings';
import { serveWebApp } from './common/web-app';
import { migrateDatabase } from './database/migrate';

export const MAX_JSON_BODY_BYTES = 128 * 1024;
const CORS_MAX_AGE_SECONDS = 7200;
// Longer than the background heartbeat and than a reverse proxy's usual 60 s idle timeout.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** multer fails with a plain `Error` on any multipart type but form-data. */
function refuseUnknownMultipart(request: Request, _response: Response, next: NextFunction): void {
  if (request.is('multipart') && !request.is('multipart/form-data')) {
    throw new Refusal('invalid_input', 'A multipart body must be multipart/form-data');
  }
  next();
}

/** Migrates the database and builds the application. The entry then calls `listen`. */
export async function createServer(
  settings: Settings,
  adapters: Adapters,
): Promise<NestExpressApplication> {
  await migrateDatabase(settings.databaseUrl);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(settings, adapters),
    new HttpAdapter(),
    { logger: new JsonLogger(settings, adapters), bodyParser: false, abortOnError: false },
  );
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', settings.trustedProxyCount);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(logRequest, createSecurityHeaders(settings));
  // Any origin is safe here: a session travels in a header that a browser never adds by itself.
  app.enableCors({ maxAge: CORS_MAX_AGE_SECONDS, exposedHeaders: ['Content-Disposition'] });
  serveWebApp(app.getHttpAdapter().getInstance(), settings.webAppDirectory);
  app.use(disableCaching, refuseUnknownMultipart);
  app.useBodyParser('json', { limit: MAX_JSON_BODY_BYTES });
  serveOpenApi(app);
  return app;
}
