import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDate } from '@/core/localDate';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatTime } from '@/i18n/formatDay';
import type { ChatMessage } from '@/services/chat/MessageHistory';
import { Bubble } from '@/ui/chat/Bubble';
import type { MessageRow } from '@/ui/chat/messageRows';
import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { openProfile } from '@/ui/profile/openProfile';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

const AVATAR_SIZE = 32;

interface MessageItemProps extends MessageRow {
  isOwn: boolean;
  /** Shows the avatar and handle beside other people's messages, as a room needs. */
  showsAuthors: boolean;
  onSelect: (message: ChatMessage) => void;
}

function DaySeparator({ date }: { date: LocalDate }) {
  const styles = useStyles();
  const today = useToday();
  return (
    <Row gap="md" style={styles.day}>
      <View style={styles.rule} />
      <AppText role="heading" variant="tag" color="textMuted">
        {formatDay(date, today)}
      </AppText>
      <View style={styles.rule} />
    </Row>
  );
}

function AuthorLink({ author }: Pick<ChatMessage, 'author'>) {
  return (
    <Touchable
      role="link"
      aria-label={author.handle}
      hitSlop={SPACING.sm}
      onPress={() => openProfile(author)}
    >
      <Avatar handle={author.handle} url={author.avatar_url} size={AVATAR_SIZE} />
    </Touchable>
  );
}

export const MessageItem = memo(function MessageItem({
  message,
  startsDay,
  startsGroup,
  endsGroup,
  isOwn,
  showsAuthors,
  onSelect,
}: MessageItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author, text } = message;
  const time = formatTime(new Date(message.created_at));
  const hasAuthor = showsAuthors && !isOwn;
  return (
    <View style={endsGroup ? styles.lastOfGroup : styles.withinGroup}>
      {startsDay && <DaySeparator date={startsDay} />}
      <Row style={[styles.row, isOwn && styles.ownRow]}>
        {hasAuthor && (
          <View style={styles.avatar}>{startsGroup && <AuthorLink author={author} />}</View>
        )}
        <View style={[styles.content, isOwn && styles.ownContent]}>
          {startsGroup && (
            <AppText aria-hidden variant="caption" color="textMuted" style={styles.byline}>
              {hasAuthor && <AppText variant="detailStrong">{`${author.handle}  `}</AppText>}
              {time}
            </AppText>
          )}
          <Touchable
            aria-label={t('chat.message.label', { handle: author.handle, time, text })}
            accessibilityActions={[{ name: 'activate', label: t('chat.message.options') }]}
            onAccessibilityAction={() => onSelect(message)}
            onLongPress={() => onSelect(message)}
            style={styles.bubble}
          >
            <Bubble text={text} tone={isOwn ? 'own' : 'other'} endsGroup={endsGroup} />
          </Touchable>
        </View>
      </Row>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  day: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  withinGroup: { paddingBottom: 3 },
  lastOfGroup: { paddingBottom: SPACING.md },
  row: { alignItems: 'flex-start', paddingRight: SPACING.xxl },
  ownRow: { paddingRight: 0, paddingLeft: SPACING.xxl * 2 },
  avatar: { width: AVATAR_SIZE, paddingTop: 2 },
  content: { flex: 1, alignItems: 'flex-start' },
  ownContent: { alignItems: 'flex-end' },
  byline: { paddingHorizontal: SPACING.xs, paddingBottom: 3 },
  bubble: { maxWidth: '100%' },
}));
