import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Photo, Schemas } from '@/core/types';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { i18n } from '@/i18n';
import { AppText } from '@/ui/components/AppText';
import { OnlineFormScreen } from '@/ui/components/OnlineFormScreen';
import { Section } from '@/ui/components/Section';
import { FormTextField } from '@/ui/components/TextField';
import { PhotoPickerGrid } from '@/ui/market/PhotoPickerGrid';
import { goBack } from '@/ui/navigation/goBack';

const MAX_REASON_LENGTH = 2000;
const MAX_PHOTO_COUNT = 8;

const disputeSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('orders.dispute.reasonRequired') }),
});

interface DisputeFormProps {
  /** The screen closes when this resolves, and shows the error when it rejects. */
  onSubmit: (dispute: Schemas['DisputeCreateRequest']) => Promise<unknown>;
}

/** The screen on which a party to an order or a trade opens a dispute. */
export function DisputeForm({ onSubmit }: DisputeFormProps) {
  const { t } = useTranslation();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(disputeSchema),
    defaultValues: { reason: '' },
  });
  const { allowClose } = useDiscardConfirmation(formState.isDirty || photos.length > 0);
  const submission = useMutation({
    mutationFn: (reason: string) => onSubmit({ reason, photo_ids: photos.map(({ id }) => id) }),
    onSuccess() {
      allowClose();
      goBack();
    },
  });

  return (
    <OnlineFormScreen
      submit={{
        label: t('orders.dispute.submit'),
        mutation: submission,
        isDisabled: isUploading,
        onPress: handleSubmit(({ reason }) => submission.mutate(reason)),
      }}
    >
      <Stack.Screen options={{ title: t('orders.dispute.title') }} />
      <AppText color="textMuted">{t('orders.dispute.intro')}</AppText>
      <FormTextField
        control={control}
        name="reason"
        label={t('orders.dispute.reasonLabel')}
        placeholder={t('orders.dispute.reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <Section title={t('orders.dispute.photosTitle')}>
        <AppText variant="detail" color="textMuted">
          {t('orders.dispute.photosHint')}
        </AppText>
        <PhotoPickerGrid
          photos={photos}
          onChange={setPhotos}
          onUploadingChange={setIsUploading}
          maxCount={MAX_PHOTO_COUNT}
        />
      </Section>
    </OnlineFormScreen>
  );
}
