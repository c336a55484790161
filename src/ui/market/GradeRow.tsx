import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaGrade, SleeveGrade } from '@/core/types';
import { GradeChip } from '@/ui/components/GradeChip';
import { ListRow } from '@/ui/components/ListRow';

type GradeRowProps = { onPress?: () => void } & (
  { kind: 'media'; grade: MediaGrade | null } | { kind: 'sleeve'; grade: SleeveGrade | null }
);

const MAX_ABBREVIATION_LENGTH = 3;

/** A grade with its name and its line from the grade guide. */
export function GradeRow({ kind, grade, onPress }: GradeRowProps) {
  const { t } = useTranslation();
  const name = t(grade ? `common.grade.names.${grade}` : 'common.grade.ungraded');

  function getMeaning(): string | undefined {
    if (!grade) return onPress && t('market.form.chooseGrade');
    return kind === 'media'
      ? t(`common.grade.mediaMeanings.${grade}`)
      : t(`common.grade.sleeveMeanings.${grade}`);
  }

  return (
    <ListRow
      title={`${t(`common.grade.${kind}`)}: ${name}`}
      subtitle={getMeaning()}
      leading={
        <View aria-hidden style={styles.chipColumn}>
          <GradeChip label={grade && grade.length <= MAX_ABBREVIATION_LENGTH ? grade : '—'} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ chipColumn: { minWidth: 40, alignItems: 'center' } });
