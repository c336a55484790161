import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { formatTimeAgo } from '@/i18n/formatTimeAgo';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { UserRow } from '@/ui/components/UserRow';
import { ContentMenu } from '@/ui/feed/ContentMenu';
import { isStillPlaying } from '@/ui/feed/nowPlaying';
import { PostActions } from '@/ui/feed/PostActions';
import type { Post } from '@/ui/feed/postCache';
import { PostPhoto } from '@/ui/feed/PostPhoto';
import { PostRecord } from '@/ui/feed/PostRecord';
import { useDeletePost } from '@/ui/feed/queries';
import { SPACING } from '@/ui/tokens';

const PREVIEW_LINE_COUNT = 8;

interface PostCardProps {
  post: Post;
  /** Leaves out the question, in the list of one prompt's answers. */
  isPromptHidden?: boolean;
  /** Given on the post's own screen, where the card shows its whole text and photo. */
  detail?: { onComment: () => void; onDeleted: () => void };
}

function getKindText(post: Post, isPromptShown: boolean): string | null {
  if (post.is_now_playing) {
    return i18n.t(isStillPlaying(post.created_at) ? 'feed.post.nowPlaying' : 'feed.post.played');
  }
  return isPromptShown ? i18n.t('feed.post.answered') : null;
}

function PostBody({ post, isPreview }: { post: Post; isPreview: boolean }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {!!post.text && (
        <AppText selectable={!isPreview} numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}>
          {post.text}
        </AppText>
      )}
      {post.photo && (
        <PostPhoto
          url={post.photo.url}
          accessibilityLabel={t('feed.post.photo', { handle: post.author.handle })}
          isCropped={isPreview}
        />
      )}
    </Column>
  );
}

export function PostCard({ post, isPromptHidden, detail }: PostCardProps) {
  const { t } = useTranslation();
  const deletePost = useDeletePost();
  const prompt = isPromptHidden ? null : post.prompt;
  const openPost = () => router.push(`/post/${post.id}`);
  const record = post.record && <PostRecord post={post} record={post.record} />;
  const body = detail ? (
    <PostBody post={post} isPreview={false} />
  ) : (
    <Touchable role="link" onPress={openPost}>
      <PostBody post={post} isPreview />
    </Touchable>
  );

  return (
    <Card role="article" style={styles.card}>
      <Column gap="sm">
        <UserRow
          isCompact
          user={post.author}
          subtitle={joinDetails([
            getKindText(post, prompt !== null),
            formatTimeAgo(post.created_at),
          ])}
          trailing={
            <ContentMenu
              key={post.id}
              type="post"
              content={post}
              onDelete={() => deletePost.mutateAsync(post.id).then(detail?.onDeleted)}
            />
          }
        />
        {post.hidden && (
          <Banner
            icon={EyeOff}
            title={t('feed.post.underReviewTitle')}
            message={t('feed.post.underReviewMessage')}
          />
        )}
        {prompt && (
          <Touchable
            role="link"
            hitSlop={SPACING.sm}
            onPress={() => router.push(`/prompt/${prompt.id}`)}
          >
            <AppText variant="detailStrong" color="accentText">
              {prompt.text}
            </AppText>
          </Touchable>
        )}
        {post.is_now_playing && record}
        {!!(post.text || post.photo) && body}
        {!post.is_now_playing && record}
      </Column>
      <PostActions post={post} onComment={detail?.onComment ?? openPost} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm + 2, paddingBottom: 0, paddingHorizontal: SPACING.md + 2 },
});
