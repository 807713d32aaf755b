import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Request, type RequestHandler, Router, static as serveStatic } from 'express';

import { encodeBody, sendEncodedBody } from '@/server/http/encodedBody';

/** Expo puts a 32-digit content hash in the name of each bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;
/** API paths that a person may open in a browser tab. */
const BROWSABLE_API_PATH = /^\/(health$|content\/|visuals\/)/;

export function isPageRequest(request: Request): boolean {
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  return isRead && request.accepts('json', 'html') === 'html' && !BROWSABLE_API_PATH.test(request.path);
}

/** Compresses the hashed files once at start, because the bundle is several megabytes. */
function createHashedFileHandler(webDirectory: string): RequestHandler {
  const bodiesByUrlPath = new Map(
    readdirSync(webDirectory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => HASHED_FILE_NAME.test(path.basename(filePath)))
      .map((filePath) => [
        `/${filePath.replaceAll(path.sep, '/')}`,
        encodeBody(readFileSync(path.join(webDirectory, filePath))),
      ]),
  );
  return async (request, response, next) => {
    const body = bodiesByUrlPath.get(request.path);
    if (!body) return next();
    response.type(path.extname(request.path)).set('Cache-Control', 'public, max-age=31536000, immutable');
    sendEncodedBody(request, response, await body);
  };
}

/** Serves the web build's files, and index.html for every page request. */
export function createWebRouter(webDirectory: string): Router {
  const router = Router();
  router.use(createHashedFileHandler(webDirectory));
  router.use(serveStatic(webDirectory, { redirect: false, index: false }));
  router.use((request, response, next) => {
    if (!isPageRequest(request)) return next();
    response.set('Cache-Control', 'no-cache').vary('Accept').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
