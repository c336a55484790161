import { router, Stack } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnedRecords, useSpins } from '@/hooks/useCollection';
import { useRequestSync } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { ListCard } from '@/ui/components/Card';
import { EmptyCollection } from '@/ui/components/EmptyCollection';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { CoverCalendar } from '@/ui/listening/CoverCalendar';
import { DaySheet } from '@/ui/listening/DaySheet';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { MilestoneBadges } from '@/ui/listening/MilestoneBadges';
import { ReminderSettings } from '@/ui/listening/ReminderSettings';
import { RestoreStreakCard } from '@/ui/listening/RestoreStreakCard';
import { StreakSummary } from '@/ui/listening/StreakSummary';
import { SuggestionCard } from '@/ui/listening/SuggestionCard';
import { RecapSection } from '@/ui/recaps/RecapSection';
import { SyncBanner } from '@/ui/sync/SyncBanner';
import { RADIUS } from '@/ui/tokens';

export function ListeningScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen
        options={{
          title: t('listening.title'),
          headerRight: () => (
            <IconButton
              icon={Plus}
              accessibilityLabel={t('listening.picker.title')}
              onPress={() => router.push('/listening/log')}
            />
          ),
        }}
      />
      <FirstSyncGate isScreen skeleton={<ListeningSkeleton />}>
        <ListeningContent />
      </FirstSyncGate>
    </>
  );
}

function ListeningContent() {
  const { t } = useTranslation();
  const hasRecords = useOwnedRecords().length > 0;
  const spinCount = useSpins().length;
  const refreshControl = useRefreshControl(useRequestSync());
  const today = useToday();
  // The date outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [daySheet, setDaySheet] = useState({ date: today, isOpen: false });

  if (!hasRecords && spinCount === 0) {
    return (
      <ScrollScreen refreshControl={refreshControl}>
        <EmptyCollection purpose="listening" />
      </ScrollScreen>
    );
  }
  return (
    <>
      <ScrollScreen refreshControl={refreshControl}>
        <SyncBanner />
        <StreakSummary />
        <RestoreStreakCard />
        <CoverCalendar onSelectDate={(date) => setDaySheet({ date, isOpen: true })} />
        <SuggestionCard />
        {spinCount > 0 && <RecapSection />}
        <Section title={t('listening.milestone.section')}>
          <MilestoneBadges />
        </Section>
        <ReminderSettings />
        <ListCard>
          <ListRow
            icon={List}
            title={t('listening.history.title')}
            subtitle={formatSpinCount(spinCount)}
            onPress={() => router.push('/listening/history')}
          />
        </ListCard>
      </ScrollScreen>
      <DaySheet {...daySheet} onClose={() => setDaySheet({ ...daySheet, isOpen: false })} />
    </>
  );
}

function ListeningSkeleton() {
  return (
    <Skeleton>
      <Row gap="md">
        <SkeletonBlock width={60} height={60} radius={RADIUS.pill} />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="55%" height={42} />
          <SkeletonBlock width="80%" />
        </Column>
      </Row>
      <SkeletonBlock height={330} radius={RADIUS.card} />
      <SkeletonBlock height={160} radius={RADIUS.card} />
    </Skeleton>
  );
}
