import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/providers/UserProvider';
import type { Conversation } from '@/services/chat/Conversation';
import type { ChatMessage } from '@/services/chat/MessageHistory';
import { MessageItem } from '@/ui/chat/MessageItem';
import { buildMessageRows, type MessageRow } from '@/ui/chat/messageRows';
import { MessagesSkeleton } from '@/ui/chat/MessagesSkeleton';
import { UnsentMessages } from '@/ui/chat/UnsentMessages';
import { Banner } from '@/ui/components/Banner';
import { ErrorState } from '@/ui/components/ErrorState';
import { IconButton } from '@/ui/components/IconButton';
import { ScrollScreen } from '@/ui/components/Screen';
import { GUTTER, SPACING } from '@/ui/tokens';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

interface MessageListProps {
  conversation: Conversation;
  showsAuthors: boolean;
  emptyState: ReactNode;
  onSelect: (message: ChatMessage) => void;
}

/** An inverted list, so its newest message stays in place when the keyboard or older pages come. */
export function MessageList({ conversation, emptyState, ...itemProps }: MessageListProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { history } = conversation;
  const { messages, loadingPage, failure } = useStore(history.store);
  const hasUnsent = useStore(conversation.store, (state) => state.unsentMessages.length > 0);
  const rows = useMemo(() => buildMessageRows(messages ?? []), [messages]);
  const list = useRef<FlatList<MessageRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  useEffect(
    () =>
      conversation.store.subscribe((state, previousState) => {
        const hasSent = state.unsentMessages.length > previousState.unsentMessages.length;
        if (hasSent) list.current?.scrollToOffset({ offset: 0 });
      }),
    [conversation],
  );

  if (rows.length === 0 && !hasUnsent) {
    return (
      <ScrollScreen>
        {messages && emptyState}
        {!messages && failure && <ErrorState error={failure.error} onRetry={history.loadNewest} />}
        {!messages && !failure && <MessagesSkeleton />}
      </ScrollScreen>
    );
  }
  return (
    <View style={styles.container}>
      <FlatList
        ref={list}
        inverted
        data={rows}
        initialNumToRender={16}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageItem {...item} {...itemProps} isOwn={item.message.author.id === account.id} />
        )}
        ListHeaderComponent={<UnsentMessages conversation={conversation} />}
        ListFooterComponent={
          <View style={styles.olderStatus}>
            {loadingPage === 'older' && <ActivityIndicator aria-label={t('common.loading')} />}
            {failure?.page === 'older' && (
              <Banner
                icon={CircleAlert}
                message={t('chat.message.olderFailed')}
                action={{ label: t('common.tryAgain'), onPress: history.loadOlder }}
              />
            )}
          </View>
        }
        onEndReached={() => failure?.page !== 'older' && history.loadOlder()}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        scrollEventThrottle={100}
        maintainVisibleContentPosition={isScrolledBack ? SCROLL_ANCHOR : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon={ArrowDown}
            variant="secondary"
            accessibilityLabel={t('chat.message.showLatest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTER },
  olderStatus: { paddingVertical: SPACING.sm },
  latestButton: { position: 'absolute', right: GUTTER, bottom: SPACING.md },
});
