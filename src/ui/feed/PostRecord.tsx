import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import type { Schemas } from '@/core/types';
import { Icon } from '@/ui/components/Icon';
import { RecordRow } from '@/ui/components/RecordRow';
import { Touchable } from '@/ui/components/Touchable';
import { isStillPlaying } from '@/ui/feed/nowPlaying';
import { NowPlayingCard } from '@/ui/feed/NowPlayingCard';
import type { Post } from '@/ui/feed/postCache';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

/** A post's record, which opens its pressing if it is in the catalog. */
export function PostRecord({ post, record }: { post: Post; record: Schemas['PostRecord'] }) {
  const styles = useStyles();
  const releaseId = record.release_id;
  const content = post.is_now_playing ? (
    <NowPlayingCard record={record} isSpinning={isStillPlaying(post.created_at)} />
  ) : (
    <View style={styles.frame}>
      <RecordRow
        record={record}
        detail={record.variant}
        trailing={releaseId !== null && <Icon icon={ChevronRight} color="textMuted" />}
      />
    </View>
  );
  if (releaseId === null) return content;
  return (
    <Touchable role="link" onPress={() => router.push(`/release/${releaseId}`)}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
