/** Amounts are minor units. The server applies the same rule to the same test vectors. */

export const SELLER_FEE_PERCENT = 4;
export const MINIMUM_SELLER_FEE = 50;

export function calculateSellerFee(itemPrice: number): number {
  return Math.max(Math.round((itemPrice * SELLER_FEE_PERCENT) / 100), MINIMUM_SELLER_FEE);
}

export function calculateSellerPayout(itemPrice: number, shippingPrice: number): number {
  return itemPrice + shippingPrice - calculateSellerFee(itemPrice);
}
