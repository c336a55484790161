import { createContext, type PropsWithChildren, use } from 'react';
import { type StyleSheet, Text, type TextProps, type TextStyle, View } from 'react-native';

import { FixedScheme, useColors } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

/** A card is designed in units on a grid of this size, and drawn at any width. */
export const CARD_SIZE = { width: 360, height: 640 } as const;
export const CARD_PADDING = 24;

const CardUnitContext = createContext(1);

/** Returns the length of one card unit in points. */
export function useCardUnit(): number {
  return use(CardUnitContext);
}

/** Returns a hook that gives the styles for the enclosing card's unit. */
export function createCardStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (unit: number) => Styles,
): () => Styles {
  return function useStyles() {
    return getStyles(useCardUnit());
  };
}

interface ShareCardFrameProps {
  /** In points. */
  width: number;
  backgroundColor: string;
  /** The colours of the card's content, whatever the system setting. */
  scheme: 'light' | 'dark';
  /** A screen reader reads this instead of the card's content. */
  accessibilityLabel: string;
}

/** The 9:16 canvas of a share card. Its children size themselves with `useCardUnit`. */
export function ShareCardFrame({
  width,
  backgroundColor,
  scheme,
  accessibilityLabel,
  children,
}: PropsWithChildren<ShareCardFrameProps>) {
  const unit = width / CARD_SIZE.width;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ width, height: CARD_SIZE.height * unit, backgroundColor, overflow: 'hidden' }}
    >
      <FixedScheme scheme={scheme}>
        <CardUnitContext value={unit}>{children}</CardUnitContext>
      </FixedScheme>
    </View>
  );
}

interface CardTextProps extends TextProps {
  /** In card units. */
  size: number;
  font?: keyof typeof FONTS;
}

/** Text that ignores the system text size. It is one line unless `numberOfLines` is given. */
export function CardText({ size, font = 'regular', style, ...props }: CardTextProps) {
  const fontSize = size * useCardUnit();
  const textStyle: TextStyle = {
    fontFamily: FONTS[font],
    fontSize,
    lineHeight: fontSize * 1.25,
    color: useColors().text,
    // Keeps a right-to-left title in line with the others.
    textAlign: 'left',
  };
  return <Text allowFontScaling={false} numberOfLines={1} style={[textStyle, style]} {...props} />;
}
