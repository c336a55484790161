import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { SerialQueue } from '@/core/SerialQueue';
import { i18n } from '@/i18n';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface TimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
  accessibilityLabel: string;
  /** Renders the control that opens the picker where it is a dialog. */
  renderButton: (openDialog: () => void) => ReactNode;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled local notification and schedules `reminders`. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Reports each tap on a reminder once, including the tap that launched the app. */
  subscribeToTaps(onTap: () => void): () => void;
  TimePicker: ComponentType<TimePickerProps>;
}

const CHANNEL_ID = 'listening-reminder';

/** Inline on iOS. Android's picker is a dialog, which would open as soon as it is rendered. */
function TimePicker({ value, onChange, accessibilityLabel, renderButton }: TimePickerProps) {
  const onValueChange = (_: unknown, date: Date) => onChange(date);
  if (Platform.OS === 'android') {
    const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
    return renderButton(() =>
      DateTimePickerAndroid.open({ mode: 'time', value, is24Hour, onValueChange }),
    );
  }
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onValueChange={onValueChange}
    />
  );
}

/** Android 13 shows the permission prompt only once the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('listening.reminder.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceNotifications(newReminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (newReminders.length > 0) await createChannel();
  for (const { date, title, body } of newReminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Two replacements that overlap would both leave notifications scheduled. */
const replacementQueue = new SerialQueue();

export const reminders: Reminders = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  replaceAll: (newReminders) => replacementQueue.run(() => replaceNotifications(newReminders)),
  subscribeToTaps(onTap) {
    const reportTap = () => {
      Notifications.clearLastNotificationResponse();
      onTap();
    };
    if (Notifications.getLastNotificationResponse()) reportTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
  TimePicker,
};
