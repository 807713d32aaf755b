import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { removeSharedFiles, shareFile } from '@/lib/sharing/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(content: string) {
  await shareFile({ name: 'scores.csv', mimeType: 'text/csv', content, encoding: 'utf8' });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('a second file of the same name replaces the first', async () => {
  await shareText('first');
  const file = await shareText('second');
  expect(await file.text()).toBe('second');
});

test('removeSharedFiles deletes a shared file', async () => {
  const file = await shareText('scores');
  expect(file.exists).toBe(true);
  removeSharedFiles();
  expect(file.exists).toBe(false);
});
