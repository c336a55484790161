import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { usePreference } from '@/hooks/usePreference';
import { getDeviceCountry } from '@/i18n/countries';
import { useServices } from '@/providers/ServicesProvider';
import { ListingForm } from '@/ui/market/ListingForm';
import { type ListingTerms, useCreateListing } from '@/ui/market/queries';
import { RecordGuard } from '@/ui/record/RecordGuard';
import { showToast } from '@/ui/toast';

export function NewListingScreen({ recordId }: { recordId: string }) {
  return (
    <RecordGuard recordId={recordId}>{(record) => <NewListingForm record={record} />}</RecordGuard>
  );
}

function NewListingForm({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const [listingId] = useState(useServices().createId);
  const createListing = useCreateListing(listingId, record.id);
  const [lastCountry, setLastCountry] = usePreference('listingCountry', getDeviceCountry());
  const [lastShippingPrice, setLastShippingPrice] = usePreference('listingShippingPrice', '');

  async function publishListing(terms: ListingTerms): Promise<void> {
    await createListing.mutateAsync(terms);
    setLastCountry(terms.country);
    if (terms.kind !== 'trade') setLastShippingPrice(terms.shipping_price);
  }

  return (
    <>
      <Stack.Screen options={{ title: t('market.form.newTitle') }} />
      <ListingForm
        record={record}
        initialValues={{
          photos: record.photos,
          media_grade: record.media_grade,
          sleeve_grade: record.sleeve_grade,
          areGradesConfirmed: false,
          condition_notes: '',
          kind: 'sale',
          price: '',
          shipping_price: lastShippingPrice,
          country: lastCountry,
        }}
        submitLabel={t('market.form.publish')}
        onSubmit={publishListing}
        onSaved={() => {
          showToast({ message: t('market.form.published') });
          router.replace(`/listing/${listingId}`);
        }}
      />
    </>
  );
}
