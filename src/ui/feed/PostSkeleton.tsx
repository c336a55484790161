import { Card } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { RADIUS } from '@/ui/tokens';

export function PostSkeleton({ postCount = 2 }: { postCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={40} height={40} radius={RADIUS.pill} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="40%" />
              <SkeletonBlock width="25%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock height={128} radius={RADIUS.control} />
          <SkeletonBlock width="80%" />
        </Card>
      ))}
    </Skeleton>
  );
}
