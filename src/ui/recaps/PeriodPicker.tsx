import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  type Period,
  PERIOD_KINDS,
} from '@/core/recapPeriod';
import { groupSpinsByDate } from '@/core/spinsByDate';
import { useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';
import { AppText } from '@/ui/components/AppText';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { formatPeriod } from '@/ui/recaps/recapText';
import { SPACING } from '@/ui/tokens';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Steps between the period of the first spin and the current one. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const spinDates = [...groupSpinsByDate(useSpins()).keys()];
  const isPast = period.endDate < today;
  return (
    <View style={styles.picker}>
      <SegmentedControl
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`recaps.kinds.${kind}`) }))}
        value={period.kind}
        onChange={(kind) =>
          onChange(getPeriod(kind, isPast ? period.endDate : today, period.firstWeekday))
        }
      />
      <Row style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t(`recaps.previous.${period.kind}`)}
          isDisabled={!spinDates.some((date) => date < period.startDate)}
          onPress={() => onChange(getPreviousPeriod(period))}
        />
        <AppText role="heading" aria-live="polite" variant="bodyStrong" style={styles.name}>
          {formatPeriod(period)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t(`recaps.next.${period.kind}`)}
          isDisabled={!isPast}
          onPress={() => onChange(getNextPeriod(period))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginBottom: -SPACING.md },
  stepper: { marginHorizontal: -SPACING.sm },
  name: { flex: 1, textAlign: 'center' },
});
