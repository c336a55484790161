import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import type { CoverSource } from '@/ui/components/Cover';
import { RecordRow } from '@/ui/components/RecordRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { SubmitButton } from '@/ui/components/SubmitButton';
import { playHaptic } from '@/ui/haptics';
import { ConditionFields } from '@/ui/market/ConditionFields';
import {
  listingFormSchema,
  type ListingFormValues,
  PHOTO_COUNT_RANGE,
  toListingTerms,
} from '@/ui/market/listingFormSchema';
import { omitPhotos } from '@/ui/market/omitPhotos';
import { PhotoPickerGrid } from '@/ui/market/PhotoPickerGrid';
import type { ListingTerms } from '@/ui/market/queries';
import { TermsFields } from '@/ui/market/TermsFields';

interface ListingFormProps {
  record: CoverSource & { release_id: number | null; year: number | null };
  initialValues: ListingFormValues;
  submitLabel: string;
  onSubmit: (terms: ListingTerms) => Promise<void>;
  /** Leaves the form after `onSubmit` has succeeded. */
  onSaved: () => void;
}

export function ListingForm({
  record,
  initialValues,
  submitLabel,
  onSubmit,
  onSaved,
}: ListingFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues: initialValues,
  });
  const photos = useController({ control, name: 'photos' });
  const { allowClose } = useDiscardConfirmation(formState.isDirty);
  const [isUploading, setIsUploading] = useState(false);
  const hasInvalidFields = Object.keys(formState.errors).length > 0;
  const submission = useMutation({
    mutationFn: (values: ListingFormValues) => onSubmit(toListingTerms(values)),
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
  });

  function saveValues(values: ListingFormValues): void {
    submission.mutate(values, {
      onSuccess() {
        allowClose();
        onSaved();
      },
    });
  }

  return (
    <ScrollScreen
      footer={
        <>
          <OfflineBanner />
          {hasInvalidFields && (
            <Banner icon={CircleAlert} message={t('market.form.incomplete')} isError />
          )}
          <SubmitButton
            label={submitLabel}
            mutation={submission}
            isDisabled={isUploading}
            onPress={handleSubmit(saveValues, () => playHaptic('error'))}
          />
        </>
      }
    >
      <ListCard>
        <RecordRow record={omitPhotos(record)} />
      </ListCard>
      <Section title={t('market.form.photos')}>
        <AppText variant="detail" color="textMuted">
          {t('market.form.photosHint', { count: PHOTO_COUNT_RANGE.minimum })}
        </AppText>
        <PhotoPickerGrid
          photos={photos.field.value}
          onChange={photos.field.onChange}
          maxCount={PHOTO_COUNT_RANGE.maximum}
          error={photos.fieldState.error?.message}
          onUploadingChange={setIsUploading}
        />
      </Section>
      <ConditionFields control={control} />
      <TermsFields control={control} releaseId={record.release_id} />
    </ScrollScreen>
  );
}
