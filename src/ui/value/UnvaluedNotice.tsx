import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getUngradedRange, getUnvaluedCause } from '@/core/collectionValue';
import { canRegrade } from '@/core/marketLocks';
import type { CollectionRecord, Valuation } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { GradeSheet } from '@/ui/components/GradePicker';
import { Column, Row } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { showErrorToast } from '@/ui/toast';
import { formatValueRange } from '@/ui/value/format';
import { usePriceRequest } from '@/ui/value/queries';
import { useCauseTexts } from '@/ui/value/useCauseTexts';

interface UnvaluedNoticeProps {
  record: CollectionRecord;
  valuation: Valuation | undefined;
}

/** Says why `record` has no value and offers the remedy. A pending price is requested at once. */
export function UnvaluedNotice({ record, valuation }: UnvaluedNoticeProps) {
  const { t } = useTranslation();
  const money = useMoneyFormat();
  const isOnline = useIsOnline();
  const hasEstimates = useAccount().estimates_available;
  const priceRequest = usePriceRequest(hasEstimates && !valuation ? record.release_id : null);
  const cause = getUnvaluedCause(record, valuation);
  const range = getUngradedRange(valuation);
  const { title, recordMessage } = useCauseTexts()(cause);

  function getMessage(): string {
    if (cause === 'needsGrade' && range) {
      return t('value.record.range', { range: formatValueRange(range, money) });
    }
    if (cause === 'pricePending' && hasEstimates) {
      if (!isOnline) return t('value.record.pendingOffline');
      if (priceRequest.isFetching) return t('value.record.fetching');
    }
    return recordMessage;
  }

  return (
    <>
      <Row gap="md">
        <PriceTag value={null} size="large" />
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {getMessage()}
          </AppText>
        </Column>
      </Row>
      {cause === 'needsGrade' && canRegrade(record) && <GradeRecordButton record={record} />}
      {(cause === 'needsMatch' || cause === 'noPrice') && (
        <Button
          label={t(cause === 'needsMatch' ? 'value.record.match' : 'value.record.correct')}
          variant="secondary"
          isCompact
          onPress={() => router.push(`/record/${record.id}/match`)}
        />
      )}
    </>
  );
}

function GradeRecordButton({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const { records } = useRepositories();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('value.record.grade')}
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      <GradeSheet
        kind="media"
        isRequired
        title={t('common.grade.mediaTitle')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onChange={(grade) => records.update(record, { media_grade: grade }).catch(showErrorToast)}
      />
    </>
  );
}
