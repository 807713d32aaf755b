import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { getExpiryTime, isExpiringSoon, type AttemptState } from '@/core/attempts';
import { formatWeekdayDate } from '@/lib/formatting';
import { useClockStore } from '@/store/useClockStore';

/** Says why a test starts again, or when its attempt expires. */
export function AttemptNotice({ state }: { state: AttemptState }): ReactElement | null {
  const { t } = useTranslation('runner');
  const isExpiring = useClockStore(
    ({ nowMs }) => state.kind === 'resume' && isExpiringSoon(state.attempt, nowMs),
  );

  if (state.kind === 'restart') {
    return <Notice accent="caution" icon="refresh-circle" text={t(`restartReasons.${state.reason}`)} />;
  }
  if (state.kind === 'resume' && isExpiring) {
    return (
      <Notice
        accent="caution"
        icon="time"
        text={t('expiresOn', { date: formatWeekdayDate(getExpiryTime(state.attempt)) })}
      />
    );
  }
  return null;
}
