import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEDIA_GRADES } from '@/core/grades';
import { getValueAtGrade } from '@/core/recordValue';
import type { MediaGrade, Valuation } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { GradeChip } from '@/ui/components/GradeChip';
import { Column, Row } from '@/ui/components/Layout';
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
            <Row style={styles.nameRow}>
              <AppText variant="detailStrong">{t(`common.grade.names.${grade}`)}</AppText>
              {valuation && <PriceTag value={getValueAtGrade(valuation, grade)} />}
            </Row>
            <AppText variant="caption" color="textMuted">
              {t(`common.grade.mediaMeanings.${grade}`)}
            </AppText>
          </Column>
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
    paddingVertical: SPACING.sm,
  },
  // A row keeps its height with any price or none, so that the grades never move.
  nameRow: { minHeight: 22, justifyContent: 'space-between' },
  chip: { minWidth: 42, alignItems: 'flex-start' },
});
