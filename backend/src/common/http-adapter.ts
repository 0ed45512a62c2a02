import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';

/** Nest's Express adapter, without two of Express's costs per request. */
export class HttpAdapter extends ExpressAdapter {
  /**
   * Express sets the prototype of every request and response, which makes V8 drop its optimisations
   * for them. Here Node creates them with that prototype already, so Express changes nothing.
   */
  override initHttpServer(): void {
    const express = this.getInstance<Express>();
    class Request extends IncomingMessage {}
    class Response extends ServerResponse {}
    express.request = Object.setPrototypeOf(Request.prototype, express.request);
    express.response = Object.setPrototypeOf(Response.prototype, express.response);
    const classes = { IncomingMessage: Request, ServerResponse: Response as typeof ServerResponse };
    this.setHttpServer(createServer(classes, express));
  }

  /** Express's `json` parses and rebuilds the content type for every response. */
  override reply(response: ServerResponse, body: unknown, statusCode?: number): unknown {
    if (body?.constructor !== Object) return super.reply(response, body, statusCode);
    response.statusCode = statusCode ?? response.statusCode;
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    return response.end(JSON.stringify(body));
  }
}
