import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { Banner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { PagedList } from '@/ui/components/PagedList';
import { TabScreen } from '@/ui/components/Screen';
import { refreshStaleFirstPages } from '@/ui/feed/postCache';
import { PostCard } from '@/ui/feed/PostCard';
import { PostSkeleton } from '@/ui/feed/PostSkeleton';
import { PromptCard, PromptSkeleton } from '@/ui/feed/PromptCard';
import { useDailyPrompt, usePosts } from '@/ui/feed/queries';
import { InboxButton } from '@/ui/inbox/InboxButton';

function DailyPrompt({ query }: { query: ReturnType<typeof useDailyPrompt> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const prompt = query.data;
  if (prompt) {
    return <PromptCard prompt={prompt} onOpen={() => router.push(`/prompt/${prompt.id}`)} />;
  }
  if (query.isFetching) return <PromptSkeleton />;
  if (!isOnline) return null;
  return (
    <Banner
      icon={CircleAlert}
      message={t('feed.prompt.loadFailed')}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  );
}

function EmptyFeed() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SleeveWithDisc size={120} />}
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}
    >
      <Button
        label={t('feed.empty.action')}
        icon={Compass}
        onPress={() => router.navigate('/discover')}
      />
    </EmptyState>
  );
}

export function FeedScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const posts = usePosts();
  const prompt = useDailyPrompt();
  const hasNothingLoaded = posts.isLoadingError && prompt.isLoadingError;
  useFocusEffect(useCallback(() => refreshStaleFirstPages(queryClient), [queryClient]));

  return (
    <TabScreen
      title={t('common.tabs.feed')}
      actions={
        <>
          <InboxButton />
          <IconButton
            icon={Pencil}
            variant="primary"
            accessibilityLabel={t('feed.newPost')}
            isDisabled={!isOnline}
            onPress={() => router.push('/compose')}
          />
        </>
      }
    >
      <PagedList
        query={posts}
        layout="cards"
        renderItem={(post) => <PostCard post={post} />}
        header={!hasNothingLoaded && <DailyPrompt query={prompt} />}
        skeleton={<PostSkeleton />}
        emptyState={<EmptyFeed />}
        onRefresh={prompt.refetch}
      />
    </TabScreen>
  );
}
