import { type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { SECOND_MS } from '@/server/durations';

interface ModelClientOptions {
  baseUrl: string;
  apiKey?: string;
  timeoutSeconds: number;
  maxResponseBytes: number;
}

/** Resolves to the response body. The method defaults to POST. */
type SendModelRequest = <Body = unknown>(request: AxiosRequestConfig, signal?: AbortSignal) => Promise<Body>;

/** Uses axios because Node's fetch stops waiting for headers after 300 s, which an image on a CPU can exceed. */
export function createModelClient(options: ModelClientOptions): SendModelRequest {
  const client = create({
    method: 'POST',
    baseURL: options.baseUrl,
    headers: options.apiKey ? { Authorization: `Bearer ${options.apiKey}` } : {},
    maxContentLength: options.maxResponseBytes,
    // Prompts and the key go to the configured address only.
    maxRedirects: 0,
    proxy: false,
  });

  return async (request, callerSignal) => {
    // axios's own `timeout` restarts with each byte received, so it never ends a trickling response.
    const timeoutSignal = AbortSignal.timeout(options.timeoutSeconds * SECOND_MS);
    const signal = callerSignal ? AbortSignal.any([callerSignal, timeoutSignal]) : timeoutSignal;
    try {
      return (await client.request({ ...request, signal })).data;
    } catch (error) {
      throw timeoutSignal.aborted ? new Error(`no response within ${options.timeoutSeconds} s`) : error;
    }
  };
}

/** Whether the model server answered 400 and named the request field `fieldName`. */
export function isFieldRejected(error: unknown, fieldName: string): boolean {
  if (!isAxiosError(error) || error.response?.status !== 400) return false;
  return JSON.stringify(error.response.data).includes(fieldName);
}
