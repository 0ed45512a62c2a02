import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';
import { randomUUID } from 'node:crypto';

export const REQUEST_ID_HEADER = 'X-Request-Id';

const logger = new Logger('Http');

/** Logs the route's pattern and never the URL, which can hold a share token or coordinates. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const requestId = randomUUID();
  const startTime = performance.now();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  response.on('finish', () => {
    const fields = {
      requestId,
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      refusal: response.locals.refusalCode,
      durationMs: Math.round(performance.now() - startTime),
    };
    logger.log(fields, 'Request finished');
  });
  next();
}
