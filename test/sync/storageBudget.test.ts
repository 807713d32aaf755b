import AsyncStorage from '@react-native-async-storage/async-storage';

import { PACK_FORMAT_VERSION } from '@/core/schemas/content';
import { downloadArticles } from '@/lib/content/articles';
import { listCacheNames } from '@/lib/content/contentCache';
import { downloadCatalogue, downloadPack } from '@/lib/content/packs';
import { createAccount } from '@/test/support/accounts';
import { seedGoalHistory, seedResultHistory } from '@/test/support/history';
import { getContent } from '@/test/support/packs';
import { startTestServer } from '@/test/support/testServer';
import type { MemoryStorage } from '@/test/sync/MemoryStorage';
import { TestDevice } from '@/test/sync/TestDevice';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => new (jest.requireActual('@/test/sync/MemoryStorage').MemoryStorage)(),
);

const storage = AsyncStorage as unknown as MemoryStorage;

describe('all content, 400 results with every Short read, and five years of ten goals', () => {
  beforeAll(async () => {
    const server = await startTestServer();
    const account = await createAccount(server, 'premium');
    await seedResultHistory(account, 400);
    await seedGoalHistory(account, 10);

    await new TestDevice(storage, account.user.id).sync(account.api);
    await downloadArticles(account.api, []);
    const { tests } = await downloadCatalogue(account.api, { format: PACK_FORMAT_VERSION, tests: [] });
    for (const { id } of tests) await downloadPack(account.api, id);
    await server.close();
  });

  test('include every pack', async () => {
    expect(await listCacheNames('packs/')).toHaveLength(getContent().packs.length);
  });

  test('take under 4 MB', () => {
    expect(storage.getSizeBytes()).toBeLessThan(4_000_000);
  });

  test('hold no value over 500 KB', () => {
    expect(Math.max(...[...storage.values].map((pair) => storage.getSizeBytes([pair])))).toBeLessThan(
      500_000,
    );
  });
});
