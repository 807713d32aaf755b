import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import PlanScreen from '@/app/(tabs)/plan';
import GoalScreen from '@/app/goal/[goalId]';
import { useDialogStore } from '@/store/useDialogStore';
import { useRecordStore } from '@/store/useRecordStore';
import { buildGoal } from '@/test/support/goals';

jest.mock('expo-notifications', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@react-native-community/datetimepicker', () => () => null);

function renderPlan(goalCount: number) {
  const goals = Array.from({ length: goalCount }, (_, index) =>
    buildGoal({ id: `goal-${index}`, reminderDays: [1] }),
  );
  useRecordStore.setState({ goals: Object.fromEntries(goals.map((goal) => [goal.id, goal])) });
  renderRouter({ _layout: () => <Stack />, index: PlanScreen, 'goal/[goalId]': GoalScreen });
}

test.each([10, 200])('Plan’s first render of %i goals has six cards', (goalCount) => {
  renderPlan(goalCount);
  expect(screen.getAllByRole('checkbox')).toHaveLength(6);
});

test('going back from an edited goal asks first', async () => {
  renderPlan(1);
  fireEvent.press(screen.getByRole('button', { name: /^Walk/ }));
  const titleField = await screen.findByLabelText('Title');
  await act(async () => fireEvent.changeText(titleField, 'Run'));
  act(() => router.back());
  expect(useDialogStore.getState().confirmation?.title).toBe('Leave without saving?');
  expect(screen).toHavePathname('/goal/goal-0');
});
