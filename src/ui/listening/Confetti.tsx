import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ARTWORK_PALETTES } from '@/ui/artworkPalettes';

const DURATION_MS = 2400;
const PIECE_SIZE = 12;
/** Successive multiples of the golden angle spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;
const PIECE_COLORS = ARTWORK_PALETTES.flatMap(({ background, primary, secondary }) => [
  background,
  primary,
  secondary,
]);

interface PieceProps {
  index: number;
  color: string;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

function Piece({ index, color, progress }: PieceProps) {
  const { width, height } = useWindowDimensions();
  const angle = index * GOLDEN_ANGLE;
  const radius = (width / 2) * Math.sqrt((index + 1) / PIECE_COLORS.length);
  const motion = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = radius * (1 - (1 - time) ** 5);
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + (height / 2) * time ** 2 },
        { rotate: `${angle + time * 9}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, motion]} />;
}

/** One burst over its parent. With reduced motion it ends at once, so nothing shows. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {PIECE_COLORS.map((color, index) => (
        <Piece key={index} index={index} color={color} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  piece: { position: 'absolute', top: '25%', left: '50%', width: PIECE_SIZE, height: PIECE_SIZE },
});
