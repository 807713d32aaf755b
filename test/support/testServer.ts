import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Database } from 'better-sqlite3';
import express from 'express';

import type { Content } from '@/core/contentExport';
import { seedLogins } from '@/dev/server/seedLogins';
import { createStandIns } from '@/dev/server/standIns';
import { createStoreAccountRouter } from '@/dev/server/storeAccount';
import { publishContent } from '@/server/content/publishContent';
import { createApp } from '@/server/createApp';
import { openDatabase } from '@/server/database/openDatabase';
import { RATE_LIMITS, type RateLimits } from '@/server/http/rateLimits';
import { createLogger } from '@/server/logger';
import type { Mail } from '@/server/mailer';
import type { Services } from '@/server/services';
import { readSettings } from '@/server/settings';
import { createFailureInjector, type FailureRule } from '@/test/support/failureInjection';
import { startLocalServer } from '@/test/support/localServer';
import { getContent } from '@/test/support/packs';

export type { FailureRule };

export interface TestServerOptions {
  /** Defaults to the repository's content. */
  content?: Content;
  /** Defaults to an in-memory database. */
  databasePath?: string;
  webDirectory?: string;
  /** Creates the accounts of dev/testLogins.ts. */
  seedLogins?: boolean;
  /** Replaces dev stand-ins. `undefined` switches a service off. */
  services?: Partial<Services>;
  rateLimits?: Partial<RateLimits>;
  /** Settings, as environment variables. */
  environment?: Record<string, string>;
}

export interface TestServer {
  url: string;
  database: Database;
  /** A temporary DATA_DIR for files. */
  dataDirectory: string;
  sentMail: Mail[];
  logLines: string[];
  setFailure(rule: FailureRule | undefined): void;
  close(): Promise<void>;
}

const HIGH_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, rateLimit]) => [name, { ...rateLimit, limit: 1_000_000 }]),
) as RateLimits;

/** Starts the real app, with the dev stand-ins, on an in-memory database and a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = openDatabase(options.databasePath ?? ':memory:');
  publishContent(database, options.content ?? getContent());
  if (options.seedLogins) await seedLogins(database);

  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tarn-test-'));
  const settings = readSettings({ DATA_DIR: dataDirectory, ...options.environment });
  const sentMail: Mail[] = [];
  const logLines: string[] = [];
  const mailer = { sendMail: async (mail: Mail) => void sentMail.push(mail) };
  const app = createApp({
    database,
    settings,
    services: { ...createStandIns(settings), mailer, ...options.services },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    rateLimits: { ...HIGH_RATE_LIMITS, ...options.rateLimits },
    webDirectory: options.webDirectory,
  });

  let failureRule: FailureRule | undefined;
  const injectFailure = createFailureInjector(() => failureRule, options.webDirectory);
  const server = await startLocalServer(
    express().use(injectFailure, createStoreAccountRouter(settings), app),
  );

  return {
    url: server.url,
    database,
    dataDirectory,
    sentMail,
    logLines,
    setFailure(rule) {
      failureRule = rule;
    },
    async close() {
      await server.close();
      database.close();
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
