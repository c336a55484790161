import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/ui/components/AppText';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { goBack } from '@/ui/navigation/goBack';
import { FixedScheme } from '@/ui/theme';
import { DARK_COLORS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface DarkHeaderProps {
  title: string;
  action?: ReactNode;
  /** The opacity of the bar and its title. The buttons are always opaque. */
  opacity?: SharedValue<number>;
}

export const DARK_HEADER_HEIGHT = TOUCH_TARGET + SPACING.xs;

/** Replaces the native header on a screen whose picture extends under the status bar. */
export function DarkHeader({ title, action, opacity }: DarkHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity?.get() ?? 1 }));
  return (
    <FixedScheme scheme="dark">
      {/* Android would still mount a centred title in the hidden header. */}
      <Stack.Screen options={{ headerShown: false, headerTitleAlign: 'left', title }} />
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
        <Row style={styles.bar}>
          <IconButton icon={ChevronLeft} accessibilityLabel={t('common.back')} onPress={goBack} />
          <Animated.View aria-hidden={!!opacity} style={[styles.title, fadeStyle]}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.titleText}>
              {title}
            </AppText>
          </Animated.View>
          {action ?? <View style={styles.actionSpacer} />}
        </Row>
      </View>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: { backgroundColor: DARK_COLORS.background },
  bar: { height: DARK_HEADER_HEIGHT, paddingHorizontal: SPACING.xs },
  actionSpacer: { width: TOUCH_TARGET },
  title: { flex: 1 },
  titleText: { textAlign: 'center' },
});
