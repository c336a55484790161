import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GENRES } from '@/core/genres';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { i18n } from '@/i18n';
import { useServices } from '@/providers/ServicesProvider';
import { hasErrorCode } from '@/services/api/errors';
import { AppText } from '@/ui/components/AppText';
import { GenreChips } from '@/ui/components/GenreChips';
import { Column } from '@/ui/components/Layout';
import { OnlineFormScreen } from '@/ui/components/OnlineFormScreen';
import { FormTextField } from '@/ui/components/TextField';
import { getErrorText } from '@/ui/errors';
import { playHaptic } from '@/ui/haptics';
import { useCreateRoom } from '@/ui/moderation/queries';
import { goBack } from '@/ui/navigation/goBack';
import { showToast } from '@/ui/toast';

const MAX_NAME_LENGTH = 60;
const MAX_TOPIC_LENGTH = 200;

const roomSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('moderation.rooms.nameRequired') }),
  topic: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('moderation.rooms.topicRequired') }),
  genres: z.array(z.enum(GENRES)),
});

export function RoomFormScreen() {
  const { t } = useTranslation();
  const [id] = useState(useServices().createId);
  const mutation = useCreateRoom();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(roomSchema),
    defaultValues: { name: '', topic: '', genres: [] },
  });
  const { field: genresField } = useController({ control, name: 'genres' });
  const { allowClose } = useDiscardConfirmation(formState.isDirty);
  const bannerError = hasErrorCode(mutation.error, 'room_name_taken') ? null : mutation.error;

  function createRoom(values: z.output<typeof roomSchema>): void {
    mutation.mutate(
      { id, ...values },
      {
        onSuccess: ({ name, topic, genres }) => {
          // After a lost response, the server returns the room of the earlier request.
          const isAsSent = JSON.stringify({ name, topic, genres }) === JSON.stringify(values);
          playHaptic('success');
          showToast({
            message: t(`moderation.rooms.${isAsSent ? 'created' : 'alreadyCreated'}`, { name }),
          });
          allowClose();
          goBack();
        },
        onError: (error) => {
          if (!hasErrorCode(error, 'room_name_taken')) return;
          setError('name', { message: getErrorText(error) }, { shouldFocus: true });
        },
      },
    );
  }

  return (
    <OnlineFormScreen
      submit={{
        label: t('moderation.rooms.create'),
        mutation: { isPending: mutation.isPending, error: bannerError },
        onPress: handleSubmit(createRoom),
      }}
    >
      <Stack.Screen options={{ title: t('moderation.rooms.new') }} />
      <FormTextField
        control={control}
        name="name"
        label={t('moderation.rooms.name')}
        placeholder={t('moderation.rooms.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('topic')}
      />
      <FormTextField
        control={control}
        name="topic"
        label={t('moderation.rooms.topic')}
        placeholder={t('moderation.rooms.topicPlaceholder')}
        maxLength={MAX_TOPIC_LENGTH}
        multiline
      />
      <Column>
        <AppText variant="detailStrong">{t('moderation.rooms.genres')}</AppText>
        <AppText variant="detail" color="textMuted">
          {t('moderation.rooms.genresHint')}
        </AppText>
      </Column>
      <GenreChips value={genresField.value} onChange={genresField.onChange} />
    </OnlineFormScreen>
  );
}
