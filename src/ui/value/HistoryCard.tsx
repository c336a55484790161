import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { roundParts } from '@/core/money';
import {
  CHANGE_CAUSES,
  getUtcDate,
  type PeriodChange,
  selectPeriod,
  type Snapshot,
  splitChange,
  VALUE_PERIODS,
  type ValuePeriod,
  type ValuePoint,
} from '@/core/valueHistory';
import { useCollection } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { RADIUS } from '@/ui/tokens';
import { AmountRow } from '@/ui/value/AmountRow';
import { ChangeText } from '@/ui/value/ChangeText';
import { FirstDayCard } from '@/ui/value/FirstDayCard';
import { formatUtcDate } from '@/ui/value/format';
import { useSnapshots } from '@/ui/value/queries';
import { useCollectionValue } from '@/ui/value/useCollectionValue';
import { CHART_HEIGHT, ValueChart } from '@/ui/value/ValueChart';

interface HistoryCardProps {
  period: ValuePeriod;
  onChangePeriod: (period: ValuePeriod) => void;
}

/** The total over time. The snapshots last seen stay on screen when they cannot be fetched. */
export function HistoryCard(props: HistoryCardProps) {
  const { t } = useTranslation();
  const { data: snapshots, error, isFetching, refetch } = useSnapshots();
  const { total } = useCollectionValue();
  const hasUnsentEdits = useCollection(({ outbox }) =>
    outbox.some(({ status }) => status === 'pending'),
  );
  const areSnapshotsStale = !!snapshots && snapshots.at(-1)?.amount !== total && !hasUnsentEdits;
  const today = getUtcDate(new Date());

  useEffect(() => {
    if (areSnapshotsStale) void refetch({ cancelRefetch: false });
  }, [areSnapshotsStale, refetch, total]);

  if (snapshots?.some(({ date }) => date < today)) {
    return (
      <PeriodCard
        {...props}
        snapshots={snapshots}
        today={today}
        total={total}
        isOutdated={!!error}
      />
    );
  }
  if (snapshots) return <FirstDayCard />;
  if (!error || isFetching) return <HistorySkeleton />;
  return (
    <Banner
      icon={CircleAlert}
      message={t('value.chart.failed')}
      action={{ label: t('common.tryAgain'), onPress: refetch }}
    />
  );
}

interface PeriodCardProps extends HistoryCardProps {
  snapshots: readonly Snapshot[];
  today: string;
  total: number;
  isOutdated: boolean;
}

function PeriodCard({
  period,
  onChangePeriod,
  snapshots,
  today,
  total,
  isOutdated,
}: PeriodCardProps) {
  const { t } = useTranslation();
  const { formatChange, formatRounded } = useMoneyFormat();
  const [selectedPoint, setSelectedPoint] = useState<ValuePoint | null>(null);
  const points = useMemo(
    () => selectPeriod(snapshots, period, { date: today, amount: total }),
    [period, snapshots, today, total],
  );
  const { total: totalChange, ...amountsByCause } = useMemo(() => splitChange(points), [points]);

  function getHeading(): string {
    if (!selectedPoint) return t(`value.periods.names.${period}`);
    // `today` is a UTC day, which can differ from the date on the phone.
    return selectedPoint.date === today
      ? t('value.chart.today')
      : formatUtcDate(selectedPoint.date);
  }

  return (
    <Card>
      <Column gap="xs">
        <AmountRow label={getHeading()}>
          <AppText variant="bodyStrong">
            {selectedPoint ? formatRounded(selectedPoint.amount) : formatChange(totalChange)}
          </AppText>
        </AmountRow>
        <ValueChart
          points={points}
          selectedDate={selectedPoint?.date}
          onSelect={setSelectedPoint}
        />
      </Column>
      <SegmentedControl
        options={VALUE_PERIODS.map((value) => ({
          value,
          label: t(`value.periods.labels.${value}`),
        }))}
        value={period}
        onChange={onChangePeriod}
      />
      <ChangeSplit amountsByCause={amountsByCause} />
      {isOutdated && (
        <AppText variant="caption" color="textMuted">
          {t('value.chart.outdated')}
        </AppText>
      )}
    </Card>
  );
}

/** Only price movement is coloured as a gain or a loss. */
function ChangeSplit({ amountsByCause }: { amountsByCause: Omit<PeriodChange, 'total'> }) {
  const { t } = useTranslation();
  const { formatChange } = useMoneyFormat();
  const change = roundParts(amountsByCause);
  const causes = [...CHANGE_CAUSES, 'unsynced'] as const;
  return (
    <Column gap="sm">
      <AmountRow label={t('value.change.price')}>
        <ChangeText amount={change.price} />
      </AmountRow>
      {causes
        .filter((cause) => cause !== 'price' && change[cause] !== 0)
        .map((cause) => (
          <AmountRow key={cause} label={t(`value.change.${cause}`)}>
            <AppText variant="detailStrong">{formatChange(change[cause])}</AppText>
          </AmountRow>
        ))}
    </Column>
  );
}

export function HistorySkeleton() {
  return (
    <Card>
      <Skeleton>
        <SkeletonBlock width="40%" />
        <SkeletonBlock height={CHART_HEIGHT + 20} />
        <SkeletonBlock height={40} radius={RADIUS.control} />
        <SkeletonBlock />
      </Skeleton>
    </Card>
  );
}
