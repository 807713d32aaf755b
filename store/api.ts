import { CancelledError } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { ApiError, getApiErrorCode } from '@/lib/api/ApiError';
import { RepositoryClosedError } from '@/lib/records/RecordRepository';
import { getServices } from '@/lib/services';
import { useSessionStore } from '@/store/useSessionStore';

/** A client bound to the current session. A reply that arrives after the user has changed is discarded. */
export function getApi(): ApiClient {
  const { user, token } = useSessionStore.getState();
  const sendRequest = createApiClient(getServices().apiUrl, token);

  return async (request) => {
    try {
      const response = await sendRequest(request);
      if (useSessionStore.getState().user?.id !== user?.id) throw new ApiError('session_expired');
      return response;
    } catch (error) {
      const code = getApiErrorCode(error);
      if (token && useSessionStore.getState().token === token) {
        if (code === 'session_expired') useSessionStore.setState({ token: undefined });
        if (code === 'account_deleted') useSessionStore.setState({ isAccountDeleted: true });
      }
      throw error;
    }
  };
}

/** Background work fails quietly when the server is unreachable or the session ends. Anything else is a defect. */
export function reportUnexpectedError(error: unknown): void {
  const isExpected =
    error instanceof ApiError || error instanceof RepositoryClosedError || error instanceof CancelledError;
  if (!isExpected) getServices().crashReporter.recordError(error);
}
