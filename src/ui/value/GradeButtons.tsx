import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEDIA_GRADES } from '@/core/grades';
import { getValueAtGrade } from '@/core/recordValue';
import type { MediaGrade, Valuation } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { GradeChip } from '@/ui/components/GradeChip';
import { Column } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface GradeButtonsProps {
  valuation: Valuation | undefined;
  onPress: (grade: MediaGrade) => void;
}

/** A row for each media grade, with its meaning and what the record is worth at it. */
export function GradeButtons({ valuation, onPress }: GradeButtonsProps) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {MEDIA_GRADES.map((grade) => (
        <Touchable key={grade} onPress={() => onPress(grade)} style={styles.row}>
          <Column style={styles.chip}>
            <GradeChip label={grade} />
          </Column>
          <Column isFlexible>
            <AppText variant="detailStrong">{t(`common.grade.names.${grade}`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`common.grade.mediaMeanings.${grade}`)}
            </AppText>
          </Column>
          {valuation && <PriceTag value={getValueAtGrade(valuation, grade)} />}
        </Touchable>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm - 2,
  },
  chip: { minWidth: 38, alignItems: 'flex-start' },
});
