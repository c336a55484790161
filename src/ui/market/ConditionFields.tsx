import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/components/Card';
import { FieldError } from '@/ui/components/FieldError';
import { GradeSheet } from '@/ui/components/GradePicker';
import { SwitchRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { FormTextField } from '@/ui/components/TextField';
import { GradeRow } from '@/ui/market/GradeRow';
import type { ListingFormValues } from '@/ui/market/listingFormSchema';

/** Both grades beside their lines from the grade guide. Changing one revokes the confirmation. */
export function ConditionFields({ control }: { control: Control<ListingFormValues> }) {
  const { t } = useTranslation();
  const [openKind, setOpenKind] = useState<'media' | 'sleeve' | null>(null);
  const grades = {
    media: useController({ control, name: 'media_grade' }).field,
    sleeve: useController({ control, name: 'sleeve_grade' }).field,
  };
  const confirmation = useController({ control, name: 'areGradesConfirmed' });
  const error = confirmation.fieldState.error?.message;

  return (
    <Section title={t('market.detail.condition')}>
      <ListCard>
        <GradeRow kind="media" grade={grades.media.value} onPress={() => setOpenKind('media')} />
        <GradeRow kind="sleeve" grade={grades.sleeve.value} onPress={() => setOpenKind('sleeve')} />
        <SwitchRow
          title={t('market.form.confirmGrades')}
          isOn={confirmation.field.value}
          isDisabled={!grades.media.value || !grades.sleeve.value}
          onChange={confirmation.field.onChange}
        />
      </ListCard>
      <FieldError message={error} />
      <FormTextField
        control={control}
        name="condition_notes"
        label={t('market.form.notes')}
        placeholder={t('market.form.notesPlaceholder')}
        multiline
      />
      {(['media', 'sleeve'] as const).map((kind) => (
        <GradeSheet
          key={kind}
          kind={kind}
          title={t(`common.grade.${kind}Title`)}
          isRequired
          value={grades[kind].value}
          isOpen={openKind === kind}
          onClose={() => setOpenKind(null)}
          onChange={(grade) => {
            if (grade === grades[kind].value) return;
            grades[kind].onChange(grade);
            confirmation.field.onChange(false);
          }}
        />
      ))}
    </Section>
  );
}
