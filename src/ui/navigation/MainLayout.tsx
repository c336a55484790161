import { Stack } from 'expo-router';

import { useStackOptions } from '@/ui/navigation/useStackOptions';

export function MainLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
