import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type RefreshControlProps, type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/ui/components/AppText';
import { Row } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, SPACING, TOUCH_TARGET } from '@/ui/tokens';

/** The bar of main actions at the bottom of a screen. It rises with the keyboard. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.bottomBar, { paddingBottom: bottom + SPACING.md }]}>{children}</View>
    </KeyboardStickyView>
  );
}

interface ScrollScreenProps {
  /** The contents of the BottomBar. */
  footer?: ReactNode;
  refreshControl?: React.ReactElement<RefreshControlProps>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function ScrollScreen({
  footer,
  refreshControl,
  contentStyle,
  children,
}: PropsWithChildren<ScrollScreenProps>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.lg}
        extraKeyboardSpace={footer ? -bottom : 0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : bottom) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <BottomBar>{footer}</BottomBar>
        </View>
      )}
    </View>
  );
}

/** The frame of a tab: a large title with its actions, above `children`. */
export function TabScreen({
  title,
  actions,
  children,
}: PropsWithChildren<{ title: string; actions?: ReactNode }>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Row style={styles.tabHeader}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.tabTitle}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  bottomBar: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabHeader: {
    minHeight: TOUCH_TARGET + SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  tabTitle: { flex: 1 },
}));
