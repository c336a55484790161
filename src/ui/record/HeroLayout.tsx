import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { Column } from '@/ui/components/Layout';
import { BottomBar } from '@/ui/components/Screen';
import { DarkHeader } from '@/ui/record/DarkHeader';
import { createThemedStyles } from '@/ui/theme';
import { DARK_COLORS, GUTTER, SPACING } from '@/ui/tokens';

interface HeroLayoutProps {
  title: string;
  headerAction?: ReactNode;
  hero: ReactNode;
  /** The contents of the BottomBar. */
  footer: ReactNode;
}

/** The scroll offsets between which the header turns opaque. */
const HEADER_FADE_RANGE = [8, 96];
const PANEL_RADIUS = 20;

/** A screen whose dark `hero` extends under the header, above a rounded panel of `children`. */
export function HeroLayout(props: PropsWithChildren<HeroLayoutProps>) {
  const { title, headerAction, hero, footer, children } = props;
  const styles = useStyles();
  const headerOpacity = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    headerOpacity.set(interpolate(contentOffset.y, HEADER_FADE_RANGE, [0, 1], 'clamp'));
  });

  return (
    <Column isFlexible>
      <DarkHeader title={title} opacity={headerOpacity} action={headerAction} />
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View style={styles.overscroll} />
        {hero}
        <Column gap="md" style={styles.panel}>
          {children}
        </Column>
      </Animated.ScrollView>
      <BottomBar>{footer}</BottomBar>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Keeps the light header buttons on a dark ground while iOS bounces at the top.
  overscroll: { height: 1000, marginTop: -1000, backgroundColor: DARK_COLORS.background },
  panel: {
    marginTop: -PANEL_RADIUS,
    padding: GUTTER,
    paddingBottom: SPACING.xl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.background,
  },
}));
