import { type AxiosInstance, create, isAxiosError } from 'axios';

import { SECOND_MS } from '@/server/durations';

interface ModelClientOptions {
  baseUrl: string;
  apiKey?: string;
  timeoutSeconds: number;
  maxResponseBytes: number;
}

/** Uses axios because Node's fetch stops waiting for headers after 300 s, which an image on a CPU can exceed. */
export function createModelClient(options: ModelClientOptions): AxiosInstance {
  return create({
    baseURL: options.baseUrl,
    headers: options.apiKey ? { Authorization: `Bearer ${options.apiKey}` } : {},
    timeout: options.timeoutSeconds * SECOND_MS,
    maxContentLength: options.maxResponseBytes,
    // Prompts and the key go to the configured address only.
    maxRedirects: 0,
    proxy: false,
  });
}

/** Whether the model server answered 400 and named the request field `fieldName`. */
export function isFieldRejected(error: unknown, fieldName: string): boolean {
  if (!isAxiosError(error) || error.response?.status !== 400) return false;
  return JSON.stringify(error.response.data).includes(fieldName);
}
