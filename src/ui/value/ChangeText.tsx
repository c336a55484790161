import { useTranslation } from 'react-i18next';

import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import type { TextVariant } from '@/ui/typography';

interface ChangeTextProps {
  amount: number;
  /** The amount before the change. Above 0, it adds the change as a percentage. */
  base?: number;
  variant?: TextVariant;
}

/** A gain in green or a loss in red. Use it for changes in price only. */
export function ChangeText({ amount, base = 0, variant = 'detailStrong' }: ChangeTextProps) {
  const { t } = useTranslation();
  const { formatChange, formatRounded } = useMoneyFormat();
  if (amount === 0) return <AppText variant={variant}>{formatRounded(0)}</AppText>;
  const percent = base > 0 ? Math.round((Math.abs(amount) / base) * 100) : 0;
  return (
    <AppText variant={variant} color={amount > 0 ? 'success' : 'danger'}>
      {formatChange(amount)}
      {percent > 0 && ` (${t('value.percent', { percent })})`}
    </AppText>
  );
}
