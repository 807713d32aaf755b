/** A browser exposes its locale's convention, and not the system's setting. */
const IS_12_HOUR_LOCALE = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export function uses24HourClock(): boolean {
  return !IS_12_HOUR_LOCALE;
}
