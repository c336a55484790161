import { Card } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { PROFILE_AVATAR_SIZE } from '@/ui/profile/ProfileHeader';
import { RADIUS } from '@/ui/tokens';

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Row gap="md">
          <SkeletonBlock
            width={PROFILE_AVATAR_SIZE}
            height={PROFILE_AVATAR_SIZE}
            radius={RADIUS.pill}
          />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="55%" height={20} />
            <SkeletonBlock width="40%" />
          </Column>
        </Row>
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="60%" />
        <SkeletonBlock height={56} />
        <SkeletonBlock height={50} radius={RADIUS.control} />
      </Card>
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock height={108} />
    </Skeleton>
  );
}
