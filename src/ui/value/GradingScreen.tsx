import { Stack } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findValuation } from '@/core/recordValue';
import type { CollectionRecord } from '@/core/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useValuations } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Cover } from '@/ui/components/Cover';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Column, Row } from '@/ui/components/Layout';
import { ProgressBar } from '@/ui/components/ProgressBar';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { goBack } from '@/ui/navigation/goBack';
import { AmountRow } from '@/ui/value/AmountRow';
import { GradeButtons } from '@/ui/value/GradeButtons';
import { type GradingQueue, useGradingQueue } from '@/ui/value/useGradingQueue';

const COVER_SIZE = 112;

/** Grades the ungraded records with one tap each, the most valuable first. */
export function GradingScreen() {
  const { t } = useTranslation();
  const queue = useGradingQueue();
  const { record } = queue;
  const valuations = useValuations();
  const footer = (
    <Row>
      <Button
        label={t('common.undo')}
        icon={Undo2}
        variant="secondary"
        isDisabled={queue.gradedCount + queue.skippedCount === 0}
        onPress={queue.undoDecision}
        style={styles.footerButton}
      />
      {record ? (
        <Button
          label={t('value.queue.skip')}
          icon={SkipForward}
          variant="secondary"
          onPress={() => queue.gradeRecord(null)}
          style={styles.footerButton}
        />
      ) : (
        <Button label={t('common.done')} onPress={goBack} style={styles.footerButton} />
      )}
    </Row>
  );

  return (
    <>
      <Stack.Screen options={{ title: t('value.queue.title') }} />
      <FirstSyncGate isScreen skeleton={<ListSkeleton />}>
        <ScrollScreen footer={footer}>
          {record ? (
            <>
              <Progress queue={queue} />
              <RecordHeader record={record} />
              <GradeButtons
                valuation={findValuation(record, valuations)}
                onPress={queue.gradeRecord}
              />
            </>
          ) : (
            <Outcome queue={queue} />
          )}
        </ScrollScreen>
      </FirstSyncGate>
    </>
  );
}

function Progress({ queue }: { queue: GradingQueue }) {
  const { t } = useTranslation();
  const { formatRounded } = useMoneyFormat();
  const decidedCount = queue.gradedCount + queue.skippedCount;
  return (
    <Column gap="xs">
      <AmountRow label={t('value.queue.remaining', { count: queue.remainingCount })}>
        {queue.addedAmount > 0 && (
          <AppText variant="detailStrong">
            {t('value.queue.added', { amount: formatRounded(queue.addedAmount) })}
          </AppText>
        )}
      </AmountRow>
      <ProgressBar
        fraction={decidedCount / (decidedCount + queue.remainingCount)}
        accessibilityLabel={t('value.queue.progress')}
      />
    </Column>
  );
}

/** Its lines are capped so that the grades stay under the thumb from one record to the next. */
function RecordHeader({ record }: { record: CollectionRecord }) {
  useAnnouncement(joinDetails([record.title, record.artist]));
  return (
    <Row gap="lg">
      <Cover source={record} size={COVER_SIZE} />
      <Column isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {record.title}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {record.artist}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails([
            record.shelf_location,
            record.label,
            record.catno,
            record.year,
            record.variant,
          ])}
        </AppText>
      </Column>
    </Row>
  );
}

function Outcome({ queue: { gradedCount, skippedCount, addedAmount } }: { queue: GradingQueue }) {
  const { t } = useTranslation();
  const { formatRounded } = useMoneyFormat();
  const sentences = [
    gradedCount > 0 && t('value.queue.gradedCount', { count: gradedCount }),
    addedAmount > 0 && t('value.queue.addedTotal', { amount: formatRounded(addedAmount) }),
    skippedCount > 0 && t('value.queue.skippedCount', { count: skippedCount }),
  ].filter(Boolean);
  return (
    <EmptyState
      icon={CircleCheck}
      title={t(skippedCount > 0 ? 'value.queue.skippedTitle' : 'value.queue.doneTitle')}
      message={sentences.join(' ') || t('value.queue.nothingToGrade')}
    />
  );
}

const styles = StyleSheet.create({ footerButton: { flex: 1 } });
