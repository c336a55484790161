import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Streak } from '@/core/streak';
import { AppText } from '@/ui/components/AppText';
import { Column, Row } from '@/ui/components/Layout';
import { StreakFlame } from '@/ui/listening/StreakFlame';
import { useStreak } from '@/ui/listening/useStreak';
import { SPACING } from '@/ui/tokens';

const STATUS_COLORS = { atRisk: 'accentText', safe: 'success', ended: 'text' } as const;

function getStatus({ currentDays, isAtRisk }: Streak): keyof typeof STATUS_COLORS {
  if (currentDays === 0) return 'ended';
  return isAtRisk ? 'atRisk' : 'safe';
}

export function StreakSummary() {
  const { t } = useTranslation();
  const streak = useStreak();
  const status = getStatus(streak);
  return (
    <Row gap="md" style={styles.summary}>
      <StreakFlame size={60} isActive={streak.currentDays > 0} />
      {streak.lastSpinDate === null ? (
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {t('listening.streak.firstTitle')}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {t('listening.streak.firstMessage')}
          </AppText>
        </Column>
      ) : (
        <Column isFlexible>
          <AppText role="heading" variant="display">
            {t('listening.dayCount', { count: streak.currentDays })}
          </AppText>
          <AppText variant="detail" color="textMuted">
            <AppText variant="detailStrong" color={STATUS_COLORS[status]}>
              {t(`listening.streak.${status}`)}
            </AppText>
            {' · '}
            {t('listening.streak.longest', { dayCount: streak.longestDays })}
          </AppText>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACING.xs } });
