import type { Request, RequestHandler } from 'express';

import { findSession, isRenewalDue, renewSession, type StoredSession } from '@/server/accounts/sessions';
import { createAccountDeletedError } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';

interface ActiveSession extends StoredSession {
  userId: string;
}

declare module 'express-serve-static-core' {
  interface Request {
    /** The session of the request's token, which may be expired or ownerless. */
    session?: StoredSession;
  }
}

function isActive(session: StoredSession | undefined): session is ActiveSession {
  return session !== undefined && session.userId !== null && session.expiresAtMs > Date.now();
}

/** Looks up the Bearer token's session and rejects nothing: each route decides whether it needs one. */
export function createAuthenticator({ database, commitWrite }: AppContext): RequestHandler {
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token === undefined ? undefined : findSession(database, token);
    request.session = session;
    if (isActive(session) && isRenewalDue(session)) await commitWrite(() => renewSession(database, session));
    next();
  };
}

export function isSignedIn(request: Request): boolean {
  return isActive(request.session);
}

export function requireSession({ session }: Request): ActiveSession {
  if (isActive(session)) return session;
  if (session?.userId === null) throw createAccountDeletedError();
  throw new ApiError('session_expired', 'the session token is missing, unknown or expired');
}

export function requireUserId(request: Request): string {
  return requireSession(request).userId;
}

/** Undefined for a guest. A token that is sent must be valid, so that the app learns of an ended session. */
export function getOptionalUserId(request: Request): string | undefined {
  return request.headers.authorization === undefined ? undefined : requireUserId(request);
}
