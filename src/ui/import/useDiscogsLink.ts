import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import { useSession } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { playHaptic } from '@/ui/haptics';
import { LINK_RETURN_PATH, parseLinkReturn } from '@/ui/import/linkReturn';

/** Takes the user through Discogs' consent page, and calls `onLinked` if they authorize. */
export function useLinkDiscogs(onLinked?: () => void) {
  const session = useSession();
  const { browser } = useServices();
  return useMutation({
    async mutationFn(): Promise<'linked' | 'declined'> {
      const returnUrl = browser.createReturnUrl(LINK_RETURN_PATH);
      const consent = await unwrap(
        session.api.POST('/catalog/link/start', { body: { return_url: returnUrl } }),
      );
      const body = parseLinkReturn(await browser.openAuthSession(consent.authorize_url, returnUrl));
      if (!body) return 'declined';
      await unwrap(session.api.POST('/catalog/link', { body }));
      await session.reloadAccount();
      return 'linked';
    },
    onSuccess(outcome) {
      if (outcome === 'declined') return;
      playHaptic('success');
      onLinked?.();
    },
  });
}

export function useUnlinkDiscogs() {
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await unwrap(session.api.DELETE('/catalog/link'));
      await session.reloadAccount();
    },
  });
}
