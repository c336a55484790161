import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Conversation } from '@/services/chat/Conversation';
import type { ChatMessage } from '@/services/chat/MessageHistory';
import { Composer } from '@/ui/chat/Composer';
import { MessageList } from '@/ui/chat/MessageList';
import { MessageMenu } from '@/ui/chat/MessageMenu';
import { useLiveUpdates } from '@/ui/chat/useLiveUpdates';
import { OfflineBanner } from '@/ui/components/Banner';
import { playHaptic } from '@/ui/haptics';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, SPACING } from '@/ui/tokens';

interface ConversationViewProps {
  conversation: Conversation;
  /** Stays above the messages. */
  header: ReactNode;
  emptyState: ReactNode;
  showsAuthors?: boolean;
  /** Replaces the composer, for a user who cannot write here. No socket is opened. */
  readOnlyFooter?: ReactNode;
  /** Called when the server no longer counts the user as a member. */
  onRefused: () => unknown;
}

/** The body of a room or thread: its messages, with the composer above the keyboard. */
export function ConversationView({
  conversation,
  header,
  emptyState,
  showsAuthors = false,
  readOnlyFooter,
  onRefused,
}: ConversationViewProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isRefused = useStore(conversation.store, ({ status }) => status === 'refused');
  const [menu, setMenu] = useState<{ message: ChatMessage; isOpen: boolean } | null>(null);
  const openMenu = useCallback((message: ChatMessage) => {
    playHaptic('selection');
    setMenu({ message, isOpen: true });
  }, []);

  useLiveUpdates(conversation, !readOnlyFooter);
  useEffect(() => {
    if (isRefused) onRefused();
  }, [isRefused, onRefused]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      <View style={styles.header}>
        {header}
        <OfflineBanner />
      </View>
      <MessageList
        conversation={conversation}
        showsAuthors={showsAuthors}
        emptyState={emptyState}
        onSelect={openMenu}
      />
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        {readOnlyFooter || <Composer conversation={conversation} />}
      </View>
      {menu && (
        <MessageMenu
          {...menu}
          history={conversation.history}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
