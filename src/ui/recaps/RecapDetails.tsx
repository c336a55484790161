import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Recap } from '@/core/recap';
import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card, ListCard } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { Touchable } from '@/ui/components/Touchable';
import { GenreMixSection } from '@/ui/recaps/GenreMixSection';
import { formatSpinCount } from '@/ui/recaps/recapText';
import { type ColorName, GUTTER, SPACING } from '@/ui/tokens';

const FIRST_PLAY_COVER_SIZE = 108;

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

function TopArtists({ topArtists }: Pick<Recap, 'topArtists'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('recaps.details.topArtists')}>
      <ListCard>
        {topArtists.map(({ item: artist, spinCount }, index) => (
          <ListRow
            key={artist}
            title={artist}
            value={formatSpinCount(spinCount)}
            leading={
              <AppText variant="heading" color="textMuted" style={styles.rank}>
                {formatNumber(index + 1)}
              </AppText>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

function FirstPlays({ recap: { firstPlays, firstPlayCount: count } }: { recap: Recap }) {
  const { t } = useTranslation();
  return (
    <Section title={t('recaps.details.firstPlays')}>
      <AppText color="textMuted">
        {count > 0
          ? t('recaps.details.firstPlayCount', { count })
          : t('recaps.details.noFirstPlays')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.covers}
        contentContainerStyle={styles.coversContent}
      >
        {firstPlays.map(({ item: record }) => (
          <Touchable
            key={record.id}
            style={styles.firstPlay}
            onPress={record.deleted ? undefined : () => router.push(`/record/${record.id}`)}
            role={record.deleted ? 'none' : 'button'}
          >
            <Cover source={record} size={FIRST_PLAY_COVER_SIZE} />
            <AppText variant="detailStrong" numberOfLines={2} style={styles.firstPlayTitle}>
              {record.title}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {record.artist}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

/** The figures below the card, which are not part of the shared image. */
export function RecapDetails({ recap }: { recap: Recap }) {
  return (
    <>
      <Statistics recap={recap} />
      {recap.topArtists.length > 0 && <TopArtists topArtists={recap.topArtists} />}
      {recap.genres.length > 0 && <GenreMixSection genres={recap.genres} />}
      <FirstPlays recap={recap} />
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { alignItems: 'stretch' },
  statistic: { flex: 1, gap: 0 },
  rank: { minWidth: SPACING.lg },
  covers: { marginHorizontal: -GUTTER },
  coversContent: { gap: SPACING.md, paddingHorizontal: GUTTER },
  firstPlay: { width: FIRST_PLAY_COVER_SIZE },
  firstPlayTitle: { marginTop: SPACING.xs },
});
