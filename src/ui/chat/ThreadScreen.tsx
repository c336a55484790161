import { router, Stack } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Schemas } from '@/core/types';
import { hasErrorCode } from '@/services/api/errors';
import { ConversationPlaceholder } from '@/ui/chat/ConversationPlaceholder';
import { ConversationView } from '@/ui/chat/ConversationView';
import { ThreadListing } from '@/ui/chat/ThreadListing';
import { useCounterparty, useReadMarker, useThread } from '@/ui/chat/threadQueries';
import { useConversation } from '@/ui/chat/useConversation';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';

function LoadedThread({ thread, refetch }: { thread: Schemas['Thread']; refetch: () => unknown }) {
  const { t } = useTranslation();
  const { handle } = useCounterparty(thread);
  const conversation = useConversation(thread.id);
  const lastNumber = useStore(conversation.history.store, (state) => state.lastNumber);
  useReadMarker(thread.id, lastNumber);
  return (
    <>
      <Stack.Screen
        options={{
          title: handle,
          headerRight: () => (
            <IconButton
              icon={UserRound}
              accessibilityLabel={t('chat.thread.viewProfile')}
              onPress={() => router.push(`/user/${handle}`)}
            />
          ),
        }}
      />
      <ConversationView
        conversation={conversation}
        header={<ThreadListing listing={thread.listing} />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t('chat.thread.emptyTitle')}
            message={t('chat.thread.emptyMessage')}
          />
        }
        onRefused={refetch}
      />
    </>
  );
}

export function ThreadScreen({ threadId }: { threadId: string }) {
  const query = useThread(threadId);
  if (!query.data || hasErrorCode(query.error, 'not_found')) {
    return <ConversationPlaceholder query={query} />;
  }
  return <LoadedThread thread={query.data} refetch={query.refetch} />;
}
