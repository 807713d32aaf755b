import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { openSettings } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { TimePicker } from '@/components/plan/editor/TimePicker';
import { ReminderBanner } from '@/components/plan/ReminderBanner';
import { formatTime } from '@/components/plan/reminderText';
import { useReminderStore } from '@/store/reminders';
import { buildGoal } from '@/test/support/goals';

jest.mock('expo-notifications', () => ({}));
jest.mock('expo-router', () => ({}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function setHourCycle(uses24hourClock: boolean) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ uses24hourClock, calendar: null, firstWeekday: null, timeZone: null }]);
}

/** Returns the props that the platform's picker received. */
function openTimePicker(time: string, onChange = jest.fn()) {
  render(<TimePicker label="Reminder time" time={time} onChange={onChange} />);
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

beforeEach(() => setHourCycle(true));

test.each([
  [true, '20:05'],
  [false, '8:05\u00A0pm'],
])('with uses24hourClock %p, a time reads "%s"', (uses24hourClock, expected) => {
  setHourCycle(uses24hourClock);
  expect(formatTime('2025-01-06T20:05')).toBe(expected);
});

test('the time picker opens at the goal’s time', () => {
  expect(dayjs(openTimePicker('20:05').value).format('HH:mm')).toBe('20:05');
});

test('the time picker reports its choice as HH:mm', () => {
  const onChange = jest.fn();
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  openTimePicker('20:05', onChange).onValueChange?.(event, new Date(2025, 0, 15, 0, 30));
  expect(onChange).toHaveBeenCalledWith('00:30');
});

test('the banner for a denied permission opens the system settings', () => {
  useReminderStore.setState({ permission: 'denied' });
  render(<ReminderBanner goals={[buildGoal({ reminderDays: [1] })]} />);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
});
