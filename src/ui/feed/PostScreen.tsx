import { router, Stack } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { hasErrorCode } from '@/services/api/errors';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { CommentBar } from '@/ui/feed/CommentBar';
import { useComments } from '@/ui/feed/commentQueries';
import { CommentRow } from '@/ui/feed/CommentRow';
import type { Post } from '@/ui/feed/postCache';
import { PostCard } from '@/ui/feed/PostCard';
import { PostSkeleton } from '@/ui/feed/PostSkeleton';
import { usePost } from '@/ui/feed/queries';
import { goBack } from '@/ui/navigation/goBack';
import { ReportUserButton } from '@/ui/profile/ReportUserButton';

function PostWithComments({ post, onRefresh }: { post: Post; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const comments = useComments(post.id);
  const commentInput = useRef<TextInput>(null);
  return (
    <>
      <PagedList
        query={comments}
        renderItem={(comment) => <CommentRow key={comment.id} comment={comment} />}
        header={
          <Column gap="lg">
            <PostCard
              post={post}
              detail={{ onComment: () => commentInput.current?.focus(), onDeleted: goBack }}
            />
            <AppText role="heading" variant="heading">
              {t('feed.comments.title')}
            </AppText>
          </Column>
        }
        skeleton={<ListSkeleton rowCount={2} />}
        emptyState={
          <Card>
            <Column>
              <AppText variant="bodyStrong">{t('feed.comments.emptyTitle')}</AppText>
              <AppText color="textMuted">{t('feed.comments.emptyMessage')}</AppText>
            </Column>
          </Card>
        }
        onRefresh={onRefresh}
      />
      <CommentBar postId={post.id} inputRef={commentInput} />
    </>
  );
}

/** `authorId` is known if the post was loaded before it became unavailable. */
function MissingPost({ authorId }: { authorId?: string }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={EyeOff}
        title={t('feed.post.goneTitle')}
        message={t('feed.post.goneMessage')}
      >
        <Button label={t('feed.post.backToFeed')} onPress={() => router.dismissTo('/feed')} />
        {!!authorId && <ReportUserButton userId={authorId} />}
      </EmptyState>
    </ScrollScreen>
  );
}

export function PostScreen({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const query = usePost(postId);
  return (
    <>
      <Stack.Screen options={{ title: t('feed.post.title') }} />
      {hasErrorCode(query.error, 'not_found') ? (
        <MissingPost authorId={query.data?.author.id} />
      ) : (
        <QueryScreen query={query} skeleton={<PostSkeleton postCount={1} />}>
          {(post) => <PostWithComments post={post} onRefresh={query.refetch} />}
        </QueryScreen>
      )}
    </>
  );
}
