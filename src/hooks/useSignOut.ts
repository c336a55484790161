import { Image } from 'expo-image';

import { useServices } from '@/providers/ServicesProvider';
import { useSession } from '@/providers/SessionProvider';
import { useUserData } from '@/providers/UserProvider';

/** Returns the function that ends the session and removes the user's data, unsent edits included. */
export function useSignOut(): () => Promise<void> {
  const { reminders } = useServices();
  const session = useSession();
  const { collection } = useUserData();

  return async () => {
    await collection.close();
    await session.signOut();
    await Promise.all([reminders.replaceAll([]), Image.clearDiskCache()]);
  };
}
