import { router, Stack } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/core/localDate';
import { calculateRecap } from '@/core/recap';
import { getPeriod, type PeriodKind } from '@/core/recapPeriod';
import { useCollection, useSpins } from '@/hooks/useCollection';
import { useRequestSync } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { getFirstWeekday } from '@/i18n/firstWeekday';
import { useAccount } from '@/providers/UserProvider';
import { Button } from '@/ui/components/Button';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { ScrollScreen } from '@/ui/components/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { CardCarousel, usePreviewSize } from '@/ui/recaps/CardCarousel';
import { type CardStyle, RecapCard } from '@/ui/recaps/cards/RecapCard';
import { PeriodPicker } from '@/ui/recaps/PeriodPicker';
import { RecapDetails } from '@/ui/recaps/RecapDetails';
import { useShareCard } from '@/ui/recaps/useShareCard';
import { RADIUS } from '@/ui/tokens';

interface RecapsScreenProps {
  initialKind: PeriodKind;
  /** A day of the period to open. A missing or future date opens the current period. */
  initialDate?: LocalDate;
}

export function RecapsScreen({ initialKind, initialDate }: RecapsScreenProps) {
  const { t } = useTranslation();
  const today = useToday();
  const spins = useSpins();
  const records = useCollection((state) => state.records);
  const hasSynced = useCollection((state) => state.hasSynced);
  const { handle } = useAccount();
  const refreshControl = useRefreshControl(useRequestSync());
  const { shareCard, isSharing, exportView } = useShareCard();
  const [cardStyle, setCardStyle] = useState<CardStyle>('spotlight');
  const [period, setPeriod] = useState(() =>
    getPeriod(
      initialKind,
      initialDate && initialDate < today ? initialDate : today,
      getFirstWeekday(),
    ),
  );
  const recap = useMemo(
    () => calculateRecap({ period, today, spins, records }),
    [period, today, spins, records],
  );

  const hasCard = hasSynced && recap.topRecords.length > 0;
  const handleText = handle ? t('recaps.card.handle', { handle }) : '';
  const renderCard = (style: CardStyle, width: number) => (
    <RecapCard cardStyle={style} recap={recap} handleText={handleText} width={width} />
  );

  return (
    <>
      <Stack.Screen options={{ title: t('recaps.title') }} />
      <ScrollScreen
        refreshControl={refreshControl}
        footer={
          hasCard && (
            <Button
              label={t('recaps.share')}
              icon={Share}
              isBusy={isSharing}
              onPress={() => shareCard((width) => renderCard(cardStyle, width))}
            />
          )
        }
      >
        <PeriodPicker period={period} onChange={setPeriod} />
        {hasCard && (
          <>
            <CardCarousel value={cardStyle} onChange={setCardStyle} renderCard={renderCard} />
            <RecapDetails recap={recap} />
          </>
        )}
        {!hasCard && (
          <FirstSyncGate skeleton={<CardSkeleton />}>
            <NoSpins isPast={period.endDate < today} />
          </FirstSyncGate>
        )}
      </ScrollScreen>
      {exportView}
    </>
  );
}

function CardSkeleton() {
  const previewSize = usePreviewSize();
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock {...previewSize} radius={RADIUS.card} />
      </Skeleton>
    </View>
  );
}

function NoSpins({ isPast }: { isPast: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SleeveWithDisc size={150} />}
      title={t('recaps.empty.title')}
      message={t(isPast ? 'recaps.empty.past' : 'recaps.empty.current')}
    >
      {!isPast && (
        <Button label={t('recaps.empty.action')} onPress={() => router.push('/listening/log')} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ skeleton: { alignItems: 'center' } });
