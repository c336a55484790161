import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { Reminders, TimePickerProps } from '@/services/device/reminders';
import { isPermissionGranted } from '@dev/browser/permissions';

function FakeTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      style={{ padding: 8, border: 0, borderRadius: 8, fontSize: 16, colorScheme: 'light dark' }}
      value={format(value, 'HH:mm')}
      onChange={({ target }) => target.value && onChange(parse(target.value, 'HH:mm', value))}
    />
  );
}

/** Keeps the scheduled reminders in localStorage, under `reminders`. */
export const fakeReminders: Reminders = {
  hasPermission: async () => isPermissionGranted('notifications'),
  requestPermission: async () => isPermissionGranted('notifications'),
  replaceAll: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  subscribeToTaps: () => () => undefined,
  TimePicker: FakeTimePicker,
};
