import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

const SPARKLINE_HEIGHT = 52;
const SPARKLINE_WIDTH_FRACTION = 0.29;
/** Fewer pending prices than this arrive too quickly to deserve a progress bar. */
const MIN_PROGRESS_COUNT = 5;

/** The collection's total, which opens the Value screen. Its trend is price movement only. */
export function ValueCard() {
  const { t } = useTranslation();
  const hasSynced = useCollection((state) => state.hasSynced);
  const { total, recordCount, valuedCount, ungradedCount } = useCollectionValue();
  const snapshots = useSnapshots().data;
  const today = getUtcDate(new Date());
  const movement = useMemo(
    () =>
      accumulatePriceMovement(
        selectPeriod(snapshots ?? [], 'month', { date: today, amount: total }),
      ),
    [snapshots, today, total],
  );
  const hasMovement = movement.some(({ amount }) => amount !== 0);

  if (!hasSynced && recordCount === 0) return <ValueCardSkeleton />;
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint={t('value.card.hint')} onPress={() => router.push('/value')}>
        <Row>
          <Column isFlexible>
            <AppText variant="detail" color="textMuted">
              {t('value.total')}
            </AppText>
            <TotalText />
          </Column>
          {hasMovement && <Sparkline points={movement} />}
        </Row>
        <Row>
          <Column isFlexible>
            {hasMovement && (
              <AppText variant="detail" color="textMuted">
                <ChangeText amount={movement.at(-1)?.amount ?? 0} /> {t('value.card.movement')}
              </AppText>
            )}
            <AppText variant="detail" color="textMuted">
              {valuedCount === recordCount
                ? t('common.recordCount', { count: recordCount })
                : t('value.valuedCount', { valuedCount, count: recordCount })}
            </AppText>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      </Touchable>
      <PricingStatus />
      {ungradedCount > 0 && (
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

function Sparkline({ points }: { points: readonly ValuePoint[] }) {
  const width = useWindowDimensions().width * SPARKLINE_WIDTH_FRACTION;
  const size = { width, height: SPARKLINE_HEIGHT };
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

const styles = StyleSheet.create({ card: { gap: SPACING.sm + 2, paddingVertical: SPACING.md } });
