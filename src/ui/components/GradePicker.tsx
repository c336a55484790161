import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDIA_GRADES, SLEEVE_GRADES } from '@/core/grades';
import type { MediaGrade, SleeveGrade } from '@/core/types';
import { type Choice, ChoiceList } from '@/ui/components/ChoiceList';
import { GradeChip } from '@/ui/components/GradeChip';
import { Column } from '@/ui/components/Layout';
import { SelectField } from '@/ui/components/SelectField';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';

interface GradesByKind {
  media: MediaGrade;
  sleeve: SleeveGrade;
}
type GradeKind = keyof GradesByKind;

interface GradePickerProps<Kind extends GradeKind> {
  kind: Kind;
  value?: GradesByKind[Kind] | null;
  onChange: (grade: GradesByKind[Kind] | null) => void;
  /** Leaves out the "Not graded" choice, so that `onChange` never gets null. */
  isRequired?: boolean;
}

/** A sheet of grades, each with one line of plain meaning. Choosing one closes it. */
export function GradeSheet<Kind extends GradeKind>({
  kind,
  value,
  onChange,
  isRequired,
  ...sheet
}: GradePickerProps<Kind> & SheetProps) {
  const { t } = useTranslation();
  const createChoice = (
    grade: SleeveGrade | null,
    meaning: string,
  ): Choice<SleeveGrade | null> => ({
    value: grade,
    title: t(grade ? `common.grade.names.${grade}` : 'common.grade.ungraded'),
    subtitle: meaning,
    leading: (
      <View style={styles.chipColumn}>
        <GradeChip label={grade && grade.length <= 3 ? grade : '—'} />
      </View>
    ),
  });
  const choices =
    kind === 'media'
      ? MEDIA_GRADES.map((grade) => createChoice(grade, t(`common.grade.mediaMeanings.${grade}`)))
      : SLEEVE_GRADES.map((grade) =>
          createChoice(grade, t(`common.grade.sleeveMeanings.${grade}`)),
        );
  if (!isRequired) choices.push(createChoice(null, t('common.grade.ungradedMeaning')));

  return (
    <Sheet {...sheet}>
      <ChoiceList
        choices={choices}
        value={value}
        onChange={(grade) => {
          sheet.onClose();
          onChange(grade as GradesByKind[Kind] | null);
        }}
      />
    </Sheet>
  );
}

/** A form field that shows a grade and opens the GradeSheet. */
export function GradeField<Kind extends GradeKind>({
  error,
  ...picker
}: GradePickerProps<Kind> & { error?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(picker.kind === 'media' ? 'common.grade.mediaTitle' : 'common.grade.sleeveTitle');
  return (
    <Column isFlexible>
      <SelectField
        label={label}
        valueText={picker.value}
        placeholder={t('common.grade.ungraded')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <GradeSheet {...picker} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chipColumn: { minWidth: 40, alignItems: 'center' },
});
