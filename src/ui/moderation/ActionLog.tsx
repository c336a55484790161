import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { EmptyState } from '@/ui/components/EmptyState';
import type { IconComponent } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { PagedList } from '@/ui/components/PagedList';
import { describeAction } from '@/ui/moderation/describeAction';
import { useLoggedActions } from '@/ui/moderation/queries';

const ICONS: Record<Schemas['ModerationActionKind'], IconComponent> = {
  reports_dismissed: Check,
  content_removed: Trash2,
  user_suspended: Ban,
  suspension_lifted: UserCheck,
  prompt_set: CalendarDays,
  prompt_cleared: CalendarDays,
  room_created: MessagesSquare,
  dispute_refunded: Scale,
  dispute_completed: Scale,
  payout_recorded: Banknote,
  role_granted: ShieldCheck,
  role_revoked: ShieldOff,
};

export function ActionLog() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useLoggedActions()}
      renderItem={(action) => {
        const { title, details } = describeAction(action);
        const subtitle = [action.summary, details].filter(Boolean).join('\n');
        return <ListRow icon={ICONS[action.kind]} title={title} subtitle={subtitle} />;
      }}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title={t('moderation.log.empty.title')}
          message={t('moderation.log.empty.message')}
        />
      }
    />
  );
}
