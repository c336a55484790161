import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEDIA_GRADES } from '@/core/grades';
import { toMinorUnits } from '@/core/money';
import { findValuation, type RecordValue } from '@/core/recordValue';
import type { CollectionRecord, MediaGrade, Valuation } from '@/core/types';
import { useCollection, useRecordValue } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { formatDate } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card, Separator } from '@/ui/components/Card';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { Row } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { AmountRow } from '@/ui/value/AmountRow';
import { ChangeText } from '@/ui/value/ChangeText';
import { GradePriceChart } from '@/ui/value/GradePriceChart';
import { PriceChangeList } from '@/ui/value/PriceChangeList';
import { UnvaluedNotice } from '@/ui/value/UnvaluedNotice';

/** Everything about one record's value, or why it has none. */
export function RecordValuePanel({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const valuation = useCollection(({ valuations }) => findValuation(record, valuations));
  const value = useRecordValue(record);
  const grade = record.media_grade;

  return (
    <Card>
      {value && valuation && grade ? (
        <Row gap="md">
          <PriceTag value={value} size="large" />
          <ValueSource valuation={valuation} grade={grade} />
        </Row>
      ) : (
        <UnvaluedNotice record={record} valuation={valuation} />
      )}
      {valuation && <GradePriceChart valuation={valuation} highlightedGrade={grade} />}
      {record.purchase_price !== null && (
        <PurchaseRow paid={toMinorUnits(record.purchase_price)} value={value} />
      )}
      {valuation && grade && <PriceChangeList releaseId={valuation.release_id} grade={grade} />}
      {valuation && (
        <Row isWrapping style={styles.footer}>
          <AppText variant="caption" color="textMuted">
            {t('value.record.updated', { date: formatDate(new Date(valuation.updated_at)) })}
          </AppText>
          <DiscogsAttribution releaseId={valuation.release_id} />
        </Row>
      )}
    </Card>
  );
}

function ValueSource({ valuation, grade }: { valuation: Valuation; grade: MediaGrade }) {
  const { t } = useTranslation();
  const count = valuation.sale_counts[MEDIA_GRADES.indexOf(grade)];
  return (
    <AppText variant="detail" color="textMuted" style={styles.source}>
      {count ? t('value.record.median', { count, grade }) : t('value.record.estimate', { grade })}
    </AppText>
  );
}

function PurchaseRow({ paid, value }: { paid: number; value: RecordValue | null }) {
  const { t } = useTranslation();
  const { formatExact } = useMoneyFormat();
  return (
    <>
      <Separator />
      <AmountRow label={t('value.record.paid', { amount: formatExact(paid) })}>
        {value && <ChangeText amount={value.amount - paid} base={paid} />}
      </AmountRow>
    </>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1, textAlign: 'right' },
  footer: { justifyContent: 'space-between' },
});
