import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/components/AppText';

const WARNING_COUNT = 100;

/** Renders nothing until a text is within WARNING_COUNT characters of its limit. */
export function CharacterCount({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  if (remainingCount > WARNING_COUNT) return null;
  const isOver = remainingCount < 0;
  return (
    <AppText aria-live="polite" variant="caption" color={isOver ? 'danger' : 'textMuted'}>
      {t(isOver ? 'feed.charactersOver' : 'feed.charactersLeft', {
        count: Math.abs(remainingCount),
      })}
    </AppText>
  );
}
