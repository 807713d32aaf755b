import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

import { SECOND_MS } from '@/server/durations';
import { ApiError } from '@/server/http/ApiError';

const SERVICE_TIMEOUT_MS = 6 * SECOND_MS;

export function requireService<Service>(service: Service | undefined, serviceName: string): Service {
  if (!service) throw new ApiError('unavailable', `${serviceName} is not configured on this server`);
  return service;
}

export function createTimeoutSignal(): AbortSignal {
  return AbortSignal.timeout(SERVICE_TIMEOUT_MS);
}

async function rejectOnTimeout(): Promise<never> {
  await sleep(SERVICE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`no response within ${SERVICE_TIMEOUT_MS} ms`);
}

/** An ApiError from `call` is the service's verdict. Any other error, or a timeout, becomes `unavailable`. */
export async function callService<T>(
  serviceName: string,
  call: () => Promise<T>,
  logger: Logger,
): Promise<T> {
  try {
    return await Promise.race([call(), rejectOnTimeout()]);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.warn({ err: error }, `${serviceName} failed`);
    throw new ApiError('unavailable', `${serviceName} could not be reached`);
  }
}
