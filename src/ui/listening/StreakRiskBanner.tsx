import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { useStreak } from '@/ui/listening/useStreak';
import { SPACING } from '@/ui/tokens';

/** Renders nothing unless the streak ends at midnight. */
export function StreakRiskBanner() {
  const { t } = useTranslation();
  const { currentDays, isAtRisk } = useStreak();
  if (!isAtRisk) return null;
  return (
    <Card style={styles.card}>
      <Icon icon={Flame} size={26} color="accentText" />
      <Column isFlexible>
        <AppText variant="bodyStrong">
          {t('listening.risk.title', { dayCount: currentDays })}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {t('listening.risk.message')}
        </AppText>
      </Column>
      <Button
        label={t('listening.risk.action')}
        isCompact
        onPress={() => router.push('/listening')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
