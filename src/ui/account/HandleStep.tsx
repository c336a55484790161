import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/providers/UserProvider';
import { AvatarField } from '@/ui/account/AvatarField';
import { HandleField } from '@/ui/account/HandleField';
import { getIdentityValues, identitySchema } from '@/ui/account/profileForm';
import { useUpdateAccount } from '@/ui/account/queries';
import { SaveAccountButton } from '@/ui/account/SaveAccountButton';
import { StepHeading } from '@/ui/account/StepHeading';
import { ScrollScreen } from '@/ui/components/Screen';

export function HandleStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const update = useUpdateAccount();
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: getIdentityValues(useAccount()),
  });
  const saveIdentity = form.handleSubmit((values) => update.mutate(values, { onSuccess: onDone }));

  return (
    <ScrollScreen
      footer={
        <SaveAccountButton label={t('account.continue')} update={update} onPress={saveIdentity} />
      }
    >
      <StepHeading
        title={t('account.setup.handleTitle')}
        message={t('account.setup.handleMessage')}
      />
      <FormProvider {...form}>
        <AvatarField />
        <HandleField onSubmit={saveIdentity} />
      </FormProvider>
    </ScrollScreen>
  );
}
