import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, type Options, rateLimit } from 'express-rate-limit';

import { HOUR_MS, MINUTE_MS } from '@/server/durations';
import { ApiError } from '@/server/http/ApiError';
import { isSignedIn, requireUserId } from '@/server/http/authentication';

export interface RateLimit {
  limit: number;
  windowMs: number;
}

/** Limits by address are high, because a campus or a mobile carrier puts many users behind one. */
export const RATE_LIMITS = {
  requestsPerUser: { limit: 1200, windowMs: MINUTE_MS },
  anonymousRequestsPerAddress: { limit: 6000, windowMs: MINUTE_MS },
  authRequestsPerAddress: { limit: 600, windowMs: 10 * MINUTE_MS },
  failedLoginsPerEmailAndAddress: { limit: 10, windowMs: 15 * MINUTE_MS },
  failedLoginsPerEmail: { limit: 100, windowMs: HOUR_MS },
  resetMailsPerEmailAndAddress: { limit: 5, windowMs: HOUR_MS },
  resetMailsPerEmail: { limit: 20, windowMs: HOUR_MS },
  failedResetsPerEmailAndAddress: { limit: 5, windowMs: 15 * MINUTE_MS },
  failedResetsPerEmail: { limit: 50, windowMs: HOUR_MS },
  billingRequestsPerUser: { limit: 60, windowMs: MINUTE_MS },
  guestVisualRequestsPerAddress: { limit: 600, windowMs: 10 * MINUTE_MS },
  visualJobsPerCaller: { limit: 30, windowMs: HOUR_MS },
  noteRequestsPerUser: { limit: 30, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimits = typeof RATE_LIMITS;

/** The client's IP address, or its subnet for IPv6. */
export function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Past the limit for a key, answers `rate_limited` with a Retry-After header. */
export function createRateLimiter(
  limit: RateLimit,
  getKey: (request: Request) => string,
  options: Partial<Options> = {},
): RequestHandler {
  return rateLimit({
    ...limit,
    ...options,
    keyGenerator: getKey,
    handler: (_request, _response, next) => next(new ApiError('rate_limited', 'too many requests')),
  });
}

export function createCallerRateLimiter(rateLimits: RateLimits): RequestHandler {
  const limitByUser = createRateLimiter(rateLimits.requestsPerUser, requireUserId);
  const limitByAddress = createRateLimiter(rateLimits.anonymousRequestsPerAddress, getAddressKey);
  return (request, response, next) => {
    const limitRequest = isSignedIn(request) ? limitByUser : limitByAddress;
    return limitRequest(request, response, next);
  };
}
