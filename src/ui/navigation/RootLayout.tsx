import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/i18n';
import { SessionProvider, useSessionState } from '@/providers/SessionProvider';
import { FONT_ASSETS } from '@/ui/fonts';
import { useColors, useIsDark } from '@/ui/theme';

export function RootLayout() {
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const { background, text, border, accentText: primary, accent: notification } = colors;
  const themeColors = { background, card: background, text, border, primary, notification };

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={{ ...baseTheme, colors: themeColors }}>
            <SessionProvider>
              <StatusBar style="auto" />
              <RootNavigator />
            </SessionProvider>
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootNavigator() {
  const { isLoaded, account } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(user)" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
