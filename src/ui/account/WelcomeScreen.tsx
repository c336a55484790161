import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionState } from '@/providers/SessionProvider';
import { WelcomeWall } from '@/ui/account/WelcomeWall';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { Logo } from '@/ui/components/Logo';
import { FixedScheme } from '@/ui/theme';
import { DARK_COLORS, SPACING } from '@/ui/tokens';

const { background } = DARK_COLORS;
const TRANSPARENT_BACKGROUND = `${background}00`;
const STATUS_BAR_SCRIM = `${background}B3`;
const NARROW_SCREEN_WIDTH = 360;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { endReason } = useSessionState();
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const isFocused = useIsFocused();

  return (
    <FixedScheme scheme="dark">
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        <WelcomeWall />
        <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
          <LinearGradient colors={[TRANSPARENT_BACKGROUND, background]} style={styles.fade} />
          <Column gap="md" style={styles.text}>
            <Logo size={32} />
            <AppText role="heading" variant={isNarrow ? 'title' : 'display'}>
              {t('account.welcome.title')}
            </AppText>
            {endReason === 'expired' || endReason === 'accountDeleted' ? (
              <Banner
                icon={LogOut}
                title={t(`account.welcome.${endReason}.title`)}
                message={t(`account.welcome.${endReason}.message`)}
              />
            ) : (
              <AppText color="textMuted">{t('account.welcome.message')}</AppText>
            )}
          </Column>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.xl }]}>
          <Button
            label={t('account.welcome.action')}
            onPress={() => router.navigate('/sign-in/email')}
          />
        </View>
        <LinearGradient
          colors={[STATUS_BAR_SCRIM, TRANSPARENT_BACKGROUND]}
          style={[styles.statusBarScrim, { height: top * 1.6 }]}
        />
      </View>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: background },
  scrollContent: { flexGrow: 1, justifyContent: 'flex-end' },
  // The overlap hides a hairline of the wall at fractional pixel densities.
  fade: { flexGrow: 1, minHeight: 120, maxHeight: 220, marginBottom: -1 },
  text: { paddingHorizontal: SPACING.xl, backgroundColor: background },
  footer: { padding: SPACING.xl, backgroundColor: background },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
