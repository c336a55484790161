import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/providers/ServicesProvider';
import { useRequiredContext } from '@/providers/useRequiredContext';
import type { ApiClient } from '@/services/api/client';
import { Session, type SessionState } from '@/services/auth/Session';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    session.load().catch(setLoadError);
  }, [session]);

  if (loadError) throw loadError;
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function useApi(): ApiClient {
  return useSession().api;
}

export function useIsOnline(): boolean {
  return useStore(useSession().connection.store, (state) => state.isOnline);
}
