import { randomUUID } from 'node:crypto';

import { getData } from './api';
import { createListing } from './listings';
import { createUser, type TestUser } from './users';

/** Has a new user order a record from `seller`, which blocks the deletion of both accounts. */
export async function createBlockingOrder(seller: TestUser) {
  const [buyer, listing] = await Promise.all([createUser(), createListing(seller)]);
  const order = await getData(
    buyer.api.POST('/orders', {
      body: {
        id: randomUUID(),
        listing_id: listing.id,
        expected_total: '25.00',
        ship_to: { name: 'Mara Lind', line1: '12 Canal Street', city: 'Utrecht', country: 'NL' },
      },
    }),
  );
  const params = { path: { order_id: order.id } };
  return {
    buyer,
    order,
    cancelOrder: () => buyer.api.POST('/orders/{order_id}/cancel', { params }),
  };
}
