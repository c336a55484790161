import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useAccount } from '@/providers/UserProvider';
import { AvatarField } from '@/ui/account/AvatarField';
import { GenreTiles } from '@/ui/account/GenreTiles';
import { HandleField } from '@/ui/account/HandleField';
import {
  getIdentityValues,
  MAX_BIO_LENGTH,
  profileSchema,
  type ProfileValues,
} from '@/ui/account/profileForm';
import { useUpdateAccount } from '@/ui/account/queries';
import { SaveAccountButton } from '@/ui/account/SaveAccountButton';
import { AppText } from '@/ui/components/AppText';
import { OfflineBanner } from '@/ui/components/Banner';
import { FieldError } from '@/ui/components/FieldError';
import { Column } from '@/ui/components/Layout';
import { ScrollScreen } from '@/ui/components/Screen';
import { FormTextField } from '@/ui/components/TextField';
import { goBack } from '@/ui/navigation/goBack';
import { showToast } from '@/ui/toast';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const update = useUpdateAccount();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { ...getIdentityValues(account), bio: account.bio, genres: account.genres },
  });
  const { control, formState } = form;
  const bio = useWatch({ control, name: 'bio' });
  const { allowClose } = useDiscardConfirmation(formState.isDirty);
  const genresError = formState.errors.genres?.message;

  const saveProfile = form.handleSubmit((values) =>
    update.mutate(values, {
      onSuccess() {
        allowClose();
        goBack();
        showToast({ message: t('account.profile.saved') });
      },
    }),
  );

  return (
    <ScrollScreen
      footer={
        <>
          {/* The genres fill more than a screen, so their error stays beside the button. */}
          <FieldError message={genresError} />
          <SaveAccountButton label={t('common.save')} update={update} onPress={saveProfile} />
        </>
      }
    >
      <Stack.Screen options={{ title: t('account.profile.edit') }} />
      <OfflineBanner />
      <FormProvider {...form}>
        <AvatarField />
        <HandleField />
        <FormTextField
          control={control}
          name="bio"
          label={t('account.bio.label')}
          placeholder={t('account.bio.placeholder')}
          hint={t('account.bio.length', { length: bio.length, maxLength: MAX_BIO_LENGTH })}
          maxLength={MAX_BIO_LENGTH}
          multiline
        />
        <GenresField />
      </FormProvider>
    </ScrollScreen>
  );
}

function GenresField() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController<ProfileValues, 'genres'>({ name: 'genres' });
  return (
    <Column gap="xs">
      <AppText variant="detailStrong">{t('account.genres.label')}</AppText>
      <GenreTiles value={value} onChange={onChange} />
    </Column>
  );
}
