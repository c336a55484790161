import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type LocalDate, parseLocalDate } from '@/core/localDate';
import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { ScrollScreen } from '@/ui/components/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { SubmitButton } from '@/ui/components/SubmitButton';
import { FormTextField } from '@/ui/components/TextField';
import { playHaptic } from '@/ui/haptics';
import { useCalendarPrompt, useSetPrompt } from '@/ui/moderation/queries';
import { goBack } from '@/ui/navigation/goBack';
import { createThemedStyles } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { RADIUS, SPACING } from '@/ui/tokens';

const MAX_PROMPT_LENGTH = 200;

const promptSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('moderation.prompts.textRequired') }),
});

export function PromptFormScreen({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const query = useCalendarPrompt(date);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={110} radius={RADIUS.card} />
      <SkeletonBlock height={96} radius={RADIUS.control} />
    </Skeleton>
  );
  return (
    <>
      <Stack.Screen options={{ title: t('moderation.prompts.title') }} />
      <QueryScreen query={query} skeleton={skeleton}>
        {(prompt) => <PromptForm prompt={prompt} />}
      </QueryScreen>
    </>
  );
}

function PromptForm({ prompt }: { prompt: Schemas['CalendarPrompt'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useSetPrompt(prompt.date);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(promptSchema),
    defaultValues: { text: prompt.is_custom ? prompt.text : '' },
  });
  const draftText = useWatch({ control, name: 'text' });
  const { allowClose } = useDiscardConfirmation(formState.isDirty);
  const isLocked = prompt.answer_count > 0;

  function savePrompt(text: string | null): void {
    mutation.mutate(text, {
      onSuccess: () => {
        playHaptic('success');
        showToast({ message: t(text ? 'moderation.prompts.saved' : 'moderation.prompts.cleared') });
        allowClose();
        goBack();
      },
    });
  }

  async function clearPrompt(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('moderation.prompts.clearTitle'),
      message: t('moderation.prompts.clearMessage'),
      confirmLabel: t('moderation.prompts.clear'),
      isDestructive: true,
    });
    if (isConfirmed) savePrompt(null);
  }

  return (
    <ScrollScreen
      footer={
        !isLocked && (
          <SubmitButton
            label={t('common.save')}
            mutation={mutation}
            onPress={handleSubmit(({ text }) => savePrompt(text))}
          />
        )
      }
    >
      <OfflineBanner />
      <Column gap="xs" style={styles.preview}>
        <AppText variant="detailStrong" color="onAccent">
          {formatDate(parseLocalDate(prompt.date), {
            weekday: 'long',
            day: 'numeric',
            month: 'long',
          })}
        </AppText>
        <AppText variant="heading" color="onAccent">
          {(!isLocked && draftText.trim()) || prompt.text}
        </AppText>
      </Column>
      {isLocked ? (
        <Banner icon={Lock} message={t('moderation.prompts.locked')} />
      ) : (
        <FormTextField
          control={control}
          name="text"
          label={t('moderation.prompts.textLabel')}
          maxLength={MAX_PROMPT_LENGTH}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          multiline
        />
      )}
      {prompt.is_custom && !isLocked && (
        <Card>
          <Column gap="xs">
            <AppText variant="detailStrong" color="textMuted">
              {t('moderation.prompts.rotationLabel')}
            </AppText>
            <AppText>{prompt.rotation_text}</AppText>
          </Column>
          <Button
            label={t('moderation.prompts.clear')}
            variant="secondary"
            isDisabled={!isOnline || mutation.isPending}
            onPress={clearPrompt}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.accent },
}));
