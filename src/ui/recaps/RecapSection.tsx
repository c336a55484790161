import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type LocalDate, parseLocalDate } from '@/core/localDate';
import { countSpins } from '@/core/recap';
import {
  getPeriod,
  getPreviousPeriod,
  type Period,
  PERIOD_KINDS,
  type PeriodKind,
} from '@/core/recapPeriod';
import type { Spin } from '@/core/types';
import { useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';
import { getFirstWeekday } from '@/i18n/firstWeekday';
import { formatDate, formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Row } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { Touchable } from '@/ui/components/Touchable';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { FixedScheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const TILE_COLORS: Record<PeriodKind, string> = {
  week: '#0F2A47',
  month: '#B12E1D',
  year: '#5B3A8C',
};

/** Returns the current period, except that January shows the past year if it had spins. */
function getTilePeriod(kind: PeriodKind, today: LocalDate, spins: readonly Spin[]): Period {
  const period = getPeriod(kind, today, getFirstWeekday());
  if (kind !== 'year' || parseLocalDate(today).getMonth() > 0) return period;
  const previousYear = getPreviousPeriod(period);
  return countSpins(spins, previousYear) > 0 ? previousYear : period;
}

function RecapTile({ kind }: { kind: PeriodKind }) {
  const { t } = useTranslation();
  const spins = useSpins();
  const period = getTilePeriod(kind, useToday(), spins);
  const count = countSpins(spins, period);
  const startTime = parseLocalDate(period.startDate);
  const name =
    kind === 'week'
      ? t('recaps.thisWeek')
      : formatDate(startTime, kind === 'month' ? { month: 'long' } : { year: 'numeric' });
  return (
    <Touchable
      aria-label={t('recaps.tileLabel', { period: name, spins: formatSpinCount(count) })}
      style={[styles.tile, { backgroundColor: TILE_COLORS[kind] }]}
      onPress={() => router.push({ pathname: '/recaps', params: { kind, date: period.startDate } })}
    >
      <AppText variant="title">{formatNumber(count)}</AppText>
      <AppText variant="detail">{t('recaps.spinUnit', { count })}</AppText>
      <AppText variant="detailStrong">{name}</AppText>
    </Touchable>
  );
}

/** The spins of the week, the month and the year. Each tile opens that period's recap. */
export function RecapSection() {
  const { t } = useTranslation();
  return (
    <Section
      title={t('recaps.title')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/recaps') }}
    >
      <FixedScheme scheme="dark">
        <Row isWrapping style={styles.row}>
          {PERIOD_KINDS.map((kind) => (
            <RecapTile key={kind} kind={kind} />
          ))}
        </Row>
      </FixedScheme>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  // The basis is the content's width, so that large text wraps the row instead of a word.
  tile: { flexGrow: 1, minWidth: '30%', padding: SPACING.md, borderRadius: RADIUS.card },
});
