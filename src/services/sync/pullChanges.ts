import { toMinorUnits } from '@/core/money';
import type { Schemas, Valuation } from '@/core/types';
import { type ApiClient, unwrapVerified } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { LocalCollection } from '@/services/sync/LocalCollection';

/** Fetches changed records, gear and spins until the cursor has reached the latest version. */
export async function pullRows(collection: LocalCollection, api: ApiClient): Promise<void> {
  for (let hasMore = true; hasMore;) {
    try {
      const query = { cursor: collection.position.cursor };
      const page = await unwrapVerified(api.GET('/sync', { params: { query } }), 'cursor');
      const { records, gear, spins, cursor } = page;
      hasMore = page.has_more;
      await collection.saveChanges({ records, gear, spins }, { cursor });
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_ahead')) throw error;
      await collection.resetCache();
    }
  }
}

/** Follows `pullRows`, and so completes a sync. */
export async function pullValuations(collection: LocalCollection, api: ApiClient): Promise<void> {
  const updatedSince = collection.position.valuationsUpdatedSince ?? undefined;
  const fetchPage = (cursor?: string) =>
    unwrapVerified(
      api.GET('/valuations', { params: { query: { updated_since: updatedSince, cursor } } }),
      'results',
    );

  let page = await fetchPage();
  const valuationsUpdatedSince = page.next_updated_since;
  const rows = [...page.results];
  while (page.next_cursor) {
    page = await fetchPage(page.next_cursor);
    rows.push(...page.results);
  }
  await collection.saveChanges(
    { valuations: getChangedValuations(collection, rows) },
    { valuationsUpdatedSince, isComplete: true },
  );
}

export function toValuation(row: Schemas['ReleaseValuation']): Valuation {
  return {
    ...row,
    prices: row.prices.map((price) => (price === null ? null : toMinorUnits(price))),
  };
}

/** Consecutive windows overlap, so most rows of a poll are already known. */
function getChangedValuations(
  collection: LocalCollection,
  rows: Schemas['ReleaseValuation'][],
): Valuation[] {
  const { valuations } = collection.store.getState();
  return rows.map(toValuation).filter((valuation) => {
    const knownValuation = valuations.get(valuation.release_id);
    return !knownValuation || JSON.stringify(knownValuation) !== JSON.stringify(valuation);
  });
}
