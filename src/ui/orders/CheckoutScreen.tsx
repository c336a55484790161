import { router, Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toDecimalAmount, toMinorUnits } from '@/core/money';
import type { Schemas } from '@/core/types';
import { useServices } from '@/providers/ServicesProvider';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner, ErrorBanner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { AddressFields } from '@/ui/deals/AddressFields';
import { DealSkeleton } from '@/ui/deals/DealSkeleton';
import { formatAmount } from '@/ui/deals/dealText';
import { useAddressForm } from '@/ui/deals/useAddressForm';
import { useListing } from '@/ui/market/queries';
import { goBack } from '@/ui/navigation/goBack';
import { AmountsCard } from '@/ui/orders/AmountsCard';
import { OrderItem } from '@/ui/orders/OrderItem';
import { useCreateOrder, useIsPaymentAvailable, useOrderPayment } from '@/ui/orders/queries';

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

function CheckoutForm({ listing, price }: { listing: Schemas['Listing']; price: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [orderId] = useState(useServices().createId);
  const creation = useCreateOrder();
  const payment = useOrderPayment(orderId);
  const { form, allowClose } = useAddressForm();
  // A reload replaces the revision that is sent, so the server cannot refuse that change.
  const [initialRevision] = useState(listing.revision);
  const { shipping_price: shipping, currency } = listing;
  const total = toDecimalAmount(toMinorUnits(price) + toMinorUnits(shipping));

  const submitOrder = form.handleSubmit((address) => {
    const order = {
      id: orderId,
      listing_id: listing.id,
      expected_total: total,
      expected_revision: listing.revision,
      ship_to: address,
    };
    creation.mutate(order, {
      onSuccess() {
        payment.mutate();
        allowClose();
        router.replace(`/order/${orderId}`);
      },
    });
  });

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={creation.error} />
          {!creation.error && listing.revision !== initialRevision && (
            <Banner icon={CircleAlert} message={t('orders.errors.order_terms_changed')} isError />
          )}
          <Button
            label={t('orders.checkout.submit', { amount: formatAmount(total, currency) })}
            isBusy={creation.isPending}
            isDisabled={!isOnline}
            onPress={submitOrder}
          />
        </>
      }
    >
      <OfflineBanner />
      <Card>
        <OrderItem
          item={listing}
          detail={t('orders.fromSeller', { handle: listing.seller.handle })}
        />
      </Card>
      <AmountsCard amounts={{ item_price: price, shipping, total, currency }} />
      <Banner icon={ShieldCheck} message={t('orders.checkout.assurance')} />
      <Section title={t('orders.address.title')}>
        <AppText variant="detail" color="textMuted">
          {t('orders.checkout.addressPrivacy')}
        </AppText>
        <AddressFields form={form} />
      </Section>
    </ScrollScreen>
  );
}
