import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/services/api/errors';
import { useCodeRequest, useSendCode } from '@/ui/account/CodeRequestProvider';
import { emailSchema } from '@/ui/account/signInInput';
import { StepHeading } from '@/ui/account/StepHeading';
import { ErrorBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { ScrollScreen } from '@/ui/components/Screen';
import { FormTextField } from '@/ui/components/TextField';

export function EmailScreen() {
  const { t } = useTranslation();
  const previousRequest = useCodeRequest();
  const sendCode = useSendCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: previousRequest?.email ?? '' },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    sendCode.mutate(email, {
      onSuccess: () => router.navigate('/sign-in/code'),
      onError(error) {
        if (!hasErrorCode(error, 'invalid')) return;
        sendCode.reset();
        setError('email', { message: t('account.email.invalid') });
      },
    });
  });

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={sendCode.error} />
          <Button
            label={t(sendCode.error ? 'common.tryAgain' : 'account.email.action')}
            isBusy={sendCode.isPending}
            onPress={submitEmail}
          />
        </>
      }
    >
      <StepHeading title={t('account.email.title')} message={t('account.email.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        hint={t('account.email.hint')}
        onChange={() => sendCode.isError && sendCode.reset()}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => submitEmail()}
      />
    </ScrollScreen>
  );
}
