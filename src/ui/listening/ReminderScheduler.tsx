import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { type PlannedReminder, planReminders } from '@/core/reminderSchedule';
import { useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';
import { i18n } from '@/i18n';
import { useServices } from '@/providers/ServicesProvider';
import type { Reminder } from '@/services/device/reminders';
import { useReminderPreference } from '@/ui/listening/useReminderPreference';
import { showToast } from '@/ui/toast';

function composeReminder({ date, streakDays }: PlannedReminder): Reminder {
  const kind = streakDays > 0 ? 'streak' : 'generic';
  return {
    date,
    title: i18n.t(`listening.reminder.${kind}Title`, { dayCount: streakDays }),
    body: i18n.t(`listening.reminder.${kind}Body`),
  };
}

/** Schedules notifications from the preference and the spins, and opens Listening on a tap. */
export function ReminderScheduler(): null {
  const { reminders } = useServices();
  const [{ isEnabled, time }] = useReminderPreference();
  const spins = useSpins();
  const today = useToday();

  useEffect(() => reminders.subscribeToTaps(() => router.navigate('/listening')), [reminders]);

  useEffect(() => {
    // A failure leaves at most the reminders that were already scheduled.
    if (!isEnabled) reminders.replaceAll([]).catch(() => undefined);
  }, [isEnabled, reminders]);

  useEffect(() => {
    if (!isEnabled) return;
    const scheduleReminders = () => {
      reminders
        .replaceAll(planReminders(spins, time, new Date()).map(composeReminder))
        .catch(() => showToast({ message: i18n.t('listening.reminder.failed') }));
    };
    scheduleReminders();
    // Notifications are scheduled at absolute times, and the time zone may have changed.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduleReminders();
    });
    return () => subscription.remove();
  }, [isEnabled, reminders, spins, time, today]);

  return null;
}
