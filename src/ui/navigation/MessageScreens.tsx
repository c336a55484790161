import { type ErrorBoundaryProps, router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { Button } from '@/ui/components/Button';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

function MessageScreen(props: PropsWithChildren<{ title: string; message: string }>) {
  return (
    <View style={useStyles().screen}>
      <EmptyState illustration={<SleeveWithDisc size={150} />} {...props} />
    </View>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen title={t('common.notFound.title')} message={t('common.notFound.message')}>
      <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => {
    crashReporter.report(error);
    SplashScreen.hide();
  }, [crashReporter, error]);
  return (
    <MessageScreen title={t('common.crash.title')} message={t('common.crash.message')}>
      <Button label={t('common.tryAgain')} onPress={retry} />
    </MessageScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.background,
  },
}));
