import { createContext, type PropsWithChildren, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';

type Scheme = 'light' | 'dark';

const SchemeContext = createContext<Scheme>('light');

/** Draws its children in `scheme`, whatever the system setting. */
export function FixedScheme({ scheme, children }: PropsWithChildren<{ scheme: Scheme }>) {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

/** Draws its children in the system's scheme, with one subscription for all of them. */
export function SystemScheme({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useIsDark(): boolean {
  return use(SchemeContext) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyleSheet = memoizeByIdentity((colors: Colors) => StyleSheet.create(getStyles(colors)));
  return function useStyles() {
    return getStyleSheet(useColors());
  };
}
