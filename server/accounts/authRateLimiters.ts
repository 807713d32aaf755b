import type { Request, RequestHandler } from 'express';

import { emailSchema } from '@/core/schemas/account';
import { createRateLimiter, getAddressKey, type RateLimits } from '@/server/http/rateLimits';

interface AuthRateLimiters {
  limitAuthRequests: RequestHandler;
  limitFailedLogins: RequestHandler[];
  limitResetMails: RequestHandler;
}

/** Empty when the body has no valid address, which the route then rejects. */
function getEmailKey(request: Request): string {
  return emailSchema.safeParse(request.body?.email).data ?? '';
}

function getEmailAndAddressKey(request: Request): string {
  return `${getEmailKey(request)} ${getAddressKey(request)}`;
}

export function createAuthRateLimiters(rateLimits: RateLimits): AuthRateLimiters {
  const validEmailsOnly = { skip: (request: Request): boolean => getEmailKey(request) === '' };
  const failuresOnly = { ...validEmailsOnly, skipSuccessfulRequests: true };
  return {
    limitAuthRequests: createRateLimiter(rateLimits.authRequestsPerAddress, getAddressKey),
    // In this order, guesses from one address are refused before they can lock the account's owner out.
    limitFailedLogins: [
      createRateLimiter(rateLimits.failedLoginsPerEmailAndAddress, getEmailAndAddressKey, failuresOnly),
      createRateLimiter(rateLimits.failedLoginsPerEmail, getEmailKey, failuresOnly),
    ],
    limitResetMails: createRateLimiter(rateLimits.resetMailsPerEmail, getEmailKey, validEmailsOnly),
  };
}
