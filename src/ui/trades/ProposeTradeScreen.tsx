import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/providers/UserProvider';
import { ListingGuard } from '@/ui/market/ListingGuard';
import type { Listing } from '@/ui/market/queries';
import { ClosedToOffers } from '@/ui/trades/ClosedToOffers';
import { useProposeTrade } from '@/ui/trades/queries';
import { TermsForm } from '@/ui/trades/TermsForm';

export function ProposeTradeScreen({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('trades.form.proposeTitle') }} />
      <ListingGuard listingId={listingId}>
        {(listing) => <ProposalForm initialListing={listing} />}
      </ListingGuard>
    </>
  );
}

function ProposalForm({ initialListing }: { initialListing: Listing }) {
  const { t } = useTranslation();
  const account = useAccount();
  const proposal = useProposeTrade();
  // A later reload of the listing must not discard what the user has entered.
  const [listing] = useState(initialListing);
  if (listing.is_own) return <ClosedToOffers reason={t('trades.errors.trading_with_self')} />;
  if (listing.state !== 'active' || listing.kind === 'sale') {
    return <ClosedToOffers reason={t('trades.errors.listing_not_for_trade')} />;
  }
  return (
    <TermsForm
      title={t('trades.form.proposeTitle')}
      submitLabel={t('trades.form.submitProposal')}
      negotiation={{
        role: 'proposer',
        userIds: { proposer: account.id, receiver: listing.seller.id },
        otherHandle: listing.seller.handle,
      }}
      initialRecordIds={{ proposer: [], receiver: [listing.record_id] }}
      requiredRecordId={listing.record_id}
      onSubmit={(terms) => proposal.mutateAsync({ ...terms, listing_id: listing.id })}
      onSent={(trade) => router.replace(`/trade/${trade.id}`)}
    />
  );
}
