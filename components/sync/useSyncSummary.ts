import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';
import { useRecordStore } from '@/store/useRecordStore';
import { selectIsSessionExpired, useSessionStore, useTier } from '@/store/useSessionStore';
import { useSyncStore } from '@/store/useSyncStore';

export type SyncCondition = 'guest' | 'expired' | 'offline' | 'rejected' | 'delayed' | 'active';

interface SyncSummary {
  condition: SyncCondition;
  icon: IconName;
  accent: AccentName;
}

const APPEARANCES: Record<SyncCondition, Omit<SyncSummary, 'condition'>> = {
  guest: { icon: 'phone-portrait', accent: 'action' },
  expired: { icon: 'key', accent: 'caution' },
  offline: { icon: 'cloud-offline', accent: 'neutral' },
  rejected: { icon: 'alert-circle', accent: 'caution' },
  delayed: { icon: 'time', accent: 'neutral' },
  active: { icon: 'cloud-done', accent: 'done' },
};

/** A queued write stays `active` until a sync fails, so ordinary writes change nothing on screen. */
function useSyncCondition(): SyncCondition {
  const tier = useTier();
  const isSessionExpired = useSessionStore(selectIsSessionExpired);
  const failure = useSyncStore((state) => (state.isDeviceOnline ? state.failure : 'offline'));
  const hasRejections = useRecordStore(({ pendingEntries }) =>
    pendingEntries.some(({ pending }) => pending.rejectionCode),
  );

  if (tier === 'guest') return 'guest';
  if (isSessionExpired) return 'expired';
  if (failure === 'offline') return 'offline';
  if (hasRejections) return 'rejected';
  return failure ? 'delayed' : 'active';
}

export function useSyncSummary(): SyncSummary {
  const condition = useSyncCondition();
  return { condition, ...APPEARANCES[condition] };
}
