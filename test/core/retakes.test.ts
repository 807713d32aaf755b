import dayjs from 'dayjs';

import { findRetakePrompt } from '@/core/retakes';
import type { Goal, Result } from '@/core/schemas/records';
import { buildGoal } from '@/test/support/goals';

const GOAL = buildGoal({ sourceResultId: 'day-0' });

function getTime(dayIndex: number) {
  return dayjs(GOAL.createdAt).add(dayIndex, 'day');
}

/** Days count from the goal's creation. `resultDays` is newest first. */
function findPromptOnDay(dayIndex: number, resultDays: number[], overrides: Partial<Goal> = {}) {
  const results = resultDays.map(
    (resultDay) =>
      ({ id: `day-${resultDay}`, testId: 'anxiety', createdAt: getTime(resultDay).toISOString() }) as Result,
  );
  return findRetakePrompt([{ ...GOAL, ...overrides }], results, getTime(dayIndex).valueOf());
}

test('there is no invitation before four weeks', () => {
  expect(findPromptOnDay(27, [0])).toBeUndefined();
});

test('four weeks on a goal invites a retake', () => {
  expect(findPromptOnDay(28, [0])).toMatchObject({ kind: 'invitation', weekCount: 4 });
});

test('an early retake postpones the invitation until it is four weeks old', () => {
  expect([47, 48].map((dayIndex) => findPromptOnDay(dayIndex, [20, 0])?.kind)).toEqual([
    undefined,
    'invitation',
  ]);
});

test('the retake turns the invitation into its comparison', () => {
  expect(findPromptOnDay(30, [30, 0])).toMatchObject({ kind: 'comparison', result: { id: 'day-30' } });
});

test.each([33, 90])('on day %i, after a retake on day 30, there is no prompt', (dayIndex) => {
  expect(findPromptOnDay(dayIndex, [30, 0])).toBeUndefined();
});

test('linking an old goal to a first result offers no comparison', () => {
  expect(findPromptOnDay(30, [30], { sourceResultId: 'day-30' })).toBeUndefined();
});

test.each<Partial<Goal>>([{ status: 'paused' }, { status: 'archived' }, { sourceResultId: undefined }])(
  'a goal with %p invites nothing',
  (overrides) => {
    expect(findPromptOnDay(28, [0], overrides)).toBeUndefined();
  },
);
