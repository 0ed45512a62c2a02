import compression from 'compression';
import { Router, static as serveStatic } from 'express';
import { join } from 'node:path';

// Expo puts a content hash in the name of every file under these directories.
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Serves the app's web export at /app/. Any page path gets index.html, so that reloads work. */
export function createWebAppRouter(directory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use('/app', compression());
  for (const name of HASHED_DIRECTORIES) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/app/${name}`, serveStatic(join(directory, name), options));
  }
  router.use('/app', serveStatic(directory));
  router.get('/app/*page', (_request, response) => {
    response.sendFile('index.html', { root: directory });
  });
  return router;
}
