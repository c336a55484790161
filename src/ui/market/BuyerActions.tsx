import { Column, Row } from '@/ui/components/Layout';
import type { Listing } from '@/ui/market/queries';
import { BuyButton } from '@/ui/orders/BuyButton';
import { ProposeTradeButton } from '@/ui/trades/ProposeTradeButton';

/** The ways to get an active listing's record. */
export function BuyerActions({ listing }: { listing: Listing }) {
  return (
    <Row>
      {listing.kind !== 'sale' && (
        <Column isFlexible>
          <ProposeTradeButton listing={listing} />
        </Column>
      )}
      {listing.kind !== 'trade' && (
        <Column isFlexible>
          <BuyButton listing={listing} />
        </Column>
      )}
    </Row>
  );
}
