import { advanceTimers, launchApp, pressControl } from '@/test/native/support/launchApp';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { writeRecords } from '@/store/useRecordStore';
import { goal, storeAccount } from '@/test/native/support/storedAccount';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Advances no timer, so the next frame is still pending. */
async function pressTab(name: string) {
  await act(async () => fireEvent.press(screen.getByRole(TAB_ROLE, { name })));
}

function renameGoal(title: string) {
  return writeRecords((transaction) =>
    transaction.updateRecord('goals', goal.id, (_, stamp) => ({ ...goal, title, stamp })),
  );
}

describe('the tab bar', () => {
  beforeEach(async () => {
    await storeAccount();
    await launchApp('/');
    await advanceTimers(2000);
  });

  // React would entangle a pending transition with those of the next test.
  afterEach(() => advanceTimers());

  test('a pressed tab shows before the route changes', async () => {
    await pressTab('Plan');
    expect(screen.getByText('Your plan')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
    await advanceTimers();
    expect(screen).toHavePathname('/plan');
  });

  test('the first frame of a tab has the changes made while it was hidden', async () => {
    await act(() => renameGoal('Swim'));
    await pressTab('Plan');
    expect(screen.getByText('Swim')).toBeOnTheScreen();
  });

  test('the last of two presses within a frame wins', async () => {
    await pressTab('Plan');
    await pressTab('Read');
    await advanceTimers();
    expect(screen).toHavePathname('/read');
    expect(screen.getByRole(TAB_ROLE, { name: 'Read' })).toBeSelected();
  });

  test('going back from a pressed tab selects Home', async () => {
    await pressControl(TAB_ROLE, 'Plan');
    act(() => router.back());
    await advanceTimers();
    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  });
});
