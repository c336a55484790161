import { parseLocalDate } from '@/core/localDate';
import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { formatDate, joinDetails } from '@/i18n/format';
import { formatTimeAgo } from '@/i18n/formatTimeAgo';
import { formatAmount } from '@/ui/deals/dealText';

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

const LEADING_ISO_DATE = /^\d{4}-\d{2}-\d{2}/;

/** A prompt's `summary` starts with an ISO date, and a payout's is an amount and a currency code. */
export function formatActionSummary({ kind, summary }: Schemas['ModerationAction']): string {
  if (kind === 'prompt_set' || kind === 'prompt_cleared') {
    return summary.replace(LEADING_ISO_DATE, (date) => formatDate(parseLocalDate(date)));
  }
  const [amount, currency] = summary.split(' ');
  return kind === 'payout_recorded' && amount && currency
    ? formatAmount(amount, currency)
    : summary;
}
