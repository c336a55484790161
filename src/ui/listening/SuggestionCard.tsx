import { router } from 'expo-router';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import { suggestRecord } from '@/core/suggestRecord';
import { useOwnedRecords, useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { playHaptic } from '@/ui/haptics';
import { formatLastPlayed } from '@/ui/listening/formatLastPlayed';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { SPACING } from '@/ui/tokens';

const COVER_SIZE = 72;

/** Suggests a record to play. Renders nothing for an empty collection. */
export function SuggestionCard() {
  const { t } = useTranslation();
  const records = useOwnedRecords();
  const spins = useSpins();
  const today = useToday();
  const logSpin = useLogSpin();
  const [recordId, setRecordId] = useState(
    () => suggestRecord(records, spins, today, Math.random())?.id,
  );
  const record = records.find(({ id }) => id === recordId) ?? records[0];
  if (!record) return null;
  const statistics = getSpinStatisticsByRecordId(spins).get(record.id);

  const suggestAnother = () => {
    playHaptic('selection');
    const otherRecords = records.filter((candidate) => candidate !== record);
    setRecordId(suggestRecord(otherRecords, spins, today, Math.random())?.id);
  };

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('listening.suggestion.title')}
      </AppText>
      <Touchable onPress={() => router.push(`/record/${record.id}`)}>
        <Row gap="md">
          <SleeveWithDisc
            key={record.id}
            size={COVER_SIZE}
            variant={record.variant}
            turnCount={statistics?.spinCount}
          >
            <Cover source={record} size={COVER_SIZE} />
          </SleeveWithDisc>
          <Column isFlexible aria-live="polite">
            <AppText variant="caption" color="textMuted">
              {statistics
                ? t('listening.suggestion.lastPlayed', {
                    date: formatLastPlayed(statistics.lastSpin, today),
                  })
                : t('listening.suggestion.neverPlayed')}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {record.title}
            </AppText>
            <AppText variant="detail" color="textMuted" numberOfLines={1}>
              {record.artist}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      <Row style={styles.actions}>
        <Button
          label={t('listening.logSpin')}
          style={styles.logButton}
          onPress={() => void logSpin(record)}
        />
        {records.length > 1 && (
          <IconButton
            icon={Shuffle}
            variant="secondary"
            accessibilityLabel={t('listening.suggestion.shuffle')}
            onPress={suggestAnother}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  actions: { alignItems: 'stretch' },
  logButton: { flex: 1 },
});
