import { Stack } from 'expo-router';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';
import { QueryContent } from '@/ui/components/QueryContent';
import { PostCard } from '@/ui/feed/PostCard';
import { PostSkeleton } from '@/ui/feed/PostSkeleton';
import { PromptCard, PromptSkeleton } from '@/ui/feed/PromptCard';
import { usePosts, usePrompt } from '@/ui/feed/queries';

/** A prompt with everyone's answers. */
export function PromptScreen({ promptId }: { promptId: string }) {
  const { t } = useTranslation();
  const prompt = usePrompt(promptId);
  const answers = usePosts({ prompt_id: promptId });
  const hasNothingLoaded = answers.isLoadingError && prompt.isLoadingError;
  return (
    <>
      <Stack.Screen options={{ title: t('feed.prompt.answersTitle') }} />
      <PagedList
        query={answers}
        layout="cards"
        renderItem={(post) => <PostCard post={post} isPromptHidden />}
        header={
          !hasNothingLoaded && (
            <QueryContent query={prompt} skeleton={<PromptSkeleton />}>
              {(data) => <PromptCard prompt={data} />}
            </QueryContent>
          )
        }
        skeleton={<PostSkeleton />}
        emptyState={
          prompt.data && (
            <EmptyState
              icon={MessageCircleQuestionMark}
              title={t('feed.prompt.emptyTitle')}
              message={t('feed.prompt.emptyMessage')}
            />
          )
        }
        onRefresh={prompt.refetch}
      />
    </>
  );
}
