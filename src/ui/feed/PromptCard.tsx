import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseLocalDate } from '@/core/localDate';
import type { Schemas } from '@/core/types';
import { useToday } from '@/hooks/useToday';
import { formatDate, joinDetails } from '@/i18n/format';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles, FixedScheme } from '@/ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

type Prompt = Schemas['Prompt'];

export function PromptSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={150} radius={RADIUS.card} />
    </Skeleton>
  );
}

/** The orange card with the question. `children` go below it. */
export function PromptQuestion({ prompt, children }: PropsWithChildren<{ prompt: Prompt }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isToday = useToday() === prompt.date;
  return (
    <View style={styles.card}>
      <FixedScheme scheme="light">
        <AppText variant="detailStrong">
          {joinDetails([
            t('feed.prompt.title'),
            !isToday && formatDate(parseLocalDate(prompt.date)),
          ])}
        </AppText>
        <AppText role="heading" variant="heading" style={styles.question}>
          {prompt.text}
        </AppText>
        {children}
      </FixedScheme>
    </View>
  );
}

/** With `onOpen`, the answer count is a link. */
export function PromptCard({ prompt, onOpen }: { prompt: Prompt; onOpen?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const answerCount = (
    <AppText variant="detailStrong">
      {t('feed.prompt.answerCount', { count: prompt.answer_count })}
    </AppText>
  );
  return (
    <PromptQuestion prompt={prompt}>
      <Row isWrapping style={styles.footer}>
        {onOpen ? (
          <Touchable role="link" onPress={() => onOpen()} style={styles.answers}>
            {answerCount}
            <Icon icon={ChevronRight} size={16} />
          </Touchable>
        ) : (
          answerCount
        )}
        <Button
          isCompact
          label={t('feed.prompt.answer')}
          isDisabled={!isOnline}
          onPress={() => router.push({ pathname: '/compose', params: { promptId: prompt.id } })}
        />
      </Row>
    </PromptQuestion>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
  question: { fontSize: 22, lineHeight: 26 },
  footer: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.xs,
  },
  answers: { flexGrow: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
}));
