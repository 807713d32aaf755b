import { advanceTimers, launchApp, mockHttpRequest, pressControl } from '@/test/native/support/launchApp';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getResultId } from '@/core/ids';
import { useRecordStore } from '@/store/useRecordStore';
import { storeAccount, unsentAttempt } from '@/test/native/support/storedAccount';
import { getPack } from '@/test/support/packs';

const highestLabel = getPack('anxiety').test.answerOptions[3].label;
const resultId = getResultId(unsentAttempt.id);

beforeEach(async () => {
  await storeAccount();
  await launchApp('/');
  act(() => router.navigate('/test/anxiety/run'));
  await advanceTimers();
  for (let itemOrder = 4; itemOrder < 7; itemOrder++) await pressControl('radio', highestLabel);
  mockHttpRequest.mockClear();
  await advanceTimers();
});

describe('on the last item', () => {
  test('the Result is rendered but hidden', () => {
    expect(screen.getByText('Open Shorts', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('no result is stored', () => {
    expect(useRecordStore.getState().results).not.toHaveProperty([resultId]);
  });

  test('no painting is requested', () => {
    expect(mockHttpRequest).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/ai/visual' }));
  });
});

describe('after the last answer', () => {
  beforeEach(() => pressControl('radio', highestLabel));

  test('the Result counts that answer, not the provisional one', () => {
    const firstThreeSum = Object.values(unsentAttempt.answers).reduce((sum, [value]) => sum + value, 0);
    expect(screen.getByText(new RegExp(`^Your score\\D+${firstThreeSum + 4 * 3}\\b`))).toBeVisible();
  });

  test('the painting is requested for the stored band', () => {
    const [{ band }] = useRecordStore.getState().results[resultId].scores;
    const expectedRequest = { url: '/ai/visual', data: { area: 'mental', bandLabels: [band] } };
    expect(mockHttpRequest).toHaveBeenCalledWith(expect.objectContaining(expectedRequest));
  });
});

test('after leaving on the last item, another test opens its own Result', async () => {
  await pressControl('button', 'Save & exit');
  act(() => router.navigate('/test/type/run'));
  await advanceTimers();
  const { test: typeTest } = getPack('type');
  const { label } = typeTest.answerOptions[0];
  for (let itemOrder = 1; itemOrder < typeTest.itemCount; itemOrder++) await pressControl('radio', label);
  // Before this test's own preload, which would replace a leftover one.
  fireEvent.press(screen.getByRole('radio', { name: label }), { timeStamp: Date.now() });
  await advanceTimers(0);
  expect(await screen.findByText('ESTJ')).toBeVisible();
});
