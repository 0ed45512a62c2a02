import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from './settings';

const MAPBOX_ORIGIN = 'https://api.mapbox.com';

export function createSecurityHeaders(settings: Settings): RequestHandler {
  const tileOrigin = new URL(settings.mapTileUrl ?? MAPBOX_ORIGIN, settings.publicUrl).origin;
  const setPageHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...new Set([MAPBOX_ORIGIN, tileOrigin])],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...settings.crashReportOrigins],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: settings.publicUrl.startsWith('https:') ? [] : null,
      },
    },
    // Mapbox checks a URL-restricted token against the origin. A share link's path is not sent.
    referrerPolicy: { policy: 'strict-origin' },
  });
  // A request with a bearer token never opens a page, and drivers pay for every header byte.
  const setApiHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  return (request, response, next) => {
    const setHeaders = request.headers.authorization ? setApiHeaders : setPageHeaders;
    setHeaders(request, response, next);
  };
}
