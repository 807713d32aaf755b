import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Express } from 'express';

import type { AppDependencies } from '@/server/context';
import { createApp } from '@/server/createApp';
import { SECOND_MS } from '@/server/durations';
import { createHttpServer } from '@/server/http/createHttpServer';

const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

async function closeServer(server: Server): Promise<void> {
  server.close();
  // close() ends only the connections that are idle when it is called.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server, 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

/** Listens until SIGINT or SIGTERM, then finishes the requests in progress, closes the database and exits. */
export async function startServer(
  dependencies: AppDependencies,
  app: Express = createApp(dependencies),
): Promise<void> {
  const { database, settings, logger } = dependencies;
  const server = createHttpServer(app);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');

  async function handleSignal(): Promise<void> {
    if (!server.listening) return;
    await closeServer(server);
    database.close();
    logger.info('stopped');
    process.exit(0);
  }
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);

  const { port } = server.address() as AddressInfo;
  logger.info({ url: `http://${settings.HOST}:${port}` }, 'listening');
}
