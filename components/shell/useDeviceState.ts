import { useEffect, useState } from 'react';

import { getServices } from '@/lib/services';
import { loadDeviceState, startBackgroundWork } from '@/store/lifecycle';

interface DeviceState {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

/** Loads the stores from device storage, then keeps them current. */
export function useDeviceState(): DeviceState {
  const [status, setStatus] = useState<DeviceState['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadDeviceState().then(
      () => setStatus('ready'),
      (error: unknown) => {
        getServices().crashReporter.recordError(error);
        setStatus('failed');
      },
    );
  }, [status]);

  useEffect(() => (status === 'ready' ? startBackgroundWork() : undefined), [status]);

  return { status, retry: () => setStatus('loading') };
}
