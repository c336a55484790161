import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Recap } from '@/core/recap';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Row } from '@/ui/components/Layout';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { ActivitySection } from '@/ui/recaps/ActivitySection';
import { FirstPlaysSection } from '@/ui/recaps/FirstPlaysSection';
import { GenreMixSection } from '@/ui/recaps/GenreMixSection';
import { TopArtistsSection, TopRecordsSection } from '@/ui/recaps/RankingSections';
import type { ColorName } from '@/ui/tokens';

function Statistic({ value, label, color }: { value: string; label: string; color?: ColorName }) {
  return (
    <Card accessible style={styles.statistic}>
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

function Statistics({ recap }: { recap: Recap }) {
  const { t } = useTranslation();
  const { spinCountChange: change, isInProgress, period } = recap;
  const spins = formatSpinCount(Math.abs(change));
  const changeKey = change > 0 ? 'more' : 'fewer';
  return (
    <Row style={styles.statistics}>
      <Statistic
        value={t(`recaps.details.${change === 0 ? 'noChange' : changeKey}`, { spins })}
        label={t(`recaps.details.${isInProgress ? 'changeSoFar' : 'change'}.${period.kind}`)}
        color={change > 0 ? 'success' : 'text'}
      />
      <Statistic
        value={t('recaps.details.daysPlayed', {
          playedCount: recap.playedDayCount,
          dayCount: recap.elapsedDayCount,
        })}
        label={t('recaps.details.daysPlayedLabel', { count: recap.elapsedDayCount })}
      />
    </Row>
  );
}

/** The figures below the card, which are not part of the shared image. */
export function RecapDetails({ recap }: { recap: Recap }) {
  return (
    <>
      <Statistics recap={recap} />
      <ActivitySection period={recap.period} />
      <TopRecordsSection topRecords={recap.topRecords} />
      {recap.topArtists.length > 0 && <TopArtistsSection topArtists={recap.topArtists} />}
      {recap.genres.length > 0 && <GenreMixSection genres={recap.genres} />}
      <FirstPlaysSection recap={recap} />
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { alignItems: 'stretch' },
  statistic: { flex: 1, gap: 0 },
});
