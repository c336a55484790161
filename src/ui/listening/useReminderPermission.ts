import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';

const PERMISSION_KEY = ['reminders', 'permission'];

/** The notification permission, read again whenever the app returns to the foreground. */
export function useReminderPermission() {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { data: hasPermission = true } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => reminders.hasPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await reminders.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, isGranted);
    return isGranted;
  }

  return { hasPermission, requestPermission };
}
