import { router, Stack } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useJoinedRooms } from '@/ui/chat/roomQueries';
import { RoomRow } from '@/ui/chat/RoomRow';
import { useThreads } from '@/ui/chat/threadQueries';
import { ThreadRow } from '@/ui/chat/ThreadRow';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';
import { SegmentedControl } from '@/ui/components/SegmentedControl';

function ThreadList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useThreads()}
      header={header}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          title={t('chat.inbox.noThreadsTitle')}
          message={t('chat.inbox.noThreadsMessage')}
        >
          <Button
            label={t('chat.inbox.browseMarket')}
            onPress={() => router.dismissTo('/market')}
          />
        </EmptyState>
      }
    />
  );
}

function JoinedRoomList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useJoinedRooms()}
      header={header}
      renderItem={(room) => <RoomRow room={room} detail={room.topic} />}
      emptyState={
        <EmptyState
          icon={Users}
          title={t('chat.inbox.noRoomsTitle')}
          message={t('chat.inbox.noRoomsMessage')}
        >
          <Button
            label={t('chat.inbox.findRooms')}
            onPress={() => router.push('/discover/rooms')}
          />
        </EmptyState>
      }
    />
  );
}

export function MessagesScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'market' | 'rooms'>('market');
  const tabs = (
    <SegmentedControl
      options={[
        { value: 'market', label: t('chat.inbox.market') },
        { value: 'rooms', label: t('chat.inbox.rooms') },
      ]}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <>
      <Stack.Screen options={{ title: t('chat.inbox.title') }} />
      {tab === 'market' ? <ThreadList header={tabs} /> : <JoinedRoomList header={tabs} />}
    </>
  );
}
