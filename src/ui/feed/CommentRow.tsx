import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '@/i18n/formatTimeAgo';
import { AppText } from '@/ui/components/AppText';
import { UserRow } from '@/ui/components/UserRow';
import { type PostComment, useDeleteComment } from '@/ui/feed/commentQueries';
import { ContentMenu } from '@/ui/feed/ContentMenu';
import { SPACING } from '@/ui/tokens';

/** The width of a compact UserRow's avatar and its gap. */
const TEXT_INDENT = 40 + SPACING.md;

export function CommentRow({ comment }: { comment: PostComment }) {
  const deleteComment = useDeleteComment(comment);
  return (
    <View style={styles.row}>
      <UserRow
        isCompact
        user={comment.author}
        subtitle={formatTimeAgo(comment.created_at)}
        trailing={
          <ContentMenu type="comment" content={comment} onDelete={deleteComment.mutateAsync} />
        }
      />
      <AppText selectable style={styles.text}>
        {comment.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  text: { marginLeft: TEXT_INDENT },
});
