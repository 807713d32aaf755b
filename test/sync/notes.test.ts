import type { ApiClient } from '@/lib/api/apiClient';
import { writeSavedNote, writeUnsavedNote } from '@/lib/records/noteWrites';
import { advanceClock } from '@/test/server/support/lifecycle';
import { createAccount } from '@/test/support/accounts';
import { startTestServer, type TestServer } from '@/test/support/testServer';
import { TestDevice } from '@/test/sync/TestDevice';

let server: TestServer;
let api: ApiClient;
let firstDevice: TestDevice;
let secondDevice: TestDevice;

function listNotes(device: TestDevice) {
  return device.listRecords('notes').filter(({ deleted }) => !deleted);
}

function storeGeneratedNote(device: TestDevice, text: string) {
  return device.repository.transact((transaction) =>
    writeUnsavedNote(transaction, { areaId: 'social', resultIds: [], text, isAiGenerated: true }),
  );
}

function saveFirstNote(device: TestDevice) {
  return device.repository.transact((transaction) => writeSavedNote(transaction, listNotes(device)[0]));
}

async function syncBothDevices() {
  await firstDevice.sync(api);
  await secondDevice.sync(api);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ api } = await createAccount(server));
  firstDevice = new TestDevice();
  secondDevice = new TestDevice();
  await storeGeneratedNote(firstDevice, 'First.');
  await syncBothDevices();
});

test('a new note replaces the area’s unsaved note', async () => {
  await storeGeneratedNote(firstDevice, 'Second.');
  await syncBothDevices();
  expect(listNotes(secondDevice)).toMatchObject([{ text: 'Second.', saved: false }]);
});

test('a note saved offline survives a regeneration on another device', async () => {
  await saveFirstNote(firstDevice);
  await storeGeneratedNote(secondDevice, 'Second.');
  await syncBothDevices();
  expect(listNotes(secondDevice)).toContainEqual(expect.objectContaining({ text: 'First.', saved: true }));
});

test('saving the same note on two devices makes one saved note', async () => {
  await saveFirstNote(firstDevice);
  await saveFirstNote(secondDevice);
  await syncBothDevices();
  expect(listNotes(secondDevice)).toMatchObject([{ text: 'First.', saved: true }]);
});

test('saving a note keeps the newer unsaved note of another device', async () => {
  await storeGeneratedNote(firstDevice, 'Second.');
  advanceClock(1000);
  await saveFirstNote(secondDevice);
  await syncBothDevices();
  expect(listNotes(secondDevice)).toMatchObject([
    { text: 'First.', saved: true },
    { text: 'Second.', saved: false },
  ]);
});
