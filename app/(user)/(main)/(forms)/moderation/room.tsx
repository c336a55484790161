import { ModeratorGuard } from '@/ui/moderation/ModeratorGuard';
import { RoomFormScreen } from '@/ui/moderation/RoomFormScreen';

export default function NewRoomRoute() {
  return (
    <ModeratorGuard>
      <RoomFormScreen />
    </ModeratorGuard>
  );
}
