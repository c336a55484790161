import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Button, Platform } from 'react-native';

import { reminders } from '@/services/device/reminders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => ({ actionIdentifier: 'default' })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

test('overlapping replacements leave only the later reminders', async () => {
  let scheduledTitles: unknown[] = [];
  jest.mocked(Notifications.cancelAllScheduledNotificationsAsync).mockImplementation(async () => {
    scheduledTitles = [];
  });
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockImplementation(async ({ content }) => String(scheduledTitles.push(content.title)));

  await Promise.all(
    ['earlier', 'later'].map((title) =>
      reminders.replaceAll([{ date: new Date(), title, body: '' }]),
    ),
  );

  expect(scheduledTitles).toEqual(['later']);
});

test('the tap that launched the app is reported and cleared', () => {
  const onTap = jest.fn();

  reminders.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('asking for permission creates a channel on Android only', async () => {
  await reminders.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('the time picker opens a dialog on Android only', () => {
  render(
    <reminders.TimePicker
      value={new Date()}
      onChange={jest.fn()}
      accessibilityLabel="Time"
      renderButton={(open) => <Button title="20:00" accessibilityLabel="Time" onPress={open} />}
    />,
  );

  fireEvent.press(screen.getByLabelText('Time'));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
