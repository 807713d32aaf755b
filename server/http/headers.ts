import cors from 'cors';
import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';
import onHeaders from 'on-headers';

import { LAST_CHANGE_HEADER, SERVER_TIME_HEADER } from '@/core/protocol';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // react-native-web inserts its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        // The share card and the export are built in the page, as data and blob URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // It would break the web build over plain HTTP on localhost.
        upgradeInsecureRequests: null,
      },
    },
    // A web build on another allowed origin shows the server's images. No response depends on a cookie.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}

export function createCorsHandler(allowedOrigins: string[]): RequestHandler {
  return cors({
    origin: allowedOrigins,
    exposedHeaders: [SERVER_TIME_HEADER, LAST_CHANGE_HEADER, 'Retry-After', 'ETag'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}

/** A route with a cacheable response replaces the Cache-Control header. */
export function setApiHeaders(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  // Read when the response is sent, so that a slow request does not skew the client's clock correction.
  onHeaders(response, () => response.setHeader(SERVER_TIME_HEADER, Date.now()));
  next();
}
