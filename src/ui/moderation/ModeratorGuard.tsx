import type { PropsWithChildren } from 'react';

import { useAccount } from '@/providers/UserProvider';
import { NotFoundScreen } from '@/ui/navigation/MessageScreens';

/** Keeps a deep link from showing a moderator's form to anyone else. */
export function ModeratorGuard({ children }: PropsWithChildren) {
  return useAccount().role === 'moderator' ? children : <NotFoundScreen />;
}
