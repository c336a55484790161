import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/providers/SessionProvider';
import { hasErrorCode } from '@/services/api/errors';
import { CodeField } from '@/ui/account/CodeField';
import { type CodeRequest, useCodeRequest, useSendCode } from '@/ui/account/CodeRequestProvider';
import { CODE_LENGTH } from '@/ui/account/signInInput';
import { StepHeading } from '@/ui/account/StepHeading';
import { useSecondsUntil } from '@/ui/account/useSecondsUntil';
import { AppText } from '@/ui/components/AppText';
import { Banner, ErrorBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { ScrollScreen } from '@/ui/components/Screen';
import { getErrorText } from '@/ui/errors';
import { playHaptic } from '@/ui/haptics';
import { TOUCH_TARGET } from '@/ui/tokens';

const RESEND_DELAY_MS = 30_000;

function isCodeRefused(error: unknown): boolean {
  return hasErrorCode(error, 'wrong_code') || hasErrorCode(error, 'expired_code');
}

export function CodeScreen() {
  const request = useCodeRequest();
  return request ? <CodeForm {...request} /> : <Redirect href="/sign-in/email" />;
}

function CodeForm({ email, sentAtMs }: CodeRequest) {
  const { t } = useTranslation();
  const session = useSession();
  const [code, setCode] = useState('');
  const resend = useSendCode();
  const signIn = useMutation({
    mutationFn: (enteredCode: string) => session.signIn(email, enteredCode),
    onMutate: () => resend.reset(),
    onSuccess: () => playHaptic('success'),
    onError(error) {
      playHaptic('error');
      if (isCodeRefused(error)) setCode('');
    },
  });
  const isRefused = isCodeRefused(signIn.error);
  const requestError = isRefused ? null : signIn.error;

  function changeCode(newCode: string) {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) signIn.mutate(newCode);
    else signIn.reset();
  }

  function resendCode() {
    resend.mutate(email, {
      onSuccess: () => {
        setCode('');
        signIn.reset();
      },
    });
  }

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={resend.error ?? requestError} />
          <Button
            label={t(requestError ? 'common.tryAgain' : 'account.code.action')}
            isBusy={signIn.isPending}
            isDisabled={code.length < CODE_LENGTH}
            onPress={() => signIn.mutate(code)}
          />
        </>
      }
    >
      <StepHeading title={t('account.code.title')} message={t('account.code.message', { email })} />
      <CodeField
        code={code}
        error={isRefused ? getErrorText(signIn.error) : undefined}
        onChange={changeCode}
      />
      {resend.isSuccess && <Banner icon={MailCheck} message={t('account.code.resent')} />}
      <AppText variant="detail" color="textMuted">
        {t('account.code.spamHint')}
      </AppText>
      <Column gap="xs">
        <ResendButton
          key={sentAtMs}
          enabledAtMs={hasErrorCode(signIn.error, 'expired_code') ? 0 : sentAtMs + RESEND_DELAY_MS}
          isBusy={resend.isPending}
          onPress={resendCode}
        />
        <Button
          label={t('account.code.changeEmail')}
          variant="plain"
          onPress={() => router.dismissTo('/sign-in/email')}
        />
      </Column>
    </ScrollScreen>
  );
}

interface ResendButtonProps {
  enabledAtMs: number;
  isBusy: boolean;
  onPress: () => void;
}

function ResendButton({ enabledAtMs, ...button }: ResendButtonProps) {
  const { t } = useTranslation();
  const count = useSecondsUntil(enabledAtMs);
  if (count === 0)
    return <Button {...button} label={t('account.code.resend')} variant="secondary" />;
  return (
    <View style={styles.countdown}>
      <AppText color="textMuted" style={styles.countdownText}>
        {t('account.code.resendCountdown', { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_TARGET + 2, justifyContent: 'center' },
  countdownText: { textAlign: 'center' },
});
