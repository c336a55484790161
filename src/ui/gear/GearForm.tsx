import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Gear } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { AppText } from '@/ui/components/AppText';
import { ErrorBanner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { Column, Row } from '@/ui/components/Layout';
import { PhotoSourceSheet } from '@/ui/components/PhotoSourceSheet';
import { ScrollScreen } from '@/ui/components/Screen';
import { FormTextField } from '@/ui/components/TextField';
import { GEAR_TYPES, getGearName } from '@/ui/gear/gearDetails';
import { gearFormSchema, type GearFormValues, toFormValues } from '@/ui/gear/gearFormSchema';
import { GearPicture } from '@/ui/gear/GearPicture';
import { playHaptic } from '@/ui/haptics';
import { goBack } from '@/ui/navigation/goBack';
import { showErrorToast, showToast } from '@/ui/toast';

/** Edits `gear`, which must not change while the form is open, or creates gear without it. */
export function GearForm({ gear }: { gear?: Gear }) {
  const { t } = useTranslation();
  const repository = useRepositories().gear;
  const confirm = useConfirm();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(gearFormSchema),
    defaultValues: toFormValues(gear),
  });
  const [type, photoUri] = useWatch({ control, name: ['type', 'photoUri'] });
  const { allowClose } = useDiscardConfirmation(formState.isDirty);
  const setPhotoUri = (uri: string | null) => setValue('photoUri', uri, { shouldDirty: true });

  function closeForm(): void {
    allowClose();
    goBack();
  }

  const save = useMutation({
    mutationFn: (values: GearFormValues) => {
      if (!gear) return repository.create(values);
      const isPhotoChanged = values.photoUri !== toFormValues(gear).photoUri;
      return repository.update(gear, isPhotoChanged ? values : { ...values, photoUri: undefined });
    },
    onSuccess: () => {
      playHaptic('success');
      closeForm();
    },
  });

  async function deleteGear(deletedGear: Gear): Promise<void> {
    const isConfirmed = await confirm({
      title: t('gear.delete.title', { name: getGearName(deletedGear) }),
      message: t('gear.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await repository.remove(deletedGear.id);
    showToast({ message: t('gear.delete.done') });
    closeForm();
  }

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={t('common.save')}
            isBusy={save.isPending || save.isSuccess}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
        </>
      }
    >
      <OfflineBanner areEditsSaved />
      <Row gap="lg">
        <GearPicture
          type={type}
          size={128}
          photo={photoUri === null ? null : { url: photoUri, gearName: t(`gear.types.${type}`) }}
        />
        <Column gap="sm" isFlexible>
          <Button
            label={t(photoUri ? 'gear.photo.change' : 'common.photo.add')}
            icon={Camera}
            variant="secondary"
            isCompact
            onPress={() => setIsPhotoSheetOpen(true)}
          />
          {photoUri !== null && (
            <Button
              label={t('gear.photo.remove')}
              variant="destructive"
              isCompact
              onPress={() => setPhotoUri(null)}
            />
          )}
        </Column>
      </Row>
      <Column gap="xs">
        <AppText variant="detailStrong">{t('gear.fields.type')}</AppText>
        <Row isWrapping role="radiogroup" aria-label={t('gear.fields.type')}>
          {GEAR_TYPES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`gear.types.${option}`)}
              isSelected={option === type}
              onPress={() => setValue('type', option, { shouldDirty: true })}
            />
          ))}
        </Row>
      </Column>
      <FormTextField
        control={control}
        name="brand"
        label={t('gear.fields.brand')}
        placeholder={t(`gear.brandExamples.${type}`)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormTextField
        control={control}
        name="model"
        label={t('gear.fields.model')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('gear.fields.notes')}
        placeholder={t('gear.fields.notesPlaceholder')}
        multiline
      />
      {gear && (
        <Button
          label={t('gear.delete.action')}
          icon={Trash2}
          variant="destructive"
          onPress={() => deleteGear(gear).catch(showErrorToast)}
        />
      )}
      <PhotoSourceSheet
        isOpen={isPhotoSheetOpen}
        onClose={() => setIsPhotoSheetOpen(false)}
        onPick={setPhotoUri}
      />
    </ScrollScreen>
  );
}
