import { StyleSheet, View } from 'react-native';

import { BUBBLE_RADIUS } from '@/ui/chat/Bubble';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { SPACING } from '@/ui/tokens';

const BUBBLES = [
  { width: '70%', height: 64, alignItems: 'flex-start' },
  { width: '45%', height: 42, alignItems: 'flex-start' },
  { width: '55%', height: 42, alignItems: 'flex-end' },
  { width: '75%', height: 86, alignItems: 'flex-start' },
  { width: '62%', height: 64, alignItems: 'flex-end' },
] as const;

export function MessagesSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton>
        {BUBBLES.map(({ alignItems, ...size }) => (
          <View key={size.width} style={{ alignItems }}>
            <SkeletonBlock {...size} radius={BUBBLE_RADIUS} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: SPACING.lg },
});
