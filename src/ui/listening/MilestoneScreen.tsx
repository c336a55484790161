import { Stack } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LocalDate } from '@/core/localDate';
import { listMilestoneDates, type Milestone } from '@/core/milestones';
import { useSpins } from '@/hooks/useCollection';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Column } from '@/ui/components/Layout';
import { ScrollScreen } from '@/ui/components/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { Confetti } from '@/ui/listening/Confetti';
import { MilestoneCard } from '@/ui/listening/MilestoneCard';
import { MilestoneProgress } from '@/ui/listening/MilestoneProgress';
import { CARD_SIZE } from '@/ui/recaps/ShareCardFrame';
import { useShareCard } from '@/ui/recaps/useShareCard';
import { RADIUS } from '@/ui/tokens';

/** The card's share of the window's height, which leaves room for the heading and Share. */
const CARD_HEIGHT_FRACTION = 0.58;

/** Celebrates a milestone that has been reached, and shows the progress towards any other. */
export function MilestoneScreen({ milestone }: { milestone: Milestone }) {
  const { t } = useTranslation();
  const dates = listMilestoneDates(useSpins(), milestone);
  return (
    <>
      <Stack.Screen options={{ title: t('listening.milestone.screenTitle') }} />
      <FirstSyncGate
        isScreen
        skeleton={
          <Skeleton>
            <SkeletonBlock height={480} radius={RADIUS.card} />
          </Skeleton>
        }
      >
        {dates.length > 0 ? (
          <Celebration milestone={milestone} dates={dates} />
        ) : (
          <MilestoneProgress milestone={milestone} />
        )}
      </FirstSyncGate>
    </>
  );
}

function Celebration({ milestone, dates }: { milestone: Milestone; dates: LocalDate[] }) {
  const { t } = useTranslation();
  const { shareCard, isSharing, exportView } = useShareCard();
  const cardHeight = useWindowDimensions().height * CARD_HEIGHT_FRACTION;
  const renderCard = (width: number) => (
    <MilestoneCard milestone={milestone} dates={dates} width={width} />
  );
  return (
    <>
      <ScrollScreen
        footer={
          <Button
            label={t('listening.milestone.share')}
            icon={Share}
            isBusy={isSharing}
            onPress={() => shareCard(renderCard)}
          />
        }
      >
        <Column gap="xs">
          <AppText role="heading" variant="title" style={styles.centered}>
            {t('listening.milestone.title', { dayCount: milestone })}
          </AppText>
          <AppText color="textMuted" style={styles.centered}>
            {t(`listening.milestone.message_${milestone}`)}
          </AppText>
        </Column>
        <View style={styles.card}>
          {renderCard((cardHeight * CARD_SIZE.width) / CARD_SIZE.height)}
        </View>
      </ScrollScreen>
      <Confetti />
      {exportView}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  card: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
});
