import type { Schemas } from '@/core/types';

type Order = Schemas['Order'];

const RATED_USER = { avatar_url: null, seller_rating: null, rating_count: 0 };

export const ADDRESS = {
  name: 'Mara Lind',
  line1: '12 Canal Street',
  line2: '',
  city: 'Utrecht',
  region: '',
  postal_code: '',
  country: 'NL',
  phone: '',
};

export function buildOrderEvents(...kinds: Schemas['OrderEventKind'][]): Order['events'] {
  return kinds.map((kind) => ({ kind, created_at: '2026-01-08T12:00:00Z' }));
}

/** A shipped order, as its buyer sees it. */
export function buildOrder(fields: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    listing_id: 'listing-1',
    buyer: { ...RATED_USER, id: 'buyer-1', handle: 'mara_spins' },
    seller: { ...RATED_USER, id: 'seller-1', handle: 'theo_digs' },
    role: 'buyer',
    release_id: null,
    artist: 'June Okafor',
    title: 'Slow Burn',
    thumbnail_url: null,
    media_grade: 'VG+',
    sleeve_grade: 'VG',
    condition_notes: '',
    photos: [],
    item_price: '20.00',
    shipping: '5.00',
    total: '25.00',
    fee: '0.80',
    seller_payout: '24.20',
    currency: 'USD',
    state: 'shipped',
    group: 'in_progress',
    actions: ['confirm_received', 'dispute'],
    events: buildOrderEvents('created', 'paid', 'shipped'),
    created_at: '2026-01-06T12:00:00Z',
    paid_at: '2026-01-06T12:02:00Z',
    shipped_at: '2026-01-08T12:00:00Z',
    delivered_at: null,
    deadline_at: '2026-01-22T12:00:00Z',
    tracking: 'LX 4410',
    ship_to: ADDRESS,
    payment_status: 'paid',
    payment_ref: 'payment-1',
    buyer_record_id: null,
    dispute: null,
    ratings: [],
    ...fields,
  };
}
