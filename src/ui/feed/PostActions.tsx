import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { formatNumber } from '@/i18n/format';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import type { Post } from '@/ui/feed/postCache';
import { useLike } from '@/ui/feed/useLike';
import { playHaptic } from '@/ui/haptics';
import { DURATION_MS } from '@/ui/motion';
import { SPACING, TOUCH_TARGET } from '@/ui/tokens';

const LIKED_HEART_SCALE = 1.3;

function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'accentText' : 'textMuted';

  function handlePress(): void {
    playHaptic('selection');
    toggleLike();
    if (isLiked) return;
    const timing = { duration: DURATION_MS.fade };
    scale.set(withSequence(withTiming(LIKED_HEART_SCALE, timing), withTiming(1, timing)));
  }

  return (
    <Touchable
      aria-label={t(isLiked ? 'feed.post.unlike' : 'feed.post.like', { count: likeCount })}
      disabled={!isOnline}
      onPress={handlePress}
      style={styles.action}
    >
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} color={color} fill={isLiked ? color : undefined} />
      </Animated.View>
      <AppText variant="detail" color={color}>
        {formatNumber(likeCount)}
      </AppText>
    </Touchable>
  );
}

export function PostActions({ post, onComment }: { post: Post; onComment: () => void }) {
  const { t } = useTranslation();
  return (
    <Row>
      <LikeButton key={post.id} post={post} />
      <Touchable
        aria-label={t('feed.post.commentCount', { count: post.comment_count })}
        onPress={() => onComment()}
        style={styles.action}
      >
        <Icon icon={MessageCircle} color="textMuted" />
        <AppText variant="detail" color="textMuted">
          {formatNumber(post.comment_count)}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: TOUCH_TARGET + SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingRight: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
});
