import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorText } from '@/ui/errors';

type Decision = Schemas['ReportDecision'];

export function getDecisions(reportCase: Schemas['ReportCase']): Decision[] {
  return reportCase.can_suspend ? ['dismiss', 'remove', 'suspend'] : ['dismiss', 'remove'];
}

/** Returns the question to ask before `decision`, which states its effect on this case. */
export function describeDecision(
  { author: { handle }, target_type, is_hidden }: Schemas['ReportCase'],
  decision: Decision,
): { title: string; message: string } {
  switch (decision) {
    case 'dismiss':
      return {
        title: i18n.t('moderation.decisions.dismiss.title'),
        message: i18n.t(`moderation.decisions.dismiss.${is_hidden ? 'hiddenMessage' : 'message'}`),
      };
    case 'remove':
      return {
        title: i18n.t(`moderation.decisions.remove.titles.${target_type}`),
        message: i18n.t('moderation.decisions.remove.message', { handle }),
      };
    case 'suspend':
      return {
        title: i18n.t('moderation.decisions.suspend.title', { handle }),
        message: i18n.t(
          `moderation.decisions.suspend.${target_type === 'user' ? 'profileMessage' : 'message'}`,
        ),
      };
  }
}

export function getDecisionErrorText(error: unknown): string {
  if (hasErrorCode(error, 'not_found')) return i18n.t('moderation.queue.alreadyDecided');
  if (hasErrorCode(error, 'listing_reserved')) return i18n.t('moderation.queue.reserved');
  return getErrorText(error);
}
