import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { formatTimeAgo } from '@/i18n/formatTimeAgo';
import { useCounterparty } from '@/ui/chat/threadQueries';
import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { CountBadge } from '@/ui/components/CountBadge';
import { Cover } from '@/ui/components/Cover';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

export function ThreadRow({ thread }: { thread: Schemas['Thread'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counterparty = useCounterparty(thread);
  const { listing, last_text: text, unread_count: count } = thread;
  const isOwnText = text !== null && thread.last_author_id !== counterparty.id;
  const preview = isOwnText
    ? t('chat.thread.ownPreview', { text })
    : (text ?? t('chat.thread.removedPreview'));
  const unreadLabel = count > 0 && t('chat.thread.unreadCount', { count });
  return (
    <Touchable
      role="link"
      aria-label={joinDetails([counterparty.handle, listing.title, unreadLabel, preview])}
      onPress={() => router.push(`/messages/${thread.id}`)}
      style={styles.row}
    >
      <View>
        <Cover source={listing} size={58} />
        <View style={styles.avatar}>
          <Avatar handle={counterparty.handle} url={counterparty.avatar_url} size={24} />
        </View>
      </View>
      <Column isFlexible>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
            {counterparty.handle}
          </AppText>
          <AppText variant="caption" color={count ? 'accentText' : 'textMuted'}>
            {thread.last_message_at && formatTimeAgo(thread.last_message_at)}
          </AppText>
        </Row>
        <AppText variant="detail" color="textMuted" numberOfLines={1}>
          {joinDetails([listing.title, listing.artist])}
        </AppText>
        <Row>
          <AppText
            variant={count ? 'detailStrong' : 'detail'}
            numberOfLines={1}
            style={styles.flexible}
          >
            {preview}
          </AppText>
          <CountBadge count={count} />
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  avatar: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: -SPACING.xs,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  flexible: { flex: 1 },
}));
