import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState, Platform } from 'react-native';

import { createGoalTombstone } from '@/core/goals';
import type { Goal } from '@/core/schemas/records';
import { WEEKDAYS } from '@/core/weeks';
import { provideServices, type AppServices } from '@/lib/services';
import { requestReminderPermission, startReminders, useReminderStore } from '@/store/reminders';
import { usePreferenceStore } from '@/store/usePreferenceStore';
import { useRecordStore } from '@/store/useRecordStore';
import { useSnackbarStore } from '@/store/useSnackbarStore';
import { notificationCentre } from '@/test/native/mockNotifications';
import { buildGoal } from '@/test/support/goals';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/test/native/mockNotifications').mockNotifications,
);
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), dismissTo: jest.fn(), canDismiss: () => true },
}));

const GOAL = buildGoal({ reminderDays: [1], reminderTime: '08:30' });

let stopReminders = () => {};

function flushTasks() {
  return jest.advanceTimersByTimeAsync(1000);
}

function storeGoals(goals: Goal[]) {
  useRecordStore.setState({ goals: Object.fromEntries(goals.map((goal) => [goal.id, goal])) });
  return flushTasks();
}

async function launchApp(goals: Goal[]) {
  stopReminders();
  await storeGoals(goals);
  stopReminders = startReminders();
  await flushTasks();
}

function enterForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  return flushTasks();
}

function setTimeZone(timeZone: string) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, firstWeekday: null, uses24hourClock: null }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setTimeZone('Europe/London');
  notificationCentre.reset();
  provideServices({ crashReporter: { recordError: jest.fn() } } as unknown as AppServices);
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
});
afterEach(() => stopReminders());

describe('triggers', () => {
  test.each([
    ['Monday', 1, 2],
    ['Tuesday', 2, 3],
    ['Wednesday', 3, 4],
    ['Thursday', 4, 5],
    ['Friday', 5, 6],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ])('%s, ISO weekday %i, is scheduled as weekday %i', async (_, isoWeekday, weekday) => {
    await launchApp([{ ...GOAL, reminderDays: [isoWeekday] }]);
    expect(notificationCentre.pending).toMatchObject([
      { trigger: { type: 'weekly', weekday, hour: 8, minute: 30 } },
    ]);
  });

  test('all seven days use one daily trigger', async () => {
    await launchApp([{ ...GOAL, reminderDays: WEEKDAYS }]);
    expect(notificationCentre.pending).toMatchObject([{ trigger: { type: 'daily', hour: 8, minute: 30 } }]);
  });
});

describe('the pending set', () => {
  test('is scheduled once over ten launches and five saves', async () => {
    for (let index = 0; index < 10; index++) await launchApp([GOAL]);
    for (let stamp = 2; stamp <= 6; stamp++) await storeGoals([{ ...GOAL, stamp }]);
    expect(notificationCentre.pending).toHaveLength(1);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('follows the last of several overlapping edits', async () => {
    await launchApp([GOAL]);
    await Promise.all(
      ['10:00', '11:00', '12:00'].map((reminderTime) => storeGoals([{ ...GOAL, reminderTime }])),
    );
    expect(notificationCentre.pending).toMatchObject([{ trigger: { hour: 12 } }]);
  });

  test.each<[string, Goal]>([
    ['paused', { ...GOAL, status: 'paused' }],
    ['done', { ...GOAL, status: 'done' }],
    ['archived', { ...GOAL, status: 'archived' }],
    ['deleted here', createGoalTombstone(GOAL, 2)],
    ['deleted by a client that keeps its fields', { ...GOAL, deleted: true }],
  ])('is empty once the goal is %s', async (_, changedGoal) => {
    await launchApp([GOAL]);
    await storeGoals([changedGoal]);
    expect(notificationCentre.pending).toEqual([]);
  });

  test('is scheduled again after a change of time zone', async () => {
    await launchApp([GOAL]);
    setTimeZone('Asia/Tokyo');
    await enterForeground();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    expect(notificationCentre.pending).toMatchObject([{ trigger: { hour: 8, minute: 30 } }]);
  });

  test('is filled on return from the system settings with permission', async () => {
    notificationCentre.permission = { granted: false, canAskAgain: false };
    await launchApp([GOAL]);
    expect(notificationCentre.pending).toEqual([]);
    notificationCentre.permission.granted = true;
    await enterForeground();
    expect(notificationCentre.pending).toHaveLength(1);
  });

  test('reports a scheduling failure to the person', async () => {
    jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error('refused'));
    await launchApp([GOAL]);
    expect(useSnackbarStore.getState().message?.text).toMatch(/reminders couldn’t be set/);
  });
});

describe('the lock screen', () => {
  test('shows no goal title by default', async () => {
    await launchApp([GOAL]);
    expect(JSON.stringify(notificationCentre.pending[0].content)).not.toContain(GOAL.title);
  });

  test('shows the title once the preference is on', async () => {
    await launchApp([GOAL]);
    usePreferenceStore.setState({ areReminderTitlesShown: true });
    await flushTasks();
    expect(notificationCentre.pending).toMatchObject([{ content: { body: GOAL.title } }]);
  });
});

describe('permission', () => {
  beforeEach(async () => {
    notificationCentre.permission = { granted: false, canAskAgain: true };
    await launchApp([GOAL]);
  });

  test('is not requested at launch', () => {
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('schedules the reminders once it is granted', async () => {
    await requestReminderPermission();
    expect(useReminderStore.getState().permission).toBe('granted');
    expect(notificationCentre.pending).toHaveLength(1);
  });

  test('is requested after a channel exists, on Android only', async () => {
    await requestReminderPermission();
    const [requestOrder] = jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder;
    const channelOrders = jest.mocked(Notifications.setNotificationChannelAsync).mock.invocationCallOrder;
    expect(channelOrders.some((order) => order < requestOrder)).toBe(Platform.OS === 'android');
  });
});

describe('a tap', () => {
  test('opens the goal', async () => {
    await launchApp([GOAL]);
    notificationCentre.tapNotification(notificationCentre.pending[0]);
    expect(router.navigate).toHaveBeenCalledWith('/goal/walk');
  });

  test('that launched the app opens the goal once', async () => {
    await launchApp([GOAL]);
    stopReminders();
    notificationCentre.tapNotification(notificationCentre.pending[0]);
    await launchApp([GOAL]);
    await launchApp([GOAL]);
    expect(jest.mocked(router.navigate).mock.calls).toEqual([['/goal/walk']]);
  });

  test('on a reminder for several goals opens Plan', async () => {
    await launchApp([GOAL, { ...GOAL, id: 'read' }]);
    notificationCentre.tapNotification(notificationCentre.pending[0]);
    expect(router.dismissTo).toHaveBeenCalledWith('/plan');
  });

  test('on a deleted goal’s reminder opens Plan', async () => {
    await launchApp([GOAL]);
    const [deliveredRequest] = notificationCentre.pending;
    await storeGoals([createGoalTombstone(GOAL, 2)]);
    notificationCentre.tapNotification(deliveredRequest);
    expect(router.dismissTo).toHaveBeenCalledWith('/plan');
  });
});
