import { useTranslation } from 'react-i18next';

import {
  calculateSellerFee,
  calculateSellerPayout,
  MINIMUM_SELLER_FEE,
  SELLER_FEE_PERCENT,
} from '@/core/sellerFee';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';

const NO_AMOUNT = '—';

/** What a sale at these terms brings. Amounts are minor units; a null price shows dashes. */
export function PayoutSummary({
  price,
  shippingPrice,
}: {
  price: number | null;
  shippingPrice: number;
}) {
  const { t } = useTranslation();
  const { formatExact } = useMoneyFormat();
  return (
    <ListCard>
      <ListRow
        title={t('market.form.buyerPays')}
        value={price === null ? NO_AMOUNT : formatExact(price + shippingPrice)}
      />
      <ListRow
        title={t('market.form.fee', {
          percent: SELLER_FEE_PERCENT,
          minimum: formatExact(MINIMUM_SELLER_FEE),
        })}
        value={price === null ? NO_AMOUNT : `−${formatExact(calculateSellerFee(price))}`}
      />
      <ListRow
        title={t('market.form.payout')}
        trailing={
          <AppText variant="heading">
            {price === null ? NO_AMOUNT : formatExact(calculateSellerPayout(price, shippingPrice))}
          </AppText>
        }
      />
    </ListCard>
  );
}
