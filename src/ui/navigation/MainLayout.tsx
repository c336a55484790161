import { Stack } from 'expo-router';

import { ReminderScheduler } from '@/ui/listening/ReminderScheduler';
import { useStackOptions } from '@/ui/navigation/useStackOptions';

export function MainLayout() {
  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
      <ReminderScheduler />
    </>
  );
}
