import { useTranslation } from 'react-i18next';

import { GradeChip } from '@/ui/components/GradeChip';

export interface Grades {
  media_grade: string | null;
  sleeve_grade: string | null;
}

/** The labelled media and sleeve grades, for a wrapping Row. */
export function GradeChips({
  grades: { media_grade: media, sleeve_grade: sleeve },
}: {
  grades: Grades;
}) {
  const { t } = useTranslation();
  return (
    <>
      <GradeChip
        label={media ? `${t('common.grade.media')} ${media}` : t('common.grade.ungraded')}
      />
      {sleeve && <GradeChip label={`${t('common.grade.sleeve')} ${sleeve}`} />}
    </>
  );
}
