import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { formatTimeAgo } from '@/i18n/formatTimeAgo';
import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { getTargetPath } from '@/ui/inbox/getTargetPath';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const PICTURE_SIZE = 44;
const KIND_ICONS: Record<Schemas['Notification']['kind'], IconComponent> = {
  follow: UserRoundPlus,
  post_liked: Heart,
  post_commented: MessageCircle,
  post_hidden: EyeOff,
  post_restored: Eye,
  content_removed: ShieldAlert,
  account_suspended: ShieldAlert,
  account_reinstated: ShieldCheck,
  order_sold: Tag,
  order_ship_reminder: Clock,
  order_shipped: Truck,
  order_completed: PackageCheck,
  order_cancelled: CircleX,
  order_disputed: Scale,
  order_refunded: Undo2,
  trade_proposed: ArrowLeftRight,
  trade_countered: ArrowLeftRight,
  trade_accepted: ArrowLeftRight,
  trade_declined: CircleX,
  trade_ready_to_ship: Package,
  trade_address_changed: MapPin,
  trade_shipped: Truck,
  trade_completed: PackageCheck,
  trade_cancelled: CircleX,
  trade_disputed: Scale,
  trade_refunded: Undo2,
};

export function InboxRow({ entry }: { entry: Schemas['Notification'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUnread = entry.read_at === null;
  const text = t(`inbox.kinds.${entry.kind}`, {
    handle: entry.actor?.handle ?? t('inbox.someone'),
  });
  const time = formatTimeAgo(entry.created_at);
  const label = joinDetails([isUnread && t('inbox.unread'), text, entry.subject, time]);
  const path = getTargetPath(entry);

  const content = (
    <Row gap="md" style={styles.row}>
      <EntryPicture entry={entry} />
      <Column isFlexible>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{text}</AppText>
        {!!entry.subject && (
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {entry.subject}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {time}
        </AppText>
      </Column>
      {isUnread && <View style={styles.unreadDot} />}
    </Row>
  );
  return path ? (
    <Touchable aria-label={label} onPress={() => router.push(path)}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}

function EntryPicture({ entry: { actor, kind } }: { entry: Schemas['Notification'] }) {
  const styles = useStyles();
  if (!actor) {
    return (
      <View style={[styles.circle, styles.picture]}>
        <Icon icon={KIND_ICONS[kind]} />
      </View>
    );
  }
  return (
    <View>
      <Avatar handle={actor.handle} url={actor.avatar_url} size={PICTURE_SIZE} />
      <View style={[styles.circle, styles.badge]}>
        <Icon icon={KIND_ICONS[kind]} size={12} color="background" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, backgroundColor: colors.surfaceMuted },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
