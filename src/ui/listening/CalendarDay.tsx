import { StyleSheet, View } from 'react-native';

import { type LocalDate, parseLocalDate } from '@/core/localDate';
import { formatNumber, joinDetails } from '@/i18n/format';
import { formatDay } from '@/i18n/formatDay';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { Touchable } from '@/ui/components/Touchable';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { useDayRecord } from '@/ui/listening/useDayRecord';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  spinCount: number;
  size: number;
  onPress: () => void;
}

/** Shows the day's most-played cover, or its number. A day still to come cannot be pressed. */
export function CalendarDay({ date, today, spinCount, size, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const record = useDayRecord(date);
  const isToday = date === today;
  const dimensions = { width: size, height: size };
  const dayNumber = (
    <AppText
      variant={isToday ? 'detailStrong' : 'detail'}
      color={isToday ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={1.4}
    >
      {formatNumber(parseLocalDate(date).getDate())}
    </AppText>
  );

  if (date > today && spinCount === 0) {
    return (
      <View aria-hidden style={[styles.day, styles.future, dimensions]}>
        {dayNumber}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={joinDetails([formatDay(date, today), formatSpinCount(spinCount), record?.title])}
      hitSlop={SPACING.xs / 2}
      onPress={() => onPress()}
      style={[styles.day, dimensions]}
    >
      {record ? <Cover source={record} size={size} /> : dayNumber}
      {isToday && (
        <View style={[StyleSheet.absoluteFill, styles.today, spinCount === 0 && styles.unplayed]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.surfaceMuted,
  },
  future: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  today: { borderWidth: 2, borderRadius: RADIUS.cover, borderColor: colors.accent },
  unplayed: { borderStyle: 'dashed' },
}));
