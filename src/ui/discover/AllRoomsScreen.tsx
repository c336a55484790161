import { Stack } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { useAllRooms } from '@/ui/chat/roomQueries';
import { RoomRow } from '@/ui/chat/RoomRow';
import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';

export function AllRoomsScreen() {
  const { t } = useTranslation();
  const query = useAllRooms();
  return (
    <>
      <Stack.Screen options={{ title: t('discover.rooms.allTitle') }} />
      <PagedList
        query={query}
        renderItem={(room) => <RoomRow room={room} detail={room.topic} />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t('discover.rooms.emptyTitle')}
            message={t('discover.rooms.emptyMessage')}
          />
        }
      />
    </>
  );
}
