import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { Reminders, TimePickerProps } from '@/services/device/reminders';
import { isPermissionGranted } from '@dev/browser/permissions';

function FakeTimePicker({ value, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      value={format(value, 'HH:mm')}
      onChange={({ target }) => target.value && onChange(parse(target.value, 'HH:mm', value))}
    />
  );
}

/** Keeps the scheduled reminders in localStorage, under `reminders`. */
export const fakeReminders: Reminders = {
  requestPermission: async () => isPermissionGranted('notifications'),
  replaceAll: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  TimePicker: FakeTimePicker,
};
