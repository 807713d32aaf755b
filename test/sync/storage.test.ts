import { RecordRepository } from '@/lib/records/RecordRepository';
import { ensureFormatVersion } from '@/lib/storage/formatVersion';
import { CACHE_PREFIX, FORMAT_VERSION_KEY } from '@/lib/storage/storageKeys';
import { TestDevice } from '@/test/sync/TestDevice';

let device: TestDevice;
beforeEach(() => {
  device = new TestDevice();
});

const listAnsweredItems = () => Object.keys(device.listRecords('attempts')[0].answers);

test('an answer and its place in the queue survive a restart', async () => {
  await device.saveAnswer('type', 'a', 1, 4);
  await device.restart();
  expect(device.repository.listPendingEntries()).toMatchObject([
    { record: { answers: { 1: [4, expect.any(Number)] } } },
  ]);
});

test('full storage evicts caches to make room for an answer', async () => {
  await device.saveAnswer('type', 'a', 1, 4);
  device.storage.values.set(`${CACHE_PREFIX}pack`, 'x'.repeat(1000));
  device.storage.capacityBytes = device.storage.getSizeBytes();
  await device.saveAnswer('type', 'a', 2, 4);
  await device.restart();
  expect(listAnsweredItems()).toEqual(['1', '2']);
});

test('a failed write rejects and is not shown as stored', async () => {
  await device.saveAnswer('type', 'a', 1, 4);
  device.storage.capacityBytes = device.storage.getSizeBytes();
  await expect(device.saveAnswer('type', 'a', 2, 4)).rejects.toThrow('storage is full');
  expect(listAnsweredItems()).toEqual(['1']);
});

test('a failed read at launch is not taken for empty storage', async () => {
  await device.saveAnswer('type', 'a', 1, 4);
  device.storage.isReadFailing = true;
  await expect(device.restart()).rejects.toThrow('injected read failure');
});

test('a failed read before a write does not overwrite the record', async () => {
  await device.saveAnswer('type', 'a', 1, 4);
  device.storage.isReadFailing = true;
  await expect(device.saveAnswer('type', 'a', 2, 4)).rejects.toThrow('injected read failure');
  device.storage.isReadFailing = false;
  await device.restart();
  expect(listAnsweredItems()).toEqual(['1']);
});

test('a corrupt value is set aside and the other records load', async () => {
  await device.saveAnswer('type', 'a', 1, 4);
  device.storage.values.set('tarn/owners/owner/records/goals/g', '{"kind":"goa');
  expect(await device.restart()).toEqual({ corruptCount: 1 });
  expect(listAnsweredItems()).toEqual(['1']);
  expect([...device.storage.values.values()]).toContain('{"kind":"goa');
});

test("two browser tabs keep each other's answers", async () => {
  const otherTab = new TestDevice(device.storage);
  await Promise.all([device.saveAnswer('type', 'a', 1, 4), otherTab.saveAnswer('type', 'a', 2, 4)]);
  await device.restart();
  expect(listAnsweredItems()).toEqual(['1', '2']);
});

test("sign-out keeps another browser tab's unsent record", async () => {
  await new TestDevice(device.storage).saveAnswer('type', 'a', 1, 4);
  await device.repository.removeSynced();
  await device.restart();
  expect(device.listRecords('attempts')).toHaveLength(1);
});

test("one owner's queue is invisible to another", async () => {
  await device.saveGoal('g');
  const otherOwner = new TestDevice(device.storage, 'other');
  await otherOwner.restart();
  expect(otherOwner.repository.listEntries()).toEqual([]);
});

test('storage from a later release is refused', async () => {
  device.storage.values.set(FORMAT_VERSION_KEY, '2');
  await expect(ensureFormatVersion(device.storage)).rejects.toThrow('version is 2, expected 1');
});

test('a sign-out in another browser tab is reported once', async () => {
  const otherTab = new TestDevice();
  await otherTab.saveGoal('a');
  await otherTab.saveGoal('b');
  const { storage } = otherTab;
  const onRemove = jest.fn();
  const repository = new RecordRepository({ storage, ownerId: 'owner', getDeviceTime: Date.now, onRemove });
  await repository.load();
  const keys = await storage.getAllKeys();

  await otherTab.repository.removeAll();
  for (const key of keys) await repository.reloadKey(key);

  expect(onRemove).toHaveBeenCalledTimes(1);
});
