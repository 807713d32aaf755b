/** Values under this prefix can be downloaded again, so they are evicted when storage is full. */
export const CACHE_PREFIX = 'tarn/cache/';

export const FORMAT_VERSION_KEY = 'tarn/format-version';
export const PREFERENCES_KEY = 'tarn/preferences';
export const USER_KEY = 'tarn/user';

export const OWNERS_PREFIX = 'tarn/owners/';
export const GUEST_OWNER_ID = 'guest';

export function getOwnerPrefix(ownerId: string): string {
  return `${OWNERS_PREFIX}${ownerId}/`;
}
