import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { sessionSchema, type Session } from '@/core/schemas/account';
import type { User } from '@/core/schemas/records';
import type { ApiRequest } from '@/lib/api/apiClient';
import { clearCache } from '@/lib/content/contentCache';
import { queryClient } from '@/lib/queryClient';
import { adoptRecords } from '@/lib/records/adoptRecords';
import { RecordRepository } from '@/lib/records/RecordRepository';
import { i18n } from '@/lib/i18n';
import { removeSharedFiles } from '@/lib/sharing/shareFile';
import { readJson, writeDurably } from '@/lib/storage/deviceStorage';
import { GUEST_OWNER_ID, USER_KEY } from '@/lib/storage/storageKeys';
import { readToken, removeToken, writeToken } from '@/lib/storage/tokenStorage';
import { getApi } from '@/store/api';
import { cancelConfirmation } from '@/store/useDialogStore';
import { resetOwnerPreferences } from '@/store/usePreferenceStore';
import { getRepository, mirrorEntries, setRepository, useRecordStore } from '@/store/useRecordStore';
import { useSessionStore, type SessionState } from '@/store/useSessionStore';
import { dismissSnackbar, showSnackbar } from '@/store/useSnackbarStore';
import { schedulePush, startSync, stopSync, syncWithTimeout } from '@/store/useSyncStore';

function createRepository(ownerId: string): RecordRepository {
  const repository: RecordRepository = new RecordRepository({
    storage: AsyncStorage,
    ownerId,
    getDeviceTime: () => Date.now(),
    onChange: (entries) => {
      mirrorEntries(repository, entries);
      if (entries.some(({ pending }) => pending && !pending.rejectionCode)) schedulePush();
    },
    onRemove: () => {
      if (useRecordStore.getState().repository === repository) setRepository(repository);
    },
  });
  return repository;
}

/** Points the stores and sync at the records of the session's user, or of the guest. */
async function activateSession(session: SessionState): Promise<void> {
  const repository = createRepository(session.user?.id ?? GUEST_OWNER_ID);
  const { corruptCount } = await repository.load();
  if (session.user) await adoptRecords(createRepository(GUEST_OWNER_ID), repository);

  stopSync();
  await useRecordStore.getState().repository?.close();
  useSessionStore.setState(session, true);
  setRepository(repository);
  if (session.token) startSync(repository);
  if (corruptCount > 0)
    showSnackbar({ text: i18n.t('storage.corrupt', { count: corruptCount }), tone: 'danger' });
}

export async function restoreSession(): Promise<void> {
  // The keychain can outlive an uninstall and AsyncStorage cannot, so a token without a user is ignored.
  const user = await readJson<User>(AsyncStorage, USER_KEY);
  // An unreadable token counts as an expired session, which keeps unsent work.
  const token = user && (await readToken().catch(() => null));
  await activateSession({ user, token: token ?? undefined });
}

async function endPreviousSession(previousUser: User, user: User): Promise<void> {
  // Detects a server restore, after which the synced records must be kept too.
  await syncWithTimeout();
  await endSession('keep');
  // The same address with a new id: a restore removed the account, and its owner has created it again.
  if (user.email !== '' && user.email === previousUser.email) {
    await adoptRecords(createRepository(previousUser.id), createRepository(user.id));
  }
}

/** Signs the device in and moves the guest's records into the account. */
export async function beginSession({ user, token }: Session): Promise<void> {
  const previousUser = useSessionStore.getState().user;
  // The old user goes first, so that an interruption cannot pair them with the new token.
  if (previousUser && previousUser.id !== user.id) await endPreviousSession(previousUser, user);
  await writeToken(token);
  await writeDurably(AsyncStorage, [[USER_KEY, JSON.stringify(user)]]);
  await activateSession({ user, token });
}

async function clearAccountCaches(): Promise<void> {
  await Promise.all([clearCache(), Image.clearDiskCache(), Image.clearMemoryCache()]);
  void queryClient.resetQueries();
  removeSharedFiles();
}

/** Signs the device out. With `keep`, unsent records stay hidden on the device until their owner returns. */
export async function endSession(unsentRecords: 'keep' | 'discard'): Promise<void> {
  stopSync();
  // An open dialog or a snackbar's action would otherwise act on the next owner's records.
  cancelConfirmation();
  dismissSnackbar();
  const repository = getRepository();
  await (unsentRecords === 'keep' ? repository.removeSynced() : repository.removeAll());
  await activateSession({});
  // After the switch, because until then a late profile reply can store the user again.
  await Promise.all([
    AsyncStorage.removeItem(USER_KEY),
    removeToken(),
    clearAccountCaches(),
    resetOwnerPreferences(),
  ]);
}

export async function updateUser(changes: Partial<User>): Promise<void> {
  const currentUser = useSessionStore.getState().user;
  if (!currentUser) return;
  const user = { ...currentUser, ...changes };
  useSessionStore.setState({ user });
  await writeDurably(AsyncStorage, [[USER_KEY, JSON.stringify(user)]]);
}

/** Stores the user that `request` returns: by default their profile and entitlement as the server has them. */
export async function refreshUser(request: ApiRequest = { method: 'GET', url: '/account' }): Promise<void> {
  const { data } = await getApi()(request);
  const { user } = sessionSchema.pick({ user: true }).parse(data);
  await updateUser({ displayName: undefined, premiumExpiresAt: undefined, ...user });
}
