import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { ShareSheet } from '@/components/painting/ShareSheet';
import { buildResult } from '@/core/results';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { STARTER_CONTENT } from '@/lib/content/starterContent';
import '@/lib/i18n';
import { shareFile } from '@/lib/sharing/shareFile';

jest.mock('expo-notifications', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'cG5n' }));
jest.mock('@/lib/sharing/shareFile', () => ({ shareFile: jest.fn() }));
jest.mock('@/store/api', () => ({ reportUnexpectedError: jest.fn() }));

beforeEach(() => jest.useFakeTimers());

async function shareTypeResult() {
  const { pack } = STARTER_CONTENT;
  const result = buildResult(pack, simulateAttempt(pack, { startMs: 0 }));
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ShareSheet result={result} onClose={jest.fn()} />
    </QueryClientProvider>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
}

test('the captured card is shared as a PNG whose name says nothing of the result', async () => {
  await shareTypeResult();
  const expectedFile = {
    name: 'tarn-painting.png',
    mimeType: 'image/png',
    content: 'cG5n',
    encoding: 'base64',
  };
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expectedFile));
});

test('a failure to share is shown in the sheet', async () => {
  jest.mocked(shareFile).mockRejectedValueOnce(new Error('the cache is full'));
  await shareTypeResult();
  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be shared/);
});
