import { useTranslation } from 'react-i18next';

import { MEDIA_GRADES } from '@/core/grades';
import { getValueAtGrade } from '@/core/recordValue';
import type { MediaGrade, Valuation } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { Column, Row } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { comparePrice } from '@/ui/market/comparePrice';
import { GradePriceChart } from '@/ui/value/GradePriceChart';

interface ValueComparisonProps {
  /** In minor units. Null shows only the value. */
  price: number | null;
  grade: MediaGrade | null;
  valuation: Valuation | undefined;
  hasChart?: boolean;
}

/** The value of a pressing at a grade, and how far a price is from it. */
export function ValueComparison({ price, grade, valuation, hasChart }: ValueComparisonProps) {
  const { t } = useTranslation();
  const value = valuation && grade && getValueAtGrade(valuation, grade);
  if (!value) {
    return (
      <AppText variant="detail" color="textMuted">
        {t('market.comparison.noValue')}
      </AppText>
    );
  }
  const comparison = price === null ? null : comparePrice(price, value.amount);
  const saleCount = valuation.sale_counts[MEDIA_GRADES.indexOf(grade)] ?? 0;
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <AppText
            variant="bodyStrong"
            color={comparison?.relation === 'below' ? 'success' : 'text'}
          >
            {comparison
              ? t(`market.comparison.${comparison.relation}`, { percent: comparison.percent })
              : t('market.comparison.value')}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {value.isEstimate
              ? t('market.comparison.estimate', { grade })
              : t('market.comparison.median', { count: saleCount, grade })}
          </AppText>
        </Column>
        <PriceTag value={value} />
      </Row>
      {hasChart && <GradePriceChart valuation={valuation} highlightedGrade={grade} />}
      {value.isEstimate && <DiscogsAttribution releaseId={valuation.release_id} />}
    </Card>
  );
}
