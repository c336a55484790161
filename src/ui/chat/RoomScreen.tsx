import { router, Stack } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { ConversationView } from '@/ui/chat/ConversationView';
import { formatRoomCounts } from '@/ui/chat/formatRoomCounts';
import { MessagesSkeleton } from '@/ui/chat/MessagesSkeleton';
import { RoomDisc } from '@/ui/chat/RoomDisc';
import { useRoom, useSetMembership } from '@/ui/chat/roomQueries';
import { useConversation } from '@/ui/chat/useConversation';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { Touchable } from '@/ui/components/Touchable';

function RoomHeader({ room, hereCount }: { room: Schemas['Room']; hereCount: number }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      accessibilityHint={t('chat.room.members')}
      onPress={() => router.push(`/room/${room.id}/members`)}
    >
      <Row gap="md">
        <RoomDisc name={room.name} size={48} />
        <Column isFlexible>
          <AppText variant="detailStrong">{formatRoomCounts(room.member_count, hereCount)}</AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {room.topic}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </Touchable>
  );
}

function JoinPrompt({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const membership = useSetMembership(roomId);
  return (
    <>
      <AppText variant="detail" color="textMuted">
        {t('chat.room.joinHint')}
      </AppText>
      <Button
        label={t('chat.room.joinRoom')}
        isDisabled={!isOnline}
        isBusy={membership.isPending}
        onPress={() => membership.mutate(true)}
      />
    </>
  );
}

function LoadedRoom({ room, refetch }: { room: Schemas['Room']; refetch: () => unknown }) {
  const { t } = useTranslation();
  const conversation = useConversation(room.id);
  const liveHereCount = useStore(conversation.store, ({ hereCount }) => hereCount);
  const hereCount = liveHereCount ?? (room.is_member ? 0 : room.here_count);
  return (
    <>
      <Stack.Screen options={{ title: room.name }} />
      <ConversationView
        conversation={conversation}
        showsAuthors
        header={<RoomHeader room={room} hereCount={hereCount} />}
        emptyState={
          <EmptyState
            illustration={<SleeveWithDisc size={112} />}
            title={t('chat.room.emptyTitle')}
            message={t('chat.room.emptyMessage')}
          />
        }
        readOnlyFooter={!room.is_member && <JoinPrompt roomId={room.id} />}
        onRefused={refetch}
      />
    </>
  );
}

export function RoomScreen({ roomId }: { roomId: string }) {
  const query = useRoom(roomId);
  return (
    <QueryScreen query={query} skeleton={<MessagesSkeleton />}>
      {(room) => <LoadedRoom room={room} refetch={query.refetch} />}
    </QueryScreen>
  );
}
