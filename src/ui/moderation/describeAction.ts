import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { formatTimeAgo } from '@/i18n/formatTimeAgo';

/** Returns what a log entry did, and a line that says to what, by whom and when. */
export function describeAction(action: Schemas['ModerationAction']): {
  title: string;
  details: string;
} {
  const deletedAccount = i18n.t('moderation.log.deletedAccount');
  const isCommand = action.kind === 'role_granted' || action.kind === 'role_revoked';
  const name = isCommand
    ? i18n.t('moderation.log.administrator')
    : (action.moderator?.handle ?? deletedAccount);
  const handle = action.user?.handle ?? deletedAccount;
  return {
    title: i18n.t(`moderation.log.kinds.${action.kind}`, { handle }),
    details: joinDetails([
      action.target_type && i18n.t(`moderation.targets.${action.target_type}`),
      i18n.t('moderation.log.actor', { name }),
      formatTimeAgo(action.created_at),
    ]),
  };
}
