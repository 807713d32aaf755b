import { advanceTimers, launchApp, mockHttpRequest } from '@/test/native/support/launchApp';

import { screen } from 'expo-router/testing-library';

import { LOADING_TIMEOUT_MS } from '@/components/library/usePackLoading';
import { clearCache } from '@/lib/content/contentCache';
import { storeAccount } from '@/test/native/support/storedAccount';

describe('Area Review, while a pack is downloading,', () => {
  beforeEach(async () => {
    await storeAccount();
    await clearCache();
    mockHttpRequest.mockReturnValue(new Promise(() => {}));
    await launchApp('/area/personality');
  });

  test('shows nothing that a late group of Shorts would move', () => {
    expect(screen.getByText('Completed Shorts')).toBeOnTheScreen();
    expect(screen.queryByText('Try next')).toBeNull();
  });

  test('shows the rest after the loading timeout', async () => {
    await advanceTimers(LOADING_TIMEOUT_MS);
    expect(screen.getByText('Try next')).toBeOnTheScreen();
  });
});
