import DateTimePicker from '@react-native-community/datetimepicker';
import * as Notifications from 'expo-notifications';
import type { ComponentType } from 'react';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface TimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
}

export interface Reminders {
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled local notification and schedules `reminders`. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
}

function TimePicker({ value, onChange }: TimePickerProps) {
  return <DateTimePicker mode="time" value={value} onValueChange={(_, date) => onChange(date)} />;
}

export const reminders: Reminders = {
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
  async replaceAll(newReminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { date, title, body } of newReminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date },
      });
    }
  },
  TimePicker,
};
