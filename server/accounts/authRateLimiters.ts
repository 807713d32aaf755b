import type { Request, RequestHandler } from 'express';

import { emailSchema } from '@/core/schemas/account';
import { createRateLimiter, getAddressKey, type RateLimit, type RateLimits } from '@/server/http/rateLimits';

interface AuthRateLimiters {
  limitAuthRequests: RequestHandler;
  limitFailedLogins: RequestHandler[];
  limitFailedResets: RequestHandler[];
  limitResetMails: RequestHandler[];
}

/** Empty when the body has no valid address, which the route then rejects. */
function getEmailKey(request: Request): string {
  return emailSchema.safeParse(request.body?.email).data ?? '';
}

function getEmailAndAddressKey(request: Request): string {
  return `${getEmailKey(request)} ${getAddressKey(request)}`;
}

/** In this order, requests from one IP address are refused before they can lock the account's owner out. */
function createEmailRateLimiters(
  limitPerEmailAndAddress: RateLimit,
  limitPerEmail: RateLimit,
  { skipSuccessfulRequests = false } = {},
): RequestHandler[] {
  const options = {
    skipSuccessfulRequests,
    skip: (request: Request): boolean => getEmailKey(request) === '',
  };
  return [
    createRateLimiter(limitPerEmailAndAddress, getEmailAndAddressKey, options),
    createRateLimiter(limitPerEmail, getEmailKey, options),
  ];
}

export function createAuthRateLimiters(rateLimits: RateLimits): AuthRateLimiters {
  return {
    limitAuthRequests: createRateLimiter(rateLimits.authRequestsPerAddress, getAddressKey),
    limitFailedLogins: createEmailRateLimiters(
      rateLimits.failedLoginsPerEmailAndAddress,
      rateLimits.failedLoginsPerEmail,
      { skipSuccessfulRequests: true },
    ),
    limitFailedResets: createEmailRateLimiters(
      rateLimits.failedResetsPerEmailAndAddress,
      rateLimits.failedResetsPerEmail,
      { skipSuccessfulRequests: true },
    ),
    limitResetMails: createEmailRateLimiters(
      rateLimits.resetMailsPerEmailAndAddress,
      rateLimits.resetMailsPerEmail,
    ),
  };
}
