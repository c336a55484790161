import { FlashList } from '@shopify/flash-list';
import { router, Stack } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getUngradedRange, listGradingQueue, type UnvaluedCause } from '@/core/collectionValue';
import { findValuation } from '@/core/recordValue';
import type { CollectionRecord } from '@/core/types';
import { useCollection, useValuations } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useRequestSync } from '@/hooks/useSync';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ListCardItem } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Column } from '@/ui/components/Layout';
import { GradeAndValue, RecordRow } from '@/ui/components/RecordRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { GUTTER, SPACING } from '@/ui/tokens';
import { formatValueRange } from '@/ui/value/format';
import { GradingActions } from '@/ui/value/GradingActions';
import { useCauseTexts } from '@/ui/value/useCauseTexts';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

/** The records that have no value because of `cause`, with the remedy. */
export function UnvaluedScreen({ cause }: { cause: UnvaluedCause }) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useRequestSync());
  const { title, message } = useCauseTexts()(cause);
  const unvaluedRecords = useCollectionValue().unvaluedRecords[cause];
  const valuations = useValuations();
  const records = useMemo(
    () =>
      cause === 'needsGrade' ? listGradingQueue(unvaluedRecords, valuations) : unvaluedRecords,
    [cause, unvaluedRecords, valuations],
  );

  return (
    <>
      <Stack.Screen options={{ title }} />
      <FirstSyncGate isScreen skeleton={<ListSkeleton />}>
        {records.length === 0 ? (
          <NoRecordsLeft />
        ) : (
          <FlashList
            data={records}
            keyExtractor={({ id }) => id}
            // Arriving prices reorder the rows, which must not scroll the header away.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={{
              paddingHorizontal: GUTTER,
              paddingBottom: bottom + SPACING.xl,
            }}
            ListHeaderComponent={
              <Column gap="md" style={styles.header}>
                <AppText color="textMuted">{message}</AppText>
                {cause === 'needsGrade' && <GradingActions />}
              </Column>
            }
            renderItem={({ item, index }) => (
              <ListCardItem isFirst={index === 0} isLast={index === records.length - 1}>
                <UnvaluedRow record={item} cause={cause} />
              </ListCardItem>
            )}
          />
        )}
      </FirstSyncGate>
    </>
  );
}

function UnvaluedRow({ record, cause }: { record: CollectionRecord; cause: UnvaluedCause }) {
  const { t } = useTranslation();
  const money = useMoneyFormat();
  const range = getUngradedRange(
    useCollection(({ valuations }) => findValuation(record, valuations)),
  );

  if (cause === 'needsMatch' || cause === 'noPrice') {
    const action = cause === 'needsMatch' ? 'match' : 'correct';
    const button = (
      <Button
        label={t(`value.unvalued.${action}`)}
        accessibilityLabel={t(`value.unvalued.${action}Label`, { title: record.title })}
        variant="secondary"
        isCompact
        onPress={() => router.push(`/record/${record.id}/match`)}
      />
    );
    return (
      <RecordRow
        record={record}
        detail={joinDetails([record.label, record.catno])}
        trailing={button}
      />
    );
  }
  return (
    <RecordRow
      record={record}
      trailing={
        range ? (
          <AppText variant="price">{formatValueRange(range, money)}</AppText>
        ) : (
          <GradeAndValue record={record} />
        )
      }
      onPress={() => router.push(`/record/${record.id}`)}
    />
  );
}

function NoRecordsLeft() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={CircleCheck}
        title={t('value.unvalued.emptyTitle')}
        message={t('value.unvalued.emptyMessage')}
      >
        <Button label={t('value.unvalued.back')} onPress={() => router.dismissTo('/value')} />
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg } });
