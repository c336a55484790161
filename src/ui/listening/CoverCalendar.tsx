import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '@/core/localDate';
import { groupSpinsByDate } from '@/core/spinsByDate';
import { useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';
import { getFirstWeekday } from '@/i18n/firstWeekday';
import { formatDate } from '@/i18n/format';
import { formatMonth } from '@/i18n/formatDay';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { CalendarDay } from '@/ui/listening/CalendarDay';
import { DAYS_PER_WEEK, listCalendarWeeks } from '@/ui/listening/calendarWeeks';
import { GUTTER, SPACING } from '@/ui/tokens';

/** The screen's gutter, and the card's padding and border. */
const SIDE_INSET = GUTTER + SPACING.md + 1;

export function CoverCalendar({ onSelectDate }: { onSelectDate: (date: LocalDate) => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const spinsByDate = groupSpinsByDate(useSpins());
  const [monthOffset, setMonthOffset] = useState(0);
  const gridWidth = useWindowDimensions().width - 2 * SIDE_INSET;
  const daySize = (gridWidth - (DAYS_PER_WEEK - 1) * SPACING.xs) / DAYS_PER_WEEK;

  const monthTime = addMonths(parseLocalDate(today), monthOffset);
  const yearAndMonth = toLocalDate(monthTime).slice(0, 7);
  const firstDate = `${yearAndMonth}-01`;
  const weeks = listCalendarWeeks(monthTime, getFirstWeekday());
  // Yesterday is always reachable, because a spin can be logged for it.
  const hasEarlierDates = [addLocalDays(today, -1), ...spinsByDate.keys()].some(
    (date) => date < firstDate,
  );

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <AppText role="heading" variant="heading" aria-live="polite" style={styles.title}>
          {formatMonth(firstDate, today)}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('listening.calendar.previous')}
          isDisabled={!hasEarlierDates}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('listening.calendar.next')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row aria-hidden gap="xs">
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="caption" color="textMuted" style={styles.weekday}>
            {formatDate(parseLocalDate(date), { weekday: 'narrow' })}
          </AppText>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="xs">
          {week.map((date) =>
            date.startsWith(yearAndMonth) ? (
              <CalendarDay
                key={date}
                date={date}
                today={today}
                spinCount={spinsByDate.get(date)?.length ?? 0}
                size={daySize}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={date} style={{ width: daySize }} />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.xs },
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.xs },
  weekday: { flex: 1, textAlign: 'center' },
});
