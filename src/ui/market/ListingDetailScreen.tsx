import { router, Stack } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toMinorUnits } from '@/core/money';
import { useOwnedRecords } from '@/hooks/useCollection';
import { joinDetails } from '@/i18n/format';
import { toValuation } from '@/services/sync/pullChanges';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { RecordRow } from '@/ui/components/RecordRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { BuyerActions } from '@/ui/market/BuyerActions';
import { GradeRow } from '@/ui/market/GradeRow';
import { ListingCarousel } from '@/ui/market/ListingCarousel';
import { ListingGallery } from '@/ui/market/ListingGallery';
import { ListingGuard } from '@/ui/market/ListingGuard';
import { ListingHeading } from '@/ui/market/ListingHeading';
import { omitPhotos } from '@/ui/market/omitPhotos';
import { PayoutSummary } from '@/ui/market/PayoutSummary';
import { type Listing, useListing } from '@/ui/market/queries';
import { ReportAction } from '@/ui/market/ReportAction';
import { ReservationLink } from '@/ui/market/ReservationLink';
import { SellButton } from '@/ui/market/SellButton';
import { SellerActions } from '@/ui/market/SellerActions';
import { SellerSection } from '@/ui/market/SellerSection';
import { ValueComparison } from '@/ui/market/ValueComparison';
import { SPACING } from '@/ui/tokens';

export function ListingDetailScreen({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('market.detail.title') }} />
      <ListingGuard listingId={listingId}>
        {(listing) => <ListingDetail listing={listing} />}
      </ListingGuard>
    </>
  );
}

function ListingDetail({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useListing(listing.id).refetch);
  const { state, is_own: isOwn, seller } = listing;
  const price = listing.price === null ? null : toMinorUnits(listing.price);
  const ownedRecord = useOwnedRecords().find(({ id }) => id === listing.record_id);

  function renderFooter() {
    if (state === 'active') {
      return isOwn ? <SellerActions listing={listing} /> : <BuyerActions listing={listing} />;
    }
    if (listing.order_id || listing.trade_id) return <ReservationLink listing={listing} />;
    return state === 'withdrawn' && ownedRecord && <SellButton record={ownedRecord} />;
  }

  return (
    <ScrollScreen refreshControl={refreshControl} footer={renderFooter()}>
      {!isOwn && <ReportAction listingId={listing.id} />}
      <OfflineBanner />
      {state !== 'active' && (
        <Banner
          icon={Info}
          title={`${t(`market.states.${state}`)}.`}
          message={t(`market.detail.${state}`)}
        />
      )}
      <ListingGallery listing={listing} />
      <ListingHeading listing={listing} />
      {!isOwn && <OwnershipNotice releaseId={listing.release_id} />}
      <ValueComparison
        price={price}
        grade={listing.media_grade}
        valuation={listing.valuation ? toValuation(listing.valuation) : undefined}
        hasChart
      />
      <Section title={t('market.detail.condition')}>
        <ListCard>
          <GradeRow kind="media" grade={listing.media_grade} />
          <GradeRow kind="sleeve" grade={listing.sleeve_grade} />
          {!!listing.condition_notes && (
            <AppText selectable style={styles.notes}>
              {listing.condition_notes}
            </AppText>
          )}
        </ListCard>
      </Section>
      {!isOwn && <SellerSection listing={listing} />}
      {isOwn && state === 'active' && price !== null && (
        <Section title={t('market.detail.ifSold')}>
          <PayoutSummary price={price} shippingPrice={toMinorUnits(listing.shipping_price)} />
        </Section>
      )}
      <PressingLink listing={listing} />
      {!isOwn && (
        <ListingCarousel
          title={t('market.carousel.more', { handle: seller.handle })}
          sellerHandle={seller.handle}
          excludedListingId={listing.id}
        />
      )}
    </ScrollScreen>
  );
}

function OwnershipNotice({ releaseId }: { releaseId: number | null }) {
  const { t } = useTranslation();
  const records = useOwnedRecords();
  if (releaseId === null || !records.some((record) => record.release_id === releaseId)) return null;
  return <Banner icon={Disc3} message={t('market.detail.alreadyOwned')} />;
}

function PressingLink({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { release_id: releaseId } = listing;
  return (
    <Section title={t('record.sections.pressing')}>
      <ListCard>
        <RecordRow
          record={omitPhotos(listing)}
          detail={joinDetails([listing.format, ...listing.genres])}
          trailing={releaseId !== null && <Icon icon={ChevronRight} color="textMuted" />}
          onPress={releaseId === null ? undefined : () => router.push(`/release/${releaseId}`)}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ notes: { paddingVertical: SPACING.md } });
