import { create as createAxios } from 'axios';

import { LAST_CHANGE_HEADER, SERVER_TIME_HEADER, type ErrorBody } from '@/core/protocol';
import { ApiError } from '@/lib/api/ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: unknown;
  headers?: Record<string, string>;
  /** In milliseconds. */
  timeout?: number;
}

export interface ApiResponse {
  status: number;
  /** Unvalidated: parse it with the route's schema. */
  data: unknown;
  serverTime: number;
  retryAfterSeconds?: number;
  /** Present after a record write. */
  lastChangeMs?: number;
}

/** Rejects with ApiError. */
export type ApiClient = (request: ApiRequest) => Promise<ApiResponse>;

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  return async (request) => {
    const { status, data, headers } = await http.request<unknown>(request).catch(() => {
      throw new ApiError('offline');
    });
    // A captive portal or a proxy can answer in the server's place, even with 200.
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    if (!serverTime) throw new ApiError('offline');
    if (status >= 400) {
      throw new ApiError((data as Partial<ErrorBody>).error?.code ?? 'internal_error', serverTime);
    }
    return {
      status,
      data,
      serverTime,
      retryAfterSeconds: Number(headers['retry-after']) || undefined,
      lastChangeMs: Number(headers[LAST_CHANGE_HEADER]) || undefined,
    };
  };
}
