import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toDecimalAmount, toMinorUnits } from '@/core/money';
import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { SubmitButton } from '@/ui/components/SubmitButton';
import { AddressFields } from '@/ui/deals/AddressFields';
import { formatAmount } from '@/ui/deals/dealText';
import { useAddressForm } from '@/ui/deals/useAddressForm';
import { AmountsCard } from '@/ui/orders/AmountsCard';
import { OrderItem } from '@/ui/orders/OrderItem';
import { useCreateOrder, useOrderPayment } from '@/ui/orders/queries';

export function CheckoutForm({ listing, price }: { listing: Schemas['Listing']; price: string }) {
  const { t } = useTranslation();
  const creation = useCreateOrder();
  const startPayment = useOrderPayment();
  const { form, allowClose } = useAddressForm();
  // A reload replaces the revision that is sent, so the server cannot refuse that change.
  const [initialRevision] = useState(listing.revision);
  const { shipping_price: shipping, currency } = listing;
  const total = toDecimalAmount(toMinorUnits(price) + toMinorUnits(shipping));

  function openOrder(orderId: string): void {
    allowClose();
    router.replace(`/order/${orderId}`);
  }

  const submitOrder = form.handleSubmit((address) => {
    const order = {
      listing_id: listing.id,
      expected_total: total,
      expected_revision: listing.revision,
      ship_to: address,
    };
    creation.mutate(order, {
      onSuccess({ id }) {
        startPayment(id);
        openOrder(id);
      },
    });
  });

  function renderFooter() {
    const existingOrderId = listing.order_id;
    if (creation.error && existingOrderId) {
      return (
        <>
          <Banner icon={Info} message={t('orders.checkout.alreadyOrdered')} />
          <Button label={t('market.detail.viewOrder')} onPress={() => openOrder(existingOrderId)} />
        </>
      );
    }
    return (
      <>
        {!creation.error && listing.revision !== initialRevision && (
          <Banner icon={CircleAlert} message={t('orders.errors.order_terms_changed')} isError />
        )}
        <SubmitButton
          label={t('orders.checkout.submit', { amount: formatAmount(total, currency) })}
          mutation={creation}
          onPress={submitOrder}
        />
      </>
    );
  }

  return (
    <ScrollScreen footer={renderFooter()}>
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
