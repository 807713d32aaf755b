import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getApiErrorCode, type ApiErrorCode } from '@/lib/api/ApiError';
import type { account } from '@/lib/i18n/en/account';
import { reportUnexpectedError } from '@/store/api';

type MessageKeys = Partial<Record<ApiErrorCode, keyof typeof account.errors>>;

const DEFAULT_MESSAGE_KEYS: MessageKeys = {
  offline: 'offline',
  invalid_credentials: 'wrongPassword',
  email_in_use: 'emailInUse',
  invalid_reset_code: 'wrongCode',
  session_expired: 'sessionExpired',
  rate_limited: 'rateLimited',
  unavailable: 'unavailable',
};

interface RequestVariables {
  sendRequest: () => Promise<void>;
  messageKeys: MessageKeys;
}

export interface AccountRequest {
  /** Ignored while another request is pending. `messageKeys` overrides the default message of an error code. */
  send: (sendRequest: () => Promise<void>, messageKeys?: MessageKeys) => void;
  isPending: boolean;
  errorMessage: string | undefined;
}

/** The pending and error state that all the buttons of one form share. */
export function useAccountRequest(): AccountRequest {
  const { t } = useTranslation('account');
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: ({ sendRequest }: RequestVariables) => sendRequest(),
    onError: reportUnexpectedError,
    // The variables close over a password, so they are not cached.
    gcTime: 0,
  });
  const messageKey = variables?.messageKeys[getApiErrorCode(error) ?? 'internal_error'] ?? 'unknown';

  return {
    send(sendRequest, messageKeys) {
      if (isPending) return;
      Keyboard.dismiss();
      mutate({ sendRequest, messageKeys: { ...DEFAULT_MESSAGE_KEYS, ...messageKeys } });
    },
    isPending,
    errorMessage: error ? t(`errors.${messageKey}`) : undefined,
  };
}
