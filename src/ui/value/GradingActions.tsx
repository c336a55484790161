import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Layout';
import { GradeUngradedButton } from '@/ui/value/GradeUngradedButton';

/** The two ways to grade the ungraded records. */
export function GradingActions() {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      <Button
        label={t('value.ungraded.oneByOne')}
        isCompact
        onPress={() => router.push('/value/grading')}
      />
      <GradeUngradedButton isCompact />
    </Row>
  );
}
