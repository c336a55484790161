import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { parseLocalDate } from '@/core/localDate';
import type { Schemas } from '@/core/types';
import { useToday } from '@/hooks/useToday';
import { formatDate, joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { Touchable } from '@/ui/components/Touchable';
import { usePromptCalendar } from '@/ui/moderation/queries';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

export function PromptCalendar() {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <PagedList
      query={usePromptCalendar(today)}
      header={
        <AppText variant="detail" color="textMuted">
          {t('moderation.prompts.intro')}
        </AppText>
      }
      renderItem={(prompt) => <PromptRow prompt={prompt} isToday={prompt.date === today} />}
      emptyState={null}
    />
  );
}

function PromptRow({ prompt, isToday }: { prompt: Schemas['CalendarPrompt']; isToday: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { is_custom, answer_count } = prompt;
  const date = parseLocalDate(prompt.date);
  const dateColor = is_custom ? 'onAccent' : 'text';
  return (
    <Touchable onPress={() => router.push(`/moderation/prompt/${prompt.date}`)} style={styles.row}>
      <Column style={[styles.date, is_custom && styles.customDate]}>
        <AppText variant="tag" color={dateColor}>
          {formatDate(date, { month: 'short' })}
        </AppText>
        <AppText variant="heading" color={dateColor}>
          {date.getDate()}
        </AppText>
      </Column>
      <Column isFlexible>
        <AppText variant={is_custom ? 'bodyStrong' : 'body'}>{prompt.text}</AppText>
        <AppText variant="detail" color="textMuted">
          {joinDetails([
            isToday ? t('moderation.prompts.today') : formatDate(date, { weekday: 'long' }),
            t(is_custom ? 'moderation.prompts.custom' : 'moderation.prompts.rotation'),
            answer_count > 0 && t('moderation.prompts.answerCount', { count: answer_count }),
          ])}
        </AppText>
      </Column>
      <Icon icon={answer_count > 0 ? Lock : ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  date: {
    minWidth: 50,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  customDate: { backgroundColor: colors.accent },
}));
