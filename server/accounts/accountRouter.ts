import { Router } from 'express';

import { profileSchema } from '@/core/schemas/account';
import { deleteAccount } from '@/server/accounts/deleteAccount';
import { getCurrentUser } from '@/server/accounts/currentUser';
import { setDisplayName } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import { requireUserId } from '@/server/http/authentication';
import { parseInput } from '@/server/http/requestParsing';

export function createAccountRouter(context: AppContext): Router {
  const { database, commitWrite } = context;
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json({ user: await getCurrentUser(context, requireUserId(request)) });
  });

  router.patch('/account', async (request, response) => {
    const userId = requireUserId(request);
    const { displayName } = parseInput(profileSchema, request.body);
    await commitWrite(() => setDisplayName(database, userId, displayName));
    response.json({ user: await getCurrentUser(context, userId) });
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(context, requireUserId(request));
    response.status(204).end();
  });

  return router;
}
