import compression from 'compression';
import { Router, static as serveStatic, type Express } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { join } from 'node:path';

// Expo puts a content hash in the name of every file under these directories.
const HASHED_DIRECTORIES = ['_expo', 'assets'];
// The build writes a `.br` file beside each bundle. `compression` covers clients without Brotli.
const HASHED_FILE_OPTIONS = {
  enableBrotli: true,
  serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
};

/** Any page path gets index.html, so that reloads work. */
function createWebAppRouter(directory: string): Router {
  const router = Router();
  router.use(compression());
  for (const name of HASHED_DIRECTORIES) {
    router.use(`/${name}`, expressStaticGzip(join(directory, name), HASHED_FILE_OPTIONS));
  }
  router.use(serveStatic(directory));
  router.get('/*page', (_request, response) => {
    response.sendFile('index.html', { root: directory });
  });
  return router;
}

/** The router is mounted at its path, so that API requests never enter it. */
export function serveWebApp(express: Express, directory: string): void {
  express.get('/', (_request, response) => response.redirect('/app/'));
  express.use('/app', createWebAppRouter(directory));
}
