import { advanceTimers, launchApp, mockRoute, NOW_MS } from '@/test/native/support/launchApp';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { toStoredAttempt } from '@/core/attempts';
import { getResultId } from '@/core/ids';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { writeCache } from '@/lib/content/contentCache';
import { STARTER_CONTENT } from '@/lib/content/starterContent';
import { DAY_MS } from '@/server/durations';
import { refreshContent } from '@/store/content';
import { useRecordStore } from '@/store/useRecordStore';
import { storeAccount } from '@/test/native/support/storedAccount';
import { getPack } from '@/test/support/packs';

/** Launches offline with an attempt whose pack is missing, then one whose pack is stored. Returns the second's id. */
async function launchWithAttempts(options: Parameters<typeof simulateAttempt>[1]) {
  const attempts = ['depression', 'anxiety'].map((testId) =>
    toStoredAttempt(simulateAttempt(getPack(testId), options)),
  );
  await storeAccount(attempts.map((record) => ({ kind: 'attempts', record })));
  await launchApp('/settings/sync');
  await advanceTimers(2000);
  return attempts[1].id;
}

test('an expired attempt is abandoned although the pack of another cannot be fetched', async () => {
  const attemptId = await launchWithAttempts({ startMs: NOW_MS - 31 * DAY_MS, answerCount: 2 });
  expect(useRecordStore.getState().attempts[attemptId].status).toBe('abandoned');
});

test('a missing result is restored although the pack of another cannot be fetched', async () => {
  const attemptId = await launchWithAttempts({ startMs: NOW_MS - DAY_MS });
  expect(Object.keys(useRecordStore.getState().results)).toContain(getResultId(attemptId));
});

test('a content refresh lists the storage keys once', async () => {
  const { catalogue } = STARTER_CONTENT;
  await storeAccount();
  for (const { id, revision } of catalogue.tests) await writeCache(`packs/${id}/${revision}`, getPack(id));
  await launchApp('/settings/sync');
  await advanceTimers(2000);
  mockRoute('GET /content/catalogue', { status: 200, data: catalogue });
  jest.mocked(AsyncStorage.getAllKeys).mockClear();

  await Promise.all([refreshContent(), advanceTimers()]);

  expect(AsyncStorage.getAllKeys).toHaveBeenCalledTimes(1);
});
