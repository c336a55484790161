import { useIsMutating, useMutation } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { useServices } from '@/providers/ServicesProvider';
import { showErrorToast } from '@/ui/toast';

interface PaymentOptions {
  /** The route that shows the result. Android also delivers it to the router as a deep link. */
  returnPath: string;
  startCheckout: (returnUrl: string) => Promise<Schemas['Checkout']>;
  /** Reloads the result from the server. The way in which the browser closed proves nothing. */
  refresh: () => Promise<unknown>;
}

/** Opens the provider's page. `isPending` also covers a payment that another screen started. */
export function usePayment({ returnPath, startCheckout, refresh }: PaymentOptions) {
  const { browser } = useServices();
  const mutationKey = ['payments', returnPath];
  const { mutate } = useMutation({
    mutationKey,
    async mutationFn() {
      const returnUrl = browser.createReturnUrl(returnPath);
      const checkout = await startCheckout(returnUrl);
      await browser.openAuthSession(checkout.checkout_url, returnUrl, {
        preferEphemeralSession: true,
      });
    },
    onError: showErrorToast,
    onSettled: () => refresh().catch(showErrorToast),
  });
  return { mutate, isPending: useIsMutating({ mutationKey }) > 0 };
}
