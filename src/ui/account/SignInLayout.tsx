import { Stack } from 'expo-router';

import { useStackOptions } from '@/ui/navigation/useStackOptions';

export function SignInLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" options={{ headerShown: false }} />
    </Stack>
  );
}
