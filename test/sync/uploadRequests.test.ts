import { createUploadRequests } from '@/lib/sync/uploadRequests';
import { TestDevice } from '@/test/sync/TestDevice';

test('only the request that completes an attempt handles its response', async () => {
  const device = new TestDevice();
  await device.saveAnswer('type', 'open', 1, 4);
  await device.completeAnxietyTest('completed', 1);
  const requests = createUploadRequests('attempts', device.repository.listPendingEntries());
  expect(requests.filter(({ handleResponse }) => handleResponse)).toMatchObject([{ url: '/results' }]);
});
