import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Account } from '@/core/types';
import { QueryProvider } from '@/providers/QueryProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useSession } from '@/providers/SessionProvider';
import { useRequiredContext } from '@/providers/useRequiredContext';
import { openUserData, type UserData } from '@/repositories/openUserData';

const AccountContext = createContext<Account | null>(null);
const UserDataContext = createContext<UserData | null>(null);

/** Opens the signed-in user's stored data and keeps it in sync. Give it the account id as key. */
export function UserProvider({ account, children }: PropsWithChildren<{ account: Account }>) {
  const userData = useOpenedUserData(account.id);
  useForegroundSync(userData);

  if (!userData) return null;
  return (
    <AccountContext value={account}>
      <UserDataContext value={userData}>
        <QueryProvider>{children}</QueryProvider>
      </UserDataContext>
    </AccountContext>
  );
}

function useOpenedUserData(userId: string): UserData | null {
  const services = useServices();
  const session = useSession();
  const [userData, setUserData] = useState<UserData | null>(null);
  const [openError, setOpenError] = useState<Error | null>(null);

  useEffect(() => {
    const opening = openUserData(services, session, userId);
    opening.then(setUserData, setOpenError);
    return () => {
      opening.then(({ collection }) => collection.close()).catch(() => undefined);
    };
  }, [services, session, userId]);

  if (openError) throw openError;
  return userData;
}

function useForegroundSync(userData: UserData | null): void {
  const { networkMonitor } = useServices();
  const session = useSession();

  useEffect(() => {
    if (!userData) return;
    const { scheduler } = userData;
    const startSync = () => {
      scheduler.start();
      // The cached account stays in use if this request fails.
      session.reloadAccount().catch(() => undefined);
    };
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startSync();
      if (appState === 'background') scheduler.stop();
    });
    const unsubscribe = networkMonitor.subscribe((isConnected) => {
      if (!isConnected) session.connection.store.setState({ isOnline: false });
      void scheduler.requestSync();
    });
    startSync();
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      scheduler.stop();
    };
  }, [networkMonitor, session, userData]);
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'UserProvider');
}

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserProvider');
}
