import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { PostCard } from '@/ui/feed/PostCard';
import { useAuthorPosts } from '@/ui/feed/queries';

const POST_COUNT = 3;

/** The signed-in user's newest posts. */
export function RecentPosts({ handle }: { handle: string }) {
  const { t } = useTranslation();
  const { data: posts, isPending, isLoadingError } = useAuthorPosts(handle);
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/user/${handle}`),
  };
  return (
    <Section
      title={t('profiles.posts.title')}
      action={posts && posts.length > POST_COUNT ? seeAll : undefined}
    >
      {isPending && <ListSkeleton rowCount={1} />}
      {isLoadingError && <AppText color="textMuted">{t('profiles.posts.failed')}</AppText>}
      {posts?.slice(0, POST_COUNT).map((post) => (
        <PostCard key={post.id} post={post} />
      ))}
      {posts?.length === 0 && (
        <ListCard>
          <ListRow
            icon={Pencil}
            title={t('profiles.posts.writeTitle')}
            subtitle={t('profiles.posts.writeMessage')}
            onPress={() => router.push('/compose')}
          />
        </ListCard>
      )}
    </Section>
  );
}
