import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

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
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { RADIUS } from '@/ui/tokens';
import { formatValueRange } from '@/ui/value/format';
import { GradePriceChart } from '@/ui/value/GradePriceChart';
import { usePriceRequest } from '@/ui/value/queries';

const CARD_HEIGHT = 220;

/** A release's value at each grade, whether or not the user owns it. */
export function ReleaseValueCard({ releaseId }: { releaseId: number }) {
  const { t } = useTranslation();
  const { data, isFetching, refetch } = usePriceRequest(releaseId);
  const storedValuation = useCollection(({ valuations }) => valuations.get(releaseId));
  const valuation = data ? toValuation(data) : storedValuation;

  if (valuation) return <Values valuation={valuation} />;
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

function Values({ valuation }: { valuation: Valuation }) {
  const { t } = useTranslation();
  const money = useMoneyFormat();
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
      <Column>
        <AppText role="heading" variant="detailStrong" color="textMuted">
          {t('discover.release.values')}
        </AppText>
        {range && (
          <Row isWrapping style={{ alignItems: 'baseline', rowGap: 0 }}>
            <AppText variant="title">{formatValueRange(range, money)}</AppText>
            <AppText variant="detail" color="textMuted">
              {t('discover.release.rangeDetail')}
            </AppText>
          </Row>
        )}
      </Column>
      <GradePriceChart valuation={valuation} />
      <AppText variant="detail" color="textMuted">
        {describeSources()}
      </AppText>
      <Row isWrapping style={{ justifyContent: 'space-between' }}>
        <AppText variant="caption" color="textMuted">
          {t('value.record.updated', { date: formatDate(new Date(valuation.updated_at)) })}
        </AppText>
        <DiscogsAttribution releaseId={valuation.release_id} />
      </Row>
    </Card>
  );
}
