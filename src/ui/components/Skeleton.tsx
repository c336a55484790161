import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ListCard } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { DURATION_MS } from '@/ui/motion';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

/** Pulses the SkeletonBlocks inside it, and announces that content is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: DURATION_MS.pulse }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: SPACING.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width, height = 14, radius = RADIUS.cover }: SkeletonBlockProps) {
  const backgroundColor = useColors().surfaceMuted;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

/** The skeleton of a ListCard whose rows have a picture and two lines. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ paddingVertical: SPACING.sm + 2 }}>
            <SkeletonBlock width={56} height={56} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="65%" />
              <SkeletonBlock width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}
