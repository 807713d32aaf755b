import type { Database } from 'better-sqlite3';
import type { Logger } from 'pino';

import type { Billing } from '@/server/billing/createBilling';
import type { CommitWrite } from '@/server/database/groupCommit';
import type { RateLimits } from '@/server/http/rateLimits';
import type { Services } from '@/server/services';
import type { Settings } from '@/server/settings';

export interface AppDependencies {
  database: Database;
  settings: Settings;
  services: Services;
  logger: Logger;
  /** Defaults to RATE_LIMITS. */
  rateLimits?: RateLimits;
  /** The exported web build, if the server is to serve one. */
  webDirectory?: string;
}

/** What each router receives. */
export interface AppContext extends AppDependencies {
  rateLimits: RateLimits;
  commitWrite: CommitWrite;
  billing: Billing;
}
