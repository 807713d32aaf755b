import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Request, RequestHandler, Response } from 'express';
import onHeaders from 'on-headers';

import { ERROR_STATUSES, type ErrorCode, SERVER_TIME_HEADER } from '@/core/protocol';
import { isPageRequest } from '@/server/http/webRouter';

/** Without `path` and `method`, a rule applies to every API call. It never applies to the web build. */
export type FailureRule = { path?: string; method?: string } & (
  | { kind: 'drop' }
  // The server handles the request, and the connection drops before the response.
  | { kind: 'drop-response' }
  // `code` defaults to the first error code with that status.
  | { kind: 'status'; status: number; code?: ErrorCode }
  | { kind: 'delay'; delayMs: number }
);

function isWebRequest(request: Request, webDirectory?: string) {
  return (
    webDirectory !== undefined &&
    (isPageRequest(request) || existsSync(path.join(webDirectory, request.path)))
  );
}

/** A rule's path also matches the paths below it, so "/attempts" covers "/attempts/:id". */
function matchesRule(request: Request, rule: FailureRule) {
  const matchesPath = `${request.path}/`.startsWith(`${rule.path ?? ''}/`);
  return matchesPath && (rule.method ? request.method === rule.method : request.method !== 'OPTIONS');
}

function sendError(response: Response, status: number, code?: string) {
  const defaultCode = Object.entries(ERROR_STATUSES).find((entry) => entry[1] === status)?.[0];
  const error = { code: code ?? defaultCode ?? 'internal_error', message: 'injected failure' };
  response.set({
    [SERVER_TIME_HEADER]: Date.now(),
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': '*',
  });
  response.status(status).json({ error });
}

export function createFailureInjector(
  getRule: () => FailureRule | undefined,
  webDirectory?: string,
): RequestHandler {
  return (request, response, next) => {
    const rule = getRule();
    if (!rule || !matchesRule(request, rule) || isWebRequest(request, webDirectory)) return next();
    switch (rule.kind) {
      case 'drop':
        return request.socket.destroy();
      case 'drop-response':
        onHeaders(response, () => request.socket.destroy());
        return next();
      case 'status':
        return sendError(response, rule.status, rule.code);
      case 'delay':
        return setTimeout(next, rule.delayMs).unref();
    }
  };
}
