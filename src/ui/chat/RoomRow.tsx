import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { formatRoomCounts } from '@/ui/chat/formatRoomCounts';
import { RoomDisc } from '@/ui/chat/RoomDisc';
import { useSetMembership } from '@/ui/chat/roomQueries';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';

interface RoomRowProps {
  room: Schemas['Room'];
  /** A third line, such as why the room is suggested. */
  detail?: string;
}

/** A row of a ListCard. It opens the room, and offers Join to a non-member. */
export function RoomRow({ room, detail }: RoomRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const membership = useSetMembership(room.id);
  return (
    <Row>
      <Touchable role="link" onPress={() => router.push(`/room/${room.id}`)} style={styles.link}>
        <RoomDisc name={room.name} size={48} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {room.name}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {formatRoomCounts(room.member_count, room.here_count)}
          </AppText>
          {!!detail && (
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {detail}
            </AppText>
          )}
        </Column>
        {room.is_member && (
          <View role="img" aria-label={t('chat.room.joined')}>
            <Icon icon={CircleCheck} color="success" />
          </View>
        )}
      </Touchable>
      {!room.is_member && (
        <Button
          label={t('chat.room.join')}
          accessibilityLabel={t('chat.room.joinLabel', { name: room.name })}
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          isBusy={membership.isPending}
          onPress={() => membership.mutate(true)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
});
