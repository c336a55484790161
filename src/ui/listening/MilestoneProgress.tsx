import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { addLocalDays, type LocalDate } from '@/core/localDate';
import type { Milestone } from '@/core/milestones';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { Column } from '@/ui/components/Layout';
import { ProgressBar } from '@/ui/components/ProgressBar';
import { ScrollScreen } from '@/ui/components/Screen';
import { useDayRecord } from '@/ui/listening/useDayRecord';
import { useStreak } from '@/ui/listening/useStreak';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, RADIUS, SPACING } from '@/ui/tokens';

const COLUMN_COUNTS: Record<Milestone, number> = { 7: 4, 30: 6, 100: 10, 365: 17 };
const CELL_GAP = 3;
/** The screen's gutter, and the card's padding and border. */
const SIDE_INSET = GUTTER + SPACING.lg + 1;

/** The progress towards a milestone: one cell a day, with covers for the days of the current streak. */
export function MilestoneProgress({ milestone }: { milestone: Milestone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentDays, lastSpinDate } = useStreak();
  const label = t('listening.milestone.progress', { current: currentDays, dayCount: milestone });
  const columnCount = COLUMN_COUNTS[milestone];
  const availableWidth = useWindowDimensions().width - 2 * SIDE_INSET;
  const size = Math.floor((availableWidth + CELL_GAP) / columnCount) - CELL_GAP;
  const gridWidth = columnCount * (size + CELL_GAP) - CELL_GAP;

  return (
    <ScrollScreen>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t('listening.milestone.remaining', { count: milestone - currentDays })}
        </AppText>
        <AppText color="textMuted">
          {t('listening.milestone.pendingMessage', { dayCount: milestone })}
        </AppText>
      </Column>
      <Card>
        <AppText variant="bodyStrong">{label}</AppText>
        <ProgressBar fraction={currentDays / milestone} accessibilityLabel={label} />
        <View aria-hidden style={[styles.grid, { width: gridWidth }]}>
          {Array.from({ length: milestone }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === currentDays && styles.nextCell,
                { width: size, height: size },
              ]}
            >
              {lastSpinDate !== null && index < currentDays && (
                <DayCover date={addLocalDays(lastSpinDate, index + 1 - currentDays)} size={size} />
              )}
            </View>
          ))}
        </View>
      </Card>
    </ScrollScreen>
  );
}

function DayCover({ date, size }: { date: LocalDate; size: number }) {
  const record = useDayRecord(date);
  return record && <Cover source={record} size={size} />;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  cell: { borderRadius: RADIUS.cover, backgroundColor: colors.surfaceMuted },
  nextCell: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
}));
