import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { getDiscColor } from '@/core/discColor';
import { DURATION_MS } from '@/ui/motion';
import { useColors, useIsDark } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

interface DiscProps {
  size: number;
  /** The record's variant text, which may name the colour of the vinyl. */
  variant?: string;
  labelColor?: string;
  /** The disc turns once whenever this number rises. */
  turnCount?: number;
  isSpinning?: boolean;
}

const GROOVE_RADII = [21, 24.5, 28, 31.5, 35, 38.5, 42, 45.5];

export function Disc({ size, variant = '', labelColor, turnCount = 0, isSpinning }: DiscProps) {
  const colors = useColors();
  const turns = useSharedValue(turnCount);
  useEffect(() => {
    const duration = DURATION_MS.discTurn;
    turns.set(
      isSpinning
        ? withRepeat(withTiming(turnCount + 1, { duration, easing: Easing.linear }), -1)
        : withTiming(turnCount, { duration, easing: Easing.out(Easing.cubic) }),
    );
  }, [isSpinning, turnCount, turns]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }));

  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, rotation]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle
          cx={50}
          cy={50}
          r={49.5}
          fill={getDiscColor(variant)}
          stroke="#8888"
          strokeWidth={1}
        />
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill="none"
            stroke="#FFF2"
            strokeWidth={0.45}
          />
        ))}
        <Path
          d="M50 50 88 18A49.7 49.7 0 0 1 98.3 38zM50 50 12 82A49.7 49.7 0 0 1 1.7 62z"
          fill="#FFF2"
        />
        <Circle cx={50} cy={50} r={17} fill={labelColor ?? colors.accent} />
        <Circle cx={50} cy={50} r={2} fill={colors.onAccent} />
      </Svg>
    </Animated.View>
  );
}

interface SleeveWithDiscProps extends DiscProps {
  /** A Cover of `size`. Without it the sleeve is a plain one. */
  children?: ReactNode;
}

/** A disc that slides halfway out of its sleeve. It is 1.46 times as wide as `size`. */
export function SleeveWithDisc({ size, children, ...disc }: SleeveWithDiscProps) {
  return (
    <View style={{ width: size * 1.46, height: size }}>
      <View style={[styles.disc, { top: size * 0.02 }]}>
        <Disc size={size * 0.96} {...disc} />
      </View>
      {children ?? <PlainSleeve size={size} />}
    </View>
  );
}

function PlainSleeve({ size }: { size: number }) {
  const { surface, background, border } = useColors();
  const fill = useIsDark() ? border : surface;
  return (
    <Svg width={size} height={size} style={styles.sleeve}>
      <Path d={`M0 0h${size}v${size}H0z`} fill={fill} stroke={border} strokeWidth={2} />
      <Circle cx={size / 2} cy={size / 2} r={size * 0.19} fill={background} stroke={border} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', right: 0 },
  sleeve: { position: 'relative', borderRadius: RADIUS.cover },
});
