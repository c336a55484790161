import { Stack } from 'expo-router';

import { QueryProvider } from '@/providers/QueryProvider';
import { CodeRequestProvider } from '@/ui/account/CodeRequestProvider';
import { useStackOptions } from '@/ui/navigation/useStackOptions';

export function SignInLayout() {
  return (
    <QueryProvider>
      <CodeRequestProvider>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Screen name="index" options={{ headerShown: false }} />
        </Stack>
      </CodeRequestProvider>
    </QueryProvider>
  );
}
