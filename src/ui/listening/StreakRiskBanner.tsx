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
export function StreakRiskBanner({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { currentDays, isAtRisk } = useStreak();
  if (!isAtRisk) return null;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <Icon icon={Flame} size={isCompact ? 20 : 26} color="accentText" />
      <Column isFlexible>
        <AppText variant={isCompact ? 'detailStrong' : 'bodyStrong'}>
          {t('listening.risk.title', { dayCount: currentDays })}
        </AppText>
        {!isCompact && (
          <AppText variant="detail" color="textMuted">
            {t('listening.risk.message')}
          </AppText>
        )}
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
  compactCard: { gap: SPACING.sm, paddingVertical: SPACING.xs + 2, paddingRight: SPACING.xs + 2 },
});
