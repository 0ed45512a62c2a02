import {
  Catch,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { isDatabaseUnavailable } from '../database/database-errors';
import { Refusal } from './refusal';
import { REQUEST_ID_HEADER } from './request-log';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Nest, Express and their body parsers all put the HTTP status on the error.
  const { status = HttpStatus.INTERNAL_SERVER_ERROR } = Object(error) as { status?: number };
  if (status === HttpStatus.NOT_FOUND) return new Refusal('not_found', 'No such route or file');
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new Refusal('payload_too_large', 'The request body exceeds the size limit');
  }
  if (status === HttpStatus.TOO_MANY_REQUESTS) {
    return new Refusal('too_many_requests', 'Too many requests from this IP address');
  }
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return new Refusal('invalid_input', 'The URL or body of the request is malformed');
  }
  if (isDatabaseUnavailable(error)) {
    return new Refusal('service_unavailable', 'The database is unavailable; retry the request');
  }
  return new Refusal('internal_error', 'Unexpected server error');
}

/** Answers every error as `{ code, message, fields? }`. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  private readonly logger = new Logger(RefusalFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    // An upload that the network cut off is no fault of the server, and has nobody to answer.
    if (response.req.destroyed && !response.req.complete) return;

    const refusal = toRefusal(error);
    const logFields = { err: error, requestId: response.getHeader(REQUEST_ID_HEADER) };
    if (refusal.code === 'internal_error') this.logger.error(logFields, 'Request failed');
    if (refusal.code === 'service_unavailable') this.logger.warn(logFields, 'Request failed');

    if (response.headersSent) {
      // A broken connection tells the client that the streamed body is incomplete.
      response.destroy();
      return;
    }
    response.locals.refusalCode = refusal.code;
    response.removeHeader('Content-Disposition');
    response.status(refusal.getStatus()).type('json').json(refusal.getResponse());
  }
}
