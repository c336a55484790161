import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/ui/components/Touchable';
import { CARD_STYLES, type CardStyle } from '@/ui/recaps/cards/RecapCard';
import { CARD_SIZE } from '@/ui/recaps/ShareCardFrame';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/ui/tokens';

/** The height of the header, the period controls, the page dots and the Share bar together. */
const CONTROLS_HEIGHT = 290;
const MIN_CARD_WIDTH = 200;
const SIDE_MARGIN = 40;
const CARD_GAP = 14;
const DOT_SIZE = 8;

/** Returns the width at which a whole card is in view, unless that would be too small to read. */
export function usePreviewSize(): { width: number; height: number } {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const aspectRatio = CARD_SIZE.width / CARD_SIZE.height;
  const fittingWidth = Math.min(
    windowWidth - 2 * SIDE_MARGIN,
    (windowHeight - top - bottom - CONTROLS_HEIGHT) * aspectRatio,
  );
  const width = Math.max(MIN_CARD_WIDTH, Math.floor(fittingWidth));
  return { width, height: width / aspectRatio };
}

interface CardCarouselProps {
  value: CardStyle;
  onChange: (cardStyle: CardStyle) => void;
  renderCard: (cardStyle: CardStyle, width: number) => ReactNode;
}

/**
 * One page for each card style, with the edges of the adjacent ones in view. The page dots are radio
 * buttons, for use without swiping.
 */
export function CardCarousel({ value, onChange, renderCard }: CardCarouselProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardWidth = usePreviewSize().width;
  const pageWidth = cardWidth + CARD_GAP;
  const sideInset = (useWindowDimensions().width - pageWidth) / 2;
  const scrollView = useRef<ScrollView>(null);
  const scrollToCard = (cardStyle: CardStyle) =>
    scrollView.current?.scrollTo({
      x: CARD_STYLES.indexOf(cardStyle) * pageWidth,
      animated: false,
    });

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollView}
        horizontal
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        contentContainerStyle={{ paddingHorizontal: sideInset }}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => scrollToCard(value)}
        onScroll={({ nativeEvent }) =>
          onChange(CARD_STYLES[Math.round(nativeEvent.contentOffset.x / pageWidth)] ?? value)
        }
      >
        {CARD_STYLES.map((cardStyle) => (
          <View
            key={cardStyle}
            aria-hidden={cardStyle !== value}
            style={[styles.page, { width: pageWidth }]}
          >
            <View style={styles.card}>{renderCard(cardStyle, cardWidth)}</View>
          </View>
        ))}
      </ScrollView>
      <View role="radiogroup" aria-label={t('recaps.cardStyle')} style={styles.dots}>
        {CARD_STYLES.map((cardStyle) => (
          <Touchable
            key={cardStyle}
            role="radio"
            aria-label={t(`recaps.styles.${cardStyle}`)}
            aria-checked={cardStyle === value}
            style={styles.dotButton}
            onPress={() => {
              onChange(cardStyle);
              scrollToCard(cardStyle);
            }}
          >
            <View style={[styles.dot, cardStyle === value && styles.selectedDot]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  carousel: { marginHorizontal: -GUTTER },
  page: { alignItems: 'center' },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  selectedDot: { width: 3 * DOT_SIZE, backgroundColor: colors.text },
}));
