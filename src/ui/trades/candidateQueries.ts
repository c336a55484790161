import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useApi } from '@/providers/SessionProvider';
import { type ApiClient, unwrap } from '@/services/api/client';
import type { operations } from '@/services/api/schema';
import type { TradeRecord, TradeRole } from '@/ui/trades/tradeSides';

/** Who negotiates, and in which role the user writes the terms. */
export interface Negotiation {
  role: TradeRole;
  userIds: Record<TradeRole, string>;
  otherHandle: string;
  /** Absent for a first proposal. */
  tradeId?: string;
}

export type RecordsByRole = Record<TradeRole, TradeRecord[]>;
export type RecordIdsByRole = Record<TradeRole, string[]>;
type CandidateQuery = operations['list_trade_candidates']['parameters']['query'];

function fetchCandidates(
  api: ApiClient,
  { userIds, tradeId }: Negotiation,
  ownerRole: TradeRole,
  filter: Partial<CandidateQuery>,
) {
  const query = { owner_id: userIds[ownerRole], trade_id: tradeId, ...filter };
  return unwrap(api.GET('/trades/candidates', { params: { query } }));
}

/** Lists the records of one party that the user may put in the terms. */
export function useCandidates(negotiation: Negotiation, ownerRole: TradeRole, search: string) {
  const api = useApi();
  return usePagedQuery(['trades', 'candidates', negotiation, ownerRole, search], async (cursor) => {
    const page = await fetchCandidates(api, negotiation, ownerRole, { search, cursor });
    return { ...page, results: page.results.map((row) => ({ ...row, id: row.record_id })) };
  });
}

/** Returns the records as they are described now, without those that are no longer available. */
export async function fetchCurrentRecords(
  api: ApiClient,
  negotiation: Negotiation,
  recordIds: RecordIdsByRole,
): Promise<RecordsByRole> {
  async function fetchSide(role: TradeRole) {
    const ids = recordIds[role];
    if (ids.length === 0) return [];
    const { results } = await fetchCandidates(api, negotiation, role, { record_ids: ids });
    return ids.flatMap((id) => results.filter((record) => record.record_id === id));
  }
  const [proposer, receiver] = await Promise.all([fetchSide('proposer'), fetchSide('receiver')]);
  return { proposer, receiver };
}

/** Loads the records with which a form starts, once each time that it opens. */
export function useInitialRecords(negotiation: Negotiation, recordIds: RecordIdsByRole) {
  const api = useApi();
  return useQuery({
    queryKey: ['trade-form', negotiation, recordIds],
    queryFn: () => fetchCurrentRecords(api, negotiation, recordIds),
    staleTime: Infinity,
    gcTime: 0,
  });
}
