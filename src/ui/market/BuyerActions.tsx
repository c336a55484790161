import { StyleSheet } from 'react-native';

import { Column, Row } from '@/ui/components/Layout';
import type { Listing } from '@/ui/market/queries';
import { BuyButton } from '@/ui/orders/BuyButton';
import { ProposeTradeButton } from '@/ui/trades/ProposeTradeButton';

/** The ways to get an active listing's record. */
export function BuyerActions({ listing }: { listing: Listing }) {
  return (
    <Row isWrapping>
      {listing.kind !== 'sale' && (
        <Column style={styles.action}>
          <ProposeTradeButton listing={listing} />
        </Column>
      )}
      {listing.kind !== 'trade' && (
        <Column style={styles.action}>
          <BuyButton listing={listing} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
