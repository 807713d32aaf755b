import { create } from 'zustand';

const MINUTE_MS = 60_000;

/** The device time, updated each minute and on return to the foreground. Select a derived value, such as the date. */
export const useClockStore = create<{ nowMs: number }>(() => ({ nowMs: Date.now() }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function startClock(): void {
  stopClock();
  const nowMs = Date.now();
  useClockStore.setState({ nowMs });
  timer = setTimeout(startClock, MINUTE_MS - (nowMs % MINUTE_MS));
}

export function stopClock(): void {
  clearTimeout(timer);
}
