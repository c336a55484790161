import { Stack } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { roundSubtotals } from '@/core/collectionValue';
import { listValuedRecords } from '@/core/valueBreakdown';
import type { ValuePeriod } from '@/core/valueHistory';
import { useOwnedRecords, useValuations } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { joinDetails } from '@/i18n/format';
import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { Card } from '@/ui/components/Card';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { EmptyCollection } from '@/ui/components/EmptyCollection';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Column } from '@/ui/components/Layout';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import {
  DecadeSection,
  GenreSection,
  MostValuableSection,
  PurchaseSection,
} from '@/ui/value/BreakdownSections';
import { GradingActions } from '@/ui/value/GradingActions';
import { HistoryCard, HistorySkeleton } from '@/ui/value/HistoryCard';
import { MoverSection } from '@/ui/value/MoverSection';
import { useRefreshValue } from '@/ui/value/queries';
import { SourceSection } from '@/ui/value/SourceSection';
import { TotalText } from '@/ui/value/TotalText';
import { UngradedSummary } from '@/ui/value/UngradedSummary';
import { UnvaluedSection } from '@/ui/value/UnvaluedSection';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

export function ValueScreen() {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useRefreshValue());
  const hasRecords = useOwnedRecords().length > 0;
  return (
    <>
      <Stack.Screen options={{ title: t('value.title') }} />
      <FirstSyncGate isScreen skeleton={<ValueSkeleton />}>
        <ScrollScreen refreshControl={refreshControl}>
          <OfflineBanner areEditsSaved />
          {hasRecords ? <ValueContent /> : <EmptyCollection purpose="value" />}
        </ScrollScreen>
      </FirstSyncGate>
    </>
  );
}

function ValueContent() {
  const { t } = useTranslation();
  const hasEstimates = useAccount().estimates_available;
  const [period, setPeriod] = useState<ValuePeriod>('quarter');
  const { ungradedCount } = useCollectionValue();
  const records = useOwnedRecords();
  const valuations = useValuations();
  const valuedRecords = useMemo(
    () => listValuedRecords(records, valuations),
    [records, valuations],
  );
  const hasValues = valuedRecords.length > 0;

  return (
    <>
      <Summary />
      {!hasEstimates && <Banner icon={Info} message={t('value.noEstimates')} />}
      <HistoryCard period={period} onChangePeriod={setPeriod} />
      {ungradedCount > 0 && (
        <Card>
          <UngradedSummary />
          <GradingActions />
        </Card>
      )}
      {hasValues && (
        <>
          <MostValuableSection valuedRecords={valuedRecords} />
          <MoverSection direction="risers" period={period} />
          <MoverSection direction="fallers" period={period} />
          <GenreSection valuedRecords={valuedRecords} />
          <DecadeSection valuedRecords={valuedRecords} />
          <PurchaseSection valuedRecords={valuedRecords} />
          <SourceSection />
        </>
      )}
      <UnvaluedSection />
      {hasEstimates && <DiscogsAttribution />}
    </>
  );
}

function Summary() {
  const { t } = useTranslation();
  const { formatRounded } = useMoneyFormat();
  const value = useCollectionValue();
  const { community, estimated, recordCount, valuedCount } = value;
  const subtotals = roundSubtotals(value);
  return (
    <Column accessible>
      <TotalText />
      {valuedCount > 0 && (
        <AppText variant="detail" color="textMuted">
          {joinDetails([
            community.recordCount > 0 &&
              t('value.summary.community', { amount: formatRounded(subtotals.community) }),
            estimated.recordCount > 0 &&
              t('value.summary.estimated', { amount: formatRounded(subtotals.estimated) }),
          ])}
        </AppText>
      )}
      <AppText variant="detail" color="textMuted">
        {t('value.valuedCount', { valuedCount, count: recordCount })}
      </AppText>
    </Column>
  );
}

function ValueSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock width={180} height={42} />
        <SkeletonBlock width="75%" />
        <SkeletonBlock width="45%" />
      </Skeleton>
      <HistorySkeleton />
      <ListSkeleton rowCount={3} />
    </>
  );
}
