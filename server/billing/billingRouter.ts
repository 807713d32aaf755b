import { Router } from 'express';

import { purchaseSchema } from '@/core/schemas/billing';
import { getStoredEntitlement } from '@/server/billing/purchases';
import type { AppContext } from '@/server/context';
import { requireUserId } from '@/server/http/authentication';
import { createRateLimiter } from '@/server/http/rateLimits';
import { parseInput } from '@/server/http/requestParsing';

export function createBillingRouter({ database, billing, rateLimits }: AppContext): Router {
  const limitBillingRequests = createRateLimiter(rateLimits.billingRequestsPerUser, requireUserId);
  const router = Router();

  router.get('/entitlement', limitBillingRequests, async (request, response) => {
    const userId = requireUserId(request);
    await billing.refreshAllPurchases(userId);
    response.json(getStoredEntitlement(database, userId));
  });

  router.post('/purchases', limitBillingRequests, async (request, response) => {
    const userId = requireUserId(request);
    await billing.addPurchase(userId, parseInput(purchaseSchema, request.body));
    response.json(getStoredEntitlement(database, userId));
  });

  return router;
}
