import { useIsMutating, useMutation } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { useServices } from '@/providers/ServicesProvider';
import { showErrorToast } from '@/ui/toast';

interface PaymentOptions {
  kind: 'order' | 'trade';
  startCheckout: (dealId: string, returnUrl: string) => Promise<Schemas['Checkout']>;
  /** Reloads the result from the server. The way in which the browser closed proves nothing. */
  refresh: (dealId: string) => Promise<unknown>;
}

const MUTATION_KEY = ['payments'];

/** Returns the function that opens the provider's page for the id of an order or a trade. */
export function usePayment({ kind, startCheckout, refresh }: PaymentOptions) {
  const { browser } = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(dealId: string) {
      // Android also delivers this URL to the router as a deep link.
      const returnUrl = browser.createReturnUrl(`${kind}/${dealId}`);
      const checkout = await startCheckout(dealId, returnUrl);
      await browser.openAuthSession(checkout.checkout_url, returnUrl, {
        preferEphemeralSession: true,
      });
    },
    onError: showErrorToast,
    onSettled: (_data, _error, dealId) => refresh(dealId).catch(showErrorToast),
  }).mutate;
}

/** Also covers a payment that another screen started. */
export function useIsPaying(dealId: string): boolean {
  const count = useIsMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) => state.variables === dealId,
  });
  return count > 0;
}
