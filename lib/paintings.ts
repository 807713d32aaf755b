import type { AiRequest } from '@/core/schemas/ai';
import { visualSchema, type Visual } from '@/core/schemas/records';
import type { ApiClient } from '@/lib/api/apiClient';
import { delay } from '@/lib/delay';
import { getServices } from '@/lib/services';

const JOB_PENDING_STATUS = 202;
const DEFAULT_RETRY_AFTER_SECONDS = 2;

/** Polls until the server's job ends. The server bounds both its queue and each job's duration. */
export async function requestVisual(api: ApiClient, request: AiRequest): Promise<Visual> {
  const response = await api({ method: 'POST', url: '/ai/visual', data: request });
  if (response.status !== JOB_PENDING_STATUS) return visualSchema.parse(response.data);
  await delay((response.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000);
  return requestVisual(api, request);
}

export function getPaintingUri(visualUrl: string): string {
  return getServices().apiUrl + visualUrl;
}
