import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';

/** The account's currency code, for the trailing end of an amount field. */
export function CurrencyLabel() {
  return (
    <AppText variant="detail" color="textMuted">
      {useAccount().currency}
    </AppText>
  );
}
