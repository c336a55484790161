import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListingForm } from '@/ui/market/ListingForm';
import { ListingGuard } from '@/ui/market/ListingGuard';
import { useUpdateListing } from '@/ui/market/queries';
import { goBack } from '@/ui/navigation/goBack';
import { showToast } from '@/ui/toast';

export function EditListingScreen({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const updateListing = useUpdateListing(listingId);
  return (
    <>
      <Stack.Screen options={{ title: t('market.detail.edit') }} />
      <ListingGuard listingId={listingId}>
        {(listing) => (
          <ListingForm
            record={listing}
            initialValues={{
              photos: listing.photos,
              media_grade: listing.media_grade,
              sleeve_grade: listing.sleeve_grade,
              areGradesConfirmed: true,
              condition_notes: listing.condition_notes,
              kind: listing.kind,
              price: listing.price ?? '',
              shipping_price: listing.shipping_price,
              country: listing.country,
            }}
            submitLabel={t('common.save')}
            onSubmit={updateListing.mutateAsync}
            onSaved={() => {
              showToast({ message: t('market.form.saved') });
              goBack();
            }}
          />
        )}
      </ListingGuard>
    </>
  );
}
