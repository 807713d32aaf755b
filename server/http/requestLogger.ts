import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the path, which would reveal the test that a person takes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      const route: string | undefined = request.route?.path;
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
