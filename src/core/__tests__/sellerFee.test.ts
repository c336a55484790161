import { toDecimalAmount, toMinorUnits } from '@/core/money';
import { calculateSellerFee, calculateSellerPayout } from '@/core/sellerFee';

import vectors from '../../../server/test_vectors/seller_fee.json';

test.each(vectors)('$name', (vector) => {
  const price = toMinorUnits(vector.price);
  const shippingPrice = toMinorUnits(vector.shipping_price);

  expect(toDecimalAmount(calculateSellerFee(price))).toBe(vector.fee);
  expect(toDecimalAmount(calculateSellerPayout(price, shippingPrice))).toBe(vector.payout);
});
