import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';

import { useSessionState } from '@/providers/SessionProvider';
import { UserProvider } from '@/providers/UserProvider';
import { ToastHost } from '@/ui/components/ToastHost';

/** Everything behind sign-in: Setup until it is completed, then the app. */
export function UserLayout() {
  const { account } = useSessionState();
  if (!account) return null;
  return (
    <UserProvider key={account.id} account={account}>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={account.setup_completed}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!account.setup_completed}>
            <Stack.Screen name="setup" />
          </Stack.Protected>
        </Stack>
      </BottomSheetModalProvider>
      <ToastHost />
    </UserProvider>
  );
}
