import { FlashList } from '@shopify/flash-list';
import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalDate } from '@/core/localDate';
import { useSpins } from '@/hooks/useCollection';
import { useRequestSync } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/i18n/formatDay';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ListCardItem } from '@/ui/components/Card';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Row } from '@/ui/components/Layout';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { type HistoryItem, listHistoryItems } from '@/ui/listening/historyItems';
import { SpinRow } from '@/ui/listening/SpinRow';
import { SyncBanner } from '@/ui/sync/SyncBanner';
import { GUTTER, SPACING } from '@/ui/tokens';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const items = listHistoryItems(useSpins());
  const refreshControl = useRefreshControl(useRequestSync());
  return (
    <>
      <Stack.Screen options={{ title: t('listening.history.title') }} />
      <FirstSyncGate isScreen skeleton={<ListSkeleton />}>
        <FlashList
          data={items}
          keyExtractor={(item) => (item.type === 'day' ? item.date : item.spin.id)}
          getItemType={(item) => item.type}
          renderItem={renderHistoryItem}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={SyncBanner}
          ListEmptyComponent={NoSpinsState}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + SPACING.xl }}
        />
      </FirstSyncGate>
    </>
  );
}

function renderHistoryItem({ item }: { item: HistoryItem }) {
  if (item.type === 'day') return <DayHeading date={item.date} spinCount={item.spinCount} />;
  return (
    <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
      <SpinRow spin={item.spin} />
    </ListCardItem>
  );
}

function DayHeading({ date, spinCount }: { date: LocalDate; spinCount: number }) {
  return (
    <Row style={styles.heading}>
      <AppText role="heading" variant="heading" style={styles.headingText}>
        {formatDay(date, useToday())}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {formatSpinCount(spinCount)}
      </AppText>
    </Row>
  );
}

function NoSpinsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SleeveWithDisc size={150} />}
      title={t('listening.history.emptyTitle')}
      message={t('listening.history.emptyMessage')}
    >
      <Button label={t('listening.picker.title')} onPress={() => router.push('/listening/log')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  headingText: { flex: 1 },
});
