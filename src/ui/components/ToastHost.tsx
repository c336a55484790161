import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import { WindowOverlay } from '@/ui/components/WindowOverlay';
import { DURATION_MS } from '@/ui/motion';
import { createThemedStyles } from '@/ui/theme';
import { hideToast, useToastStore } from '@/ui/toast';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and a screen's BottomBar. */
const BOTTOM_OFFSET = 86;

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <WindowOverlay isModal={false}>
      <KeyboardStickyView style={[styles.position, { bottom: bottom + BOTTOM_OFFSET }]}>
        <Animated.View entering={FadeInDown.duration(DURATION_MS.fade)} style={styles.toast}>
          <AppText role="status" variant="detail" color="background" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable
              hitSlop={SPACING.lg}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <AppText variant="detailStrong" color="background" style={styles.action}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      </KeyboardStickyView>
    </WindowOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    // Separates the toast from a primary button under it, which has the same fill.
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
