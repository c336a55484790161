import { router } from 'expo-router';

import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import type { ProfileStatistic } from '@/ui/profile/ProfileHeader';

/** The follower and following counts, which open their lists. `profile` is undefined until loaded. */
export function getFollowStatistics(
  handle: string,
  profile: Schemas['Profile'] | undefined,
): ProfileStatistic[] {
  return [
    {
      count: profile?.follower_count ?? null,
      label: i18n.t('profiles.statistics.followers', { count: profile?.follower_count ?? 0 }),
      onPress: () => router.push(`/user/${handle}/followers`),
    },
    {
      count: profile?.following_count ?? null,
      label: i18n.t('profiles.statistics.following'),
      onPress: () => router.push(`/user/${handle}/following`),
    },
  ];
}
