import compression from 'compression';
import { Router, static as serveStatic } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { join } from 'node:path';

// Expo puts a content hash in the name of every file under these directories.
const HASHED_DIRECTORIES = ['_expo', 'assets'];
// The build writes a `.br` file beside each bundle. `compression` covers clients without Brotli.
const HASHED_FILE_OPTIONS = {
  enableBrotli: true,
  serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
};

/** Serves the app's web export at /app/. Any page path gets index.html, so that reloads work. */
export function createWebAppRouter(directory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use('/app', compression());
  for (const name of HASHED_DIRECTORIES) {
    router.use(`/app/${name}`, expressStaticGzip(join(directory, name), HASHED_FILE_OPTIONS));
  }
  router.use('/app', serveStatic(directory));
  router.get('/app/*page', (_request, response) => {
    response.sendFile('index.html', { root: directory });
  });
  return router;
}
