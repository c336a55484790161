import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type LocalDate, parseLocalDate } from '@/core/localDate';
import { listActivityBuckets } from '@/core/recapActivity';
import type { Period, PeriodKind } from '@/core/recapPeriod';
import { useSpins } from '@/hooks/useCollection';
import { formatDate, formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Section } from '@/ui/components/Section';
import { DAYS_PER_WEEK } from '@/ui/listening/calendarWeeks';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
/** Wider than a month's bars, whose labels overhang them. */
const LABEL_WIDTH = 32;

/** Longer numbers above adjacent bars would overlap. */
const MAX_LABELLED_COUNT = 99;

const AXIS_FORMATS: Record<PeriodKind, Intl.DateTimeFormatOptions> = {
  week: { weekday: 'narrow' },
  month: { day: 'numeric' },
  year: { month: 'narrow' },
};
const PEAK_FORMATS: Record<PeriodKind, Intl.DateTimeFormatOptions> = {
  week: { weekday: 'long' },
  month: { day: 'numeric', month: 'short' },
  year: { month: 'long' },
};

function formatLocalDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  return formatDate(parseLocalDate(date), options);
}

/** A hidden label keeps its height, so that all bars share one baseline. */
function BarLabel({ text, isVisible }: { text: string; isVisible: boolean }) {
  const styles = useStyles();
  return (
    <AppText
      variant="tag"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.label, !isVisible && styles.hiddenLabel]}
    >
      {text}
    </AppText>
  );
}

/** A bar chart of the period's spins. Its caption names the highest bar, for screen readers too. */
export function ActivitySection({ period }: { period: Period }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spins = useSpins();
  const buckets = useMemo(() => listActivityBuckets(spins, period), [spins, period]);
  const peak = buckets.reduce((highest, bucket) =>
    bucket.spinCount > highest.spinCount ? bucket : highest,
  );
  const unit = period.kind === 'year' ? 'month' : 'day';
  const isDense = period.kind === 'month';
  const showsEveryCount = !isDense && peak.spinCount <= MAX_LABELLED_COUNT;

  return (
    <Section title={t(`recaps.details.activity.${unit}`)}>
      <Card>
        <View aria-hidden style={[styles.chart, isDense && styles.denseChart]}>
          {buckets.map((bucket, index) => {
            const { startDate, spinCount } = bucket;
            const height = Math.max(MIN_BAR_HEIGHT, (spinCount / peak.spinCount) * MAX_BAR_HEIGHT);
            return (
              <View key={startDate} style={styles.column}>
                <BarLabel
                  text={formatNumber(spinCount)}
                  isVisible={showsEveryCount ? spinCount > 0 : bucket === peak}
                />
                <View
                  style={[
                    styles.bar,
                    spinCount === 0 && styles.emptyBar,
                    bucket === peak && styles.peakBar,
                    { height },
                  ]}
                />
                <BarLabel
                  text={formatLocalDate(startDate, AXIS_FORMATS[period.kind])}
                  isVisible={!isDense || index % DAYS_PER_WEEK === 0}
                />
              </View>
            );
          })}
        </View>
        <AppText variant="detail" color="textMuted">
          {t(`recaps.details.peak.${unit}`, {
            date: formatLocalDate(peak.startDate, PEAK_FORMATS[period.kind]),
            spins: formatSpinCount(peak.spinCount),
          })}
        </AppText>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  denseChart: { gap: SPACING.xs / 2 },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs },
  label: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, textAlign: 'center' },
  hiddenLabel: { opacity: 0 },
  bar: {
    alignSelf: 'stretch',
    borderTopLeftRadius: RADIUS.cover,
    borderTopRightRadius: RADIUS.cover,
    backgroundColor: colors.borderStrong,
  },
  emptyBar: { backgroundColor: colors.border },
  peakBar: { backgroundColor: colors.accent },
}));
