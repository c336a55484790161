import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { RADIUS } from '@/ui/tokens';

export function DealSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="50%" height={36} />
      <SkeletonBlock height={98} radius={RADIUS.card} />
      <SkeletonBlock height={232} radius={RADIUS.card} />
      <SkeletonBlock height={142} radius={RADIUS.card} />
    </Skeleton>
  );
}
