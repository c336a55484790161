import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getUngradedRange } from '@/core/collectionValue';
import { MEDIA_GRADES } from '@/core/grades';
import { getValueAtGrade } from '@/core/recordValue';
import type { Valuation } from '@/core/types';
import { useCollection } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { formatDate } from '@/i18n/format';
import { toValuation } from '@/services/sync/pullChanges';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { Card } from '@/ui/components/Card';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { Column, Row } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { RADIUS } from '@/ui/tokens';
import { formatValueRange } from '@/ui/value/format';
import { GradePriceChart } from '@/ui/value/GradePriceChart';
import { usePriceRequest } from '@/ui/value/queries';

const CARD_HEIGHT = 220;
const HEADLINE_GRADE = 'NM';

/** A release's value at each grade, whether or not the user owns it. */
export function ReleaseValueCard({ releaseId }: { releaseId: number }) {
  const { t } = useTranslation();
  const { data, isFetching, refetch } = usePriceRequest(releaseId);
  const storedValuation = useCollection(({ valuations }) => valuations.get(releaseId));
  const valuation = data ? toValuation(data) : storedValuation;

  if (valuation) return <ValuationCard valuation={valuation} />;
  if (isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock height={CARD_HEIGHT} radius={RADIUS.card} />
      </Skeleton>
    );
  }
  return (
    <Banner
      icon={CloudOff}
      message={t('discover.release.valuesFailed')}
      action={{ label: t('common.tryAgain'), onPress: refetch }}
    />
  );
}

function ValuationCard({ valuation }: { valuation: Valuation }) {
  const { t } = useTranslation();
  const money = useMoneyFormat();
  const headlineValue = getValueAtGrade(valuation, HEADLINE_GRADE);
  const range = getUngradedRange(valuation);
  const values = MEDIA_GRADES.map((grade) => getValueAtGrade(valuation, grade));
  const medianGrades = MEDIA_GRADES.filter((_, index) => values[index]?.isEstimate === false);
  const hasEstimates = values.some((value) => value?.isEstimate);

  function describeSources(): string {
    if (medianGrades.length === 0) {
      return t(hasEstimates ? 'discover.release.estimates' : 'discover.release.noValues');
    }
    const medians = t('discover.release.medians', { grades: medianGrades.join(', ') });
    return hasEstimates ? `${medians} ${t('discover.release.otherEstimates')}` : medians;
  }

  return (
    <Card>
      {headlineValue && (
        <Row gap="md">
          <PriceTag value={headlineValue} size="large" />
          <Column isFlexible style={styles.summary}>
            <AppText variant="detailStrong">
              {t('discover.release.valueAtGrade', { grade: HEADLINE_GRADE })}
            </AppText>
            {range && (
              <AppText variant="detail" color="textMuted" style={styles.range}>
                {t('value.record.range', { range: formatValueRange(range, money) })}
              </AppText>
            )}
          </Column>
        </Row>
      )}
      <GradePriceChart valuation={valuation} highlightedGrade={HEADLINE_GRADE} />
      <AppText variant="detail" color="textMuted">
        {describeSources()}
      </AppText>
      <Row isWrapping style={styles.footer}>
        <AppText variant="caption" color="textMuted">
          {t('value.record.updated', { date: formatDate(new Date(valuation.updated_at)) })}
        </AppText>
        <DiscogsAttribution releaseId={valuation.release_id} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end' },
  range: { textAlign: 'right' },
  footer: { justifyContent: 'space-between' },
});
