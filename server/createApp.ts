import compression from 'compression';
import express, { type Express } from 'express';

import { createAccountRouter } from '@/server/accounts/accountRouter';
import { createAuthRouter } from '@/server/accounts/authRouter';
import { createNotesRouter } from '@/server/ai/notes/notesRouter';
import { createVisualsRouter } from '@/server/ai/visuals/visualsRouter';
import { createBillingRouter } from '@/server/billing/billingRouter';
import { createBilling } from '@/server/billing/createBilling';
import { createContentRouter } from '@/server/content/contentRouter';
import type { AppContext, AppDependencies } from '@/server/context';
import { createGroupCommit } from '@/server/database/groupCommit';
import { createAuthenticator } from '@/server/http/authentication';
import { createErrorHandler, rejectUnknownRoute } from '@/server/http/errorHandler';
import { createCorsHandler, createSecurityHeaders, setApiHeaders } from '@/server/http/headers';
import { createHealthCheck } from '@/server/http/healthCheck';
import { createCallerRateLimiter, RATE_LIMITS } from '@/server/http/rateLimits';
import { createRequestLogger } from '@/server/http/requestLogger';
import { parseSmallBody } from '@/server/http/requestParsing';
import { createWebRouter } from '@/server/http/webRouter';
import { createRecordsRouter } from '@/server/records/recordsRouter';
import { createRestoreCheck } from '@/server/records/restoreCheck';

function createContext(dependencies: AppDependencies): AppContext {
  const { database, services, logger, rateLimits = RATE_LIMITS } = dependencies;
  const commitWrite = createGroupCommit(database);
  const billing = createBilling({ database, commitWrite, stores: services.stores, logger });
  return { ...dependencies, rateLimits, commitWrite, billing };
}

export function createApp(dependencies: AppDependencies): Express {
  const context = createContext(dependencies);
  const { database, settings, logger, rateLimits, webDirectory } = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(logger), createSecurityHeaders(), compression());
  // Before the API, because the app has pages at some API paths, such as /account.
  if (webDirectory) app.use(createWebRouter(webDirectory));

  app.use(setApiHeaders, createCorsHandler(settings.ALLOWED_ORIGINS));
  app.get('/health', createHealthCheck(database));
  app.use(createAuthenticator(context), createCallerRateLimiter(rateLimits));
  app.use(createRestoreCheck(database));
  // The records router parses its own, larger bodies.
  app.use(createRecordsRouter(context));
  app.use(parseSmallBody);
  app.use(createContentRouter(context));
  app.use(createAuthRouter(context));
  app.use(createAccountRouter(context));
  app.use(createBillingRouter(context));
  app.use(createVisualsRouter(context));
  app.use(createNotesRouter(context));
  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
