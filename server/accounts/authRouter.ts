import { type RequestHandler, Router } from 'express';
import type * as z from 'zod';

import {
  loginSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
  platformLoginSchema,
  registerSchema,
  type Session,
} from '@/core/schemas/account';
import { createAuthRateLimiters } from '@/server/accounts/authRateLimiters';
import { getCurrentUser } from '@/server/accounts/currentUser';
import { logInWithPassword, registerUser } from '@/server/accounts/passwordLogin';
import { requestPasswordReset, resetPassword } from '@/server/accounts/passwordReset';
import { logInWithPlatform } from '@/server/accounts/platformLogin';
import { deleteSession, type NewSession } from '@/server/accounts/sessions';
import type { AppContext } from '@/server/context';
import { requireSession } from '@/server/http/authentication';
import { parseInput } from '@/server/http/requestParsing';

export function createAuthRouter(context: AppContext): Router {
  const { database, commitWrite, rateLimits } = context;
  const { limitAuthRequests, limitFailedLogins, limitFailedResets, limitResetMails } =
    createAuthRateLimiters(rateLimits);

  function createLoginHandler<Body>(
    schema: z.ZodType<Body>,
    logIn: (context: AppContext, body: Body) => Promise<NewSession>,
  ): RequestHandler {
    return async (request, response) => {
      const { userId, token } = await logIn(context, parseInput(schema, request.body));
      response.json({ token, user: await getCurrentUser(context, userId) } satisfies Session);
    };
  }

  const router = Router();
  // Before the limit by address, so that other people's sign-ins never block a sign-out.
  router.post('/auth/logout', async (request, response) => {
    const session = requireSession(request);
    await commitWrite(() => deleteSession(database, session));
    response.status(204).end();
  });

  router.use('/auth', limitAuthRequests);
  router.post('/auth/register', createLoginHandler(registerSchema, registerUser));
  router.post('/auth/login', limitFailedLogins, createLoginHandler(loginSchema, logInWithPassword));
  router.post('/auth/platform', createLoginHandler(platformLoginSchema, logInWithPlatform));
  router.post(
    '/auth/password-reset/confirm',
    limitFailedResets,
    createLoginHandler(passwordResetSchema, resetPassword),
  );
  router.post('/auth/password-reset', ...limitResetMails, async (request, response) => {
    await requestPasswordReset(context, parseInput(passwordResetRequestSchema, request.body).email);
    response.status(204).end();
  });
  return router;
}
