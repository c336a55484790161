import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/components/AppText';
import { FieldError } from '@/ui/components/FieldError';

const WARNING_COUNT = 100;

/** Renders nothing until a text is within WARNING_COUNT characters of its limit. */
export function CharacterCount({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  if (remainingCount > WARNING_COUNT) return null;
  if (remainingCount < 0) {
    return <FieldError message={t('feed.charactersOver', { count: -remainingCount })} />;
  }
  return (
    <AppText variant="detail" color="textMuted">
      {t('feed.charactersLeft', { count: remainingCount })}
    </AppText>
  );
}
