import { Stack } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { joinDetails } from '@/i18n/format';
import { useIsOnline } from '@/providers/SessionProvider';
import { formatRoomCounts } from '@/ui/chat/formatRoomCounts';
import { RoomDisc } from '@/ui/chat/RoomDisc';
import { useRoom, useRoomMembers, useSetMembership } from '@/ui/chat/roomQueries';
import { useConversation } from '@/ui/chat/useConversation';
import { useLiveUpdates } from '@/ui/chat/useLiveUpdates';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column, Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { UserRow } from '@/ui/components/UserRow';

function RoomCard({ room }: { room: Schemas['Room'] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const membership = useSetMembership(room.id);

  const leaveRoom = async () => {
    const isConfirmed = await confirm({
      title: t('chat.room.leaveTitle', { name: room.name }),
      message: t('chat.room.leaveMessage'),
      confirmLabel: t('chat.room.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) membership.mutate(false);
  };
  const buttonProps = { isDisabled: !isOnline, isBusy: membership.isPending };
  return (
    <Card>
      <Row gap="lg">
        <RoomDisc name={room.name} size={72} />
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {room.name}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails([formatRoomCounts(room.member_count, 0), ...room.genres])}
          </AppText>
        </Column>
      </Row>
      <AppText>{room.topic}</AppText>
      {room.is_member ? (
        <Button
          {...buttonProps}
          label={t('chat.room.leave')}
          icon={LogOut}
          variant="secondary"
          onPress={leaveRoom}
        />
      ) : (
        <Button
          {...buttonProps}
          label={t('chat.room.joinRoom')}
          onPress={() => membership.mutate(true)}
        />
      )}
    </Card>
  );
}

export function RoomMembersScreen({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'members' | 'hereNow'>('members');
  const isHere = tab === 'hereNow';
  const room = useRoom(roomId);
  const members = useRoomMembers(roomId, isHere);
  // Keeps the socket open, so that the viewer stays in the presence list.
  useLiveUpdates(useConversation(roomId), room.data?.is_member ?? false);
  return (
    <>
      <Stack.Screen options={{ title: t('chat.room.about') }} />
      <PagedList
        query={members}
        renderItem={(member) => <UserRow user={member} />}
        onRefresh={room.refetch}
        header={
          <>
            {room.data && <RoomCard room={room.data} />}
            <SegmentedControl
              options={[
                { value: 'members', label: t('chat.room.members') },
                { value: 'hereNow', label: t('chat.room.hereNow') },
              ]}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon={Users}
            title={t(isHere ? 'chat.room.nobodyHereTitle' : 'chat.room.noMembersTitle')}
            message={t(isHere ? 'chat.room.nobodyHereMessage' : 'chat.room.noMembersMessage')}
          />
        }
      />
    </>
  );
}
