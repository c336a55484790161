import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import {
  accumulatePriceMovement,
  getUtcDate,
  selectPeriod,
  type ValuePoint,
} from '@/core/valueHistory';
import { useCollection } from '@/hooks/useCollection';
import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Card, Separator } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { ProgressBar } from '@/ui/components/ProgressBar';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';
import { AreaLine } from '@/ui/value/AreaLine';
import { ChangeText } from '@/ui/value/ChangeText';
import { getAmountDomain, plotPoints } from '@/ui/value/chartGeometry';
import { GradeUngradedButton } from '@/ui/value/GradeUngradedButton';
import { useSnapshots } from '@/ui/value/queries';
import { TotalText } from '@/ui/value/TotalText';
import { UngradedSummary } from '@/ui/value/UngradedSummary';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

const SPARKLINE_SIZES = { full: { width: 108, height: 52 }, compact: { width: 52, height: 36 } };
/** Fewer pending prices than this arrive too quickly to deserve a progress bar. */
const MIN_PROGRESS_COUNT = 5;

/** The collection's total, which opens the Value screen. Its trend is price movement only. */
export function ValueCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const hasSynced = useCollection((state) => state.hasSynced);
  const { recordCount, ungradedCount } = useCollectionValue();

  if (!hasSynced && recordCount === 0) return <ValueCardSkeleton />;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <Touchable accessibilityHint={t('value.card.hint')} onPress={() => router.push('/value')}>
        {isCompact ? <CompactSummary /> : <FullSummary />}
      </Touchable>
      <PricingStatus />
      {ungradedCount > 0 && !isCompact && (
        <>
          <Separator />
          <Row>
            <Column isFlexible>
              <UngradedSummary />
            </Column>
            <GradeUngradedButton isCompact />
          </Row>
        </>
      )}
    </Card>
  );
}

/** Returns the past month's running price movement, or null if no price moved. */
function usePriceMovement(): ValuePoint[] | null {
  const { total } = useCollectionValue();
  const snapshots = useSnapshots().data;
  const today = getUtcDate(new Date());
  return useMemo(() => {
    const points = accumulatePriceMovement(
      selectPeriod(snapshots ?? [], 'month', { date: today, amount: total }),
    );
    return points.some(({ amount }) => amount !== 0) ? points : null;
  }, [snapshots, today, total]);
}

function FullSummary() {
  const { t } = useTranslation();
  const movement = usePriceMovement();
  return (
    <>
      <Row>
        <Column isFlexible>
          <AppText variant="detail" color="textMuted">
            {t('value.total')}
          </AppText>
          <TotalText />
        </Column>
        {movement && <Sparkline points={movement} size={SPARKLINE_SIZES.full} />}
      </Row>
      <Row>
        <Column isFlexible>
          {movement && (
            <AppText variant="detail" color="textMuted">
              <ChangeText amount={movement.at(-1)?.amount ?? 0} /> {t('value.card.movement')}
            </AppText>
          )}
          <RecordCountText />
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </>
  );
}

function CompactSummary() {
  const movement = usePriceMovement();
  return (
    <Row>
      <Column isFlexible>
        <TotalText variant="title" />
        <RecordCountText />
      </Column>
      {movement && <Sparkline points={movement} size={SPARKLINE_SIZES.compact} />}
      <Icon icon={ChevronRight} color="textMuted" />
    </Row>
  );
}

function RecordCountText() {
  const { t } = useTranslation();
  const { recordCount, valuedCount } = useCollectionValue();
  return (
    <AppText variant="detail" color="textMuted">
      {valuedCount === recordCount
        ? t('common.recordCount', { count: recordCount })
        : t('value.valuedCount', { valuedCount, count: recordCount })}
    </AppText>
  );
}

interface SparklineProps {
  points: readonly ValuePoint[];
  size: { width: number; height: number };
}

function Sparkline({ points, size }: SparklineProps) {
  return (
    <Svg aria-hidden {...size}>
      <AreaLine points={plotPoints(points, getAmountDomain(points), size)} baseline={size.height} />
    </Svg>
  );
}

function PricingStatus() {
  const { t } = useTranslation();
  const { recordCount, unpricedCount } = useCollectionValue();
  if (!useAccount().estimates_available) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('value.noEstimates')}
      </AppText>
    );
  }
  if (unpricedCount < MIN_PROGRESS_COUNT) return null;
  return (
    <Column gap="xs">
      <ProgressBar
        fraction={1 - unpricedCount / recordCount}
        accessibilityLabel={t('value.card.pricingProgress')}
      />
      <AppText variant="caption" color="textMuted">
        {t('value.card.pricing', { count: unpricedCount })}
      </AppText>
    </Column>
  );
}

function ValueCardSkeleton() {
  return (
    <Card>
      <Skeleton>
        <SkeletonBlock width={80} />
        <SkeletonBlock width={170} height={36} />
        <SkeletonBlock width={210} />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2, paddingVertical: SPACING.md },
  compactCard: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
});
