import type { Schemas } from '@/core/types';

type Trade = Schemas['Trade'];

const CREATED_AT = '2026-01-08T12:00:00Z';
const RATED_USER = { avatar_url: null, seller_rating: null, rating_count: 0 };

/** A VG+ record whose value is an estimate of `price`, or that has no value. */
export function buildTradeItem(title: string, price: string | null = null): Schemas['TradeItem'] {
  const valuation = {
    release_id: 1,
    prices: Array<string | null>(8).fill(price),
    sale_counts: Array<number>(8).fill(0),
    updated_at: CREATED_AT,
  };
  return {
    record_id: `id-${title}`,
    revision: `revision-${title}`,
    new_record_id: null,
    release_id: 1,
    artist: 'June Okafor',
    title,
    year: null,
    variant: '',
    thumbnail_url: null,
    media_grade: 'VG+',
    sleeve_grade: 'VG',
    valuation,
  };
}

export function buildTradeParty(
  role: Schemas['TradeRole'],
  fields: Partial<Schemas['TradeParty']> = {},
): Schemas['TradeParty'] {
  return { role, has_address: true, tracking: '', shipped_at: null, received_at: null, ...fields };
}

export function buildTradeEvent(
  kind: Schemas['TradeEventKind'],
  actorRole: Schemas['TradeRole'] | null = null,
): Schemas['TradeEvent'] {
  return { kind, actor_role: actorRole, created_at: CREATED_AT };
}

export function buildTradeTerms(fields: Partial<Trade['terms']> = {}): Trade['terms'] {
  return {
    version: 1,
    author_role: 'proposer',
    offered_items: [buildTradeItem('Embers', '50.00')],
    requested_items: [buildTradeItem('Slow Burn', '30.00')],
    cash_top_up: '0.00',
    top_up_payer: null,
    currency: 'USD',
    created_at: CREATED_AT,
    ...fields,
  };
}

/** theo_digs' proposal of "Embers" for "Slow Burn", as its receiver sees it. */
export function buildTrade(fields: Partial<Trade> = {}): Trade {
  const terms = fields.terms ?? buildTradeTerms();
  return {
    id: 'trade-1',
    listing_id: 'listing-1',
    proposer: { ...RATED_USER, id: 'proposer-1', handle: 'theo_digs' },
    receiver: { ...RATED_USER, id: 'receiver-1', handle: 'mara_spins' },
    role: 'receiver',
    state: 'proposed',
    group: 'needs_action',
    required_action: 'accept',
    actions: ['accept', 'counter', 'decline'],
    terms,
    versions: [{ ...terms, message: null }],
    events: [buildTradeEvent('proposed', 'proposer')],
    parties: [],
    created_at: CREATED_AT,
    accepted_at: null,
    paid_at: null,
    deadline_at: '2026-01-15T12:00:00Z',
    dispute: null,
    ratings: [],
    own_address: null,
    ship_to: null,
    payment_status: 'unpaid',
    outdated_record_ids: [],
    ...fields,
  };
}
