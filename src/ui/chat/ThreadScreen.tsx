import { Stack } from 'expo-router';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Schemas } from '@/core/types';
import { hasErrorCode } from '@/services/api/errors';
import { ConversationView } from '@/ui/chat/ConversationView';
import { MessagesSkeleton } from '@/ui/chat/MessagesSkeleton';
import { ThreadListing } from '@/ui/chat/ThreadListing';
import { useCounterparty, useReadMarker, useThread } from '@/ui/chat/threadQueries';
import { useConversation } from '@/ui/chat/useConversation';
import { Banner } from '@/ui/components/Banner';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { ScrollScreen } from '@/ui/components/Screen';
import { openProfile } from '@/ui/profile/openProfile';
import { ReportUserButton } from '@/ui/profile/ReportUserButton';

/** Gives no cause, so that it does not reveal a block. */
function UnavailableNotice({ counterpartyId }: { counterpartyId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon={MessageSquareOff} message={t('chat.thread.readOnly')} />
      <ReportUserButton userId={counterpartyId} />
    </>
  );
}

interface LoadedThreadProps {
  thread: Schemas['Thread'];
  /** The loaded messages of an unavailable thread stay on screen, where they can be reported. */
  isUnavailable: boolean;
  refetch: () => unknown;
}

function LoadedThread({ thread, isUnavailable, refetch }: LoadedThreadProps) {
  const { t } = useTranslation();
  const counterparty = useCounterparty(thread);
  const conversation = useConversation(thread.id);
  const lastNumber = useStore(conversation.history.store, (state) => state.lastNumber);
  useReadMarker(thread.id, lastNumber);
  return (
    <>
      <Stack.Screen
        options={{
          title: counterparty.handle,
          headerRight: () => (
            <IconButton
              icon={UserRound}
              accessibilityLabel={t('chat.thread.viewProfile')}
              onPress={() => openProfile(counterparty)}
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
        readOnlyFooter={isUnavailable && <UnavailableNotice counterpartyId={counterparty.id} />}
        onRefused={refetch}
      />
    </>
  );
}

export function ThreadScreen({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const query = useThread(threadId);
  const isUnavailable = hasErrorCode(query.error, 'not_found');
  if (isUnavailable && !query.data) {
    return (
      <ScrollScreen>
        <Stack.Screen options={{ title: t('chat.inbox.title') }} />
        <EmptyState
          icon={MessageSquareOff}
          title={t('chat.thread.unavailableTitle')}
          message={t('chat.thread.unavailableMessage')}
        />
      </ScrollScreen>
    );
  }
  return (
    <QueryScreen query={query} skeleton={<MessagesSkeleton />}>
      {(thread) => (
        <LoadedThread thread={thread} isUnavailable={isUnavailable} refetch={query.refetch} />
      )}
    </QueryScreen>
  );
}
