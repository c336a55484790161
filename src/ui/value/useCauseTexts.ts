import { useTranslation } from 'react-i18next';

import type { UnvaluedCause } from '@/core/collectionValue';
import { useAccount } from '@/providers/UserProvider';

/** Returns the function that gives a cause's texts. Without estimates, only sales end a wait. */
export function useCauseTexts() {
  const { t } = useTranslation();
  const hasEstimates = useAccount().estimates_available;
  return (cause: UnvaluedCause) =>
    t(`value.unvalued.${cause === 'pricePending' && !hasEstimates ? 'awaitingSales' : cause}`, {
      returnObjects: true,
    });
}
