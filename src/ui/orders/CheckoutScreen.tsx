import { Stack } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { DealSkeleton } from '@/ui/deals/DealSkeleton';
import { useListing } from '@/ui/market/queries';
import { goBack } from '@/ui/navigation/goBack';
import { CheckoutForm } from '@/ui/orders/CheckoutForm';
import { useIsPaymentAvailable } from '@/ui/orders/queries';

export function CheckoutScreen({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const query = useListing(listingId);
  const listing = query.data;
  const isAvailable = useIsPaymentAvailable();
  // Once shown, the form stays: the reservation may be the user's own, whose response was lost.
  const [wasActive, setWasActive] = useState(false);
  if (listing?.state === 'active' && !wasActive) setWasActive(true);

  return (
    <>
      <Stack.Screen options={{ title: t('orders.checkout.title') }} />
      {listing?.price && wasActive && isAvailable ? (
        <CheckoutForm listing={listing} price={listing.price} />
      ) : (
        <ScrollScreen>
          <QueryContent query={query} skeleton={<DealSkeleton />}>
            {() => (
              <EmptyState
                icon={Tag}
                title={t(`orders.checkout.${isAvailable ? 'notForSaleTitle' : 'unavailableTitle'}`)}
                message={t(
                  `orders.errors.${isAvailable ? 'listing_not_for_sale' : 'payments_unavailable'}`,
                )}
              >
                <Button label={t('common.back')} variant="secondary" onPress={goBack} />
              </EmptyState>
            )}
          </QueryContent>
        </ScrollScreen>
      )}
    </>
  );
}
