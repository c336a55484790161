import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getRestorableStreakDays } from '@/core/streak';
import { useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { SPACING } from '@/ui/tokens';

/** Renders nothing unless a spin for yesterday would restore a streak of several days. */
export function RestoreStreakCard() {
  const { t } = useTranslation();
  const dayCount = getRestorableStreakDays(useSpins(), useToday());
  if (dayCount < 2) return null;
  return (
    <Card style={styles.card}>
      <Column>
        <AppText variant="bodyStrong">{t('listening.restore.title')}</AppText>
        <AppText variant="detail" color="textMuted">
          {t('listening.restore.message', { dayCount })}
        </AppText>
      </Column>
      <Button
        label={t('listening.restore.action')}
        variant="secondary"
        isCompact
        onPress={() => router.push({ pathname: '/listening/log', params: { day: 'yesterday' } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
