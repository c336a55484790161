import { getMoneyFormat, type MoneyFormat } from '@/i18n/format';
import { useAccount } from '@/providers/UserProvider';

export function useMoneyFormat(): MoneyFormat {
  return getMoneyFormat(useAccount().currency);
}
