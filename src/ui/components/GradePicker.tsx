import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEDIA_GRADES, SLEEVE_GRADES } from '@/core/grades';
import type { MediaGrade, SleeveGrade } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { type Choice, ChoiceList } from '@/ui/components/ChoiceList';
import { FieldError } from '@/ui/components/FieldError';
import { GradeChip } from '@/ui/components/GradeChip';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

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
  const styles = useStyles();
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
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(picker.kind === 'media' ? 'common.grade.mediaTitle' : 'common.grade.sleeveTitle');
  const gradeText = picker.value ?? t('common.grade.ungraded');
  return (
    <Column gap="xs" isFlexible>
      <AppText variant="detailStrong">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${gradeText}`}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <AppText
          variant={picker.value ? 'bodyStrong' : 'body'}
          color={picker.value ? 'text' : 'textMuted'}
          style={styles.fieldText}
        >
          {gradeText}
        </AppText>
        <Icon icon={ChevronDown} color="textMuted" />
      </Touchable>
      <FieldError message={error} />
      <GradeSheet {...picker} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chipColumn: { minWidth: 40, alignItems: 'center' },
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  fieldText: { flex: 1 },
}));
