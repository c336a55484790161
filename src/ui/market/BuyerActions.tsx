import { Column, Row } from '@/ui/components/Layout';
import type { Listing } from '@/ui/market/queries';
import { BuyButton } from '@/ui/orders/BuyButton';

/** The ways to get an active listing's record. */
export function BuyerActions({ listing }: { listing: Listing }) {
  return (
    <Row>
      {listing.kind !== 'trade' && (
        <Column isFlexible>
          <BuyButton listing={listing} />
        </Column>
      )}
    </Row>
  );
}
