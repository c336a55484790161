import type { TimeOfDay } from '@/core/reminderSchedule';
import { usePreference } from '@/hooks/usePreference';

interface ReminderPreference {
  isEnabled: boolean;
  time: TimeOfDay;
}

const DEFAULT_PREFERENCE: ReminderPreference = {
  isEnabled: false,
  time: { hours: 20, minutes: 0 },
};

export function useReminderPreference() {
  return usePreference('reminder', DEFAULT_PREFERENCE);
}
