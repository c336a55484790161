import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { useAllRooms } from '@/ui/chat/roomQueries';
import { RoomRow } from '@/ui/chat/RoomRow';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';

export function RoomList() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <PagedList
      query={useAllRooms()}
      header={
        <Button
          label={t('moderation.rooms.new')}
          icon={Plus}
          isDisabled={!isOnline}
          onPress={() => router.push('/moderation/room')}
        />
      }
      renderItem={(room) => <RoomRow room={room} detail={room.topic} />}
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          title={t('moderation.rooms.empty.title')}
          message={t('moderation.rooms.empty.message')}
        />
      }
    />
  );
}
