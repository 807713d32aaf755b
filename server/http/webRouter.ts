import type { ServerResponse } from 'node:http';
import path from 'node:path';

import { type Request, Router, static as serveStatic } from 'express';

/** Expo puts a 32-digit content hash in the name of each bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;
/** API paths that a person may open in a browser tab. */
const BROWSABLE_API_PATH = /^\/(health$|content\/|visuals\/)/;

export function isPageRequest(request: Request): boolean {
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  return isRead && request.accepts('json', 'html') === 'html' && !BROWSABLE_API_PATH.test(request.path);
}

function setCacheControl(response: ServerResponse, filePath: string): void {
  const isHashed = HASHED_FILE_NAME.test(path.basename(filePath));
  response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build's files, and index.html for every page request. */
export function createWebRouter(webDirectory: string): Router {
  const router = Router();
  router.use(serveStatic(webDirectory, { redirect: false, setHeaders: setCacheControl }));
  router.use((request, response, next) => {
    if (!isPageRequest(request)) return next();
    setCacheControl(response, 'index.html');
    response.vary('Accept').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
