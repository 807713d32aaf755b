import { advanceTimers, launchApp, mockHttpRequest, pressControl } from '@/test/native/support/launchApp';

import { AccessibilityInfo, Platform } from 'react-native';

import { bigFiveResult, goal, storeAccount } from '@/test/native/support/storedAccount';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const announceWithOptions = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

/** Android reads a live region by itself, so an announcement there would be a duplicate. */
function expectIosAnnouncements(expectedTexts: string[]) {
  const texts = [...announce.mock.calls, ...announceWithOptions.mock.calls].map(([text]) => text);
  expect(texts).toEqual(Platform.OS === 'ios' ? expectedTexts : []);
}

/** Leaves every request pending. Returns a function that fails them. */
function holdRequests() {
  let rejectRequests: (error: Error) => void;
  mockHttpRequest.mockReturnValue(new Promise((_resolve, reject) => (rejectRequests = reject)));
  return () => rejectRequests(new Error('Network Error'));
}

beforeEach(async () => {
  announce.mockClear();
  announceWithOptions.mockClear();
  await storeAccount();
});

test('a new weekly target is announced', async () => {
  await launchApp(`/goal/${goal.id}`);
  await pressControl('button', 'More days a week');
  expectIosAnnouncements(['4 days a week']);
});

test('another month of check-ins is announced', async () => {
  await launchApp(`/goal/${goal.id}`);
  await pressControl('button', 'Previous month');
  expectIosAnnouncements(['December 2024, No check-ins']);
});

test('a pending note is announced', async () => {
  await launchApp('/guide?area=personality');
  holdRequests();
  await pressControl('button', 'Regenerate');
  expectIosAnnouncements(['Writing your note…']);
});

test('a failed painting is announced once, although two stacked screens show it', async () => {
  const failRequests = holdRequests();
  await launchApp(`/result/${bigFiveResult.id}`);
  await pressControl('button', /^View full screen/);
  failRequests();
  await advanceTimers();
  expectIosAnnouncements([expect.stringMatching(/generate now, try again/)]);
});
