/** The edits that the server refuses for a record on the market, which screens do not offer. */
import type { CollectionRecord } from '@/core/types';

type MarketRecord = Pick<CollectionRecord, 'market_state'>;

export function canRegrade({ market_state: marketState }: MarketRecord): boolean {
  return marketState !== 'reserved';
}

export function canDelete({ market_state: marketState }: MarketRecord): boolean {
  return marketState === 'none';
}
