import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateCollectionValue } from '@/core/collectionValue';
import { useValuations } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { joinDetails } from '@/i18n/format';
import type { RecordQuery } from '@/ui/collection/useRecordQuery';
import { AppText } from '@/ui/components/AppText';

/** The count and value of the records that the search and the filters leave. */
export function ResultSummary({ query }: { query: RecordQuery }) {
  const { t } = useTranslation();
  const { formatRounded } = useMoneyFormat();
  const valuations = useValuations();
  // Summing thousands of values must not delay the next keystroke.
  const results = useDeferredValue(query.results);
  const { total, valuedCount } = useMemo(
    () => calculateCollectionValue(results, valuations),
    [results, valuations],
  );
  return (
    <AppText variant="detailStrong" aria-live="polite">
      {joinDetails([
        t('collection.resultCount', {
          resultCount: results.length,
          recordCount: query.ownedRecords.length,
        }),
        valuedCount > 0 && formatRounded(total),
      ])}
    </AppText>
  );
}
