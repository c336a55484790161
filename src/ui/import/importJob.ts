import type { Account, Schemas } from '@/core/types';

export type ImportJob = Schemas['ImportJob'];
export type SkipReason = Schemas['SkipReason'];
export type SkippedItem = Schemas['SkippedItem'];

type Link = Pick<Account, 'catalog_linked' | 'catalog_needs_reconnect'>;

export function isUnfinished(job: ImportJob): boolean {
  return job.state === 'running' || job.state === 'paused';
}

export function hasUsableLink(account: Link): boolean {
  return account.catalog_linked && !account.catalog_needs_reconnect;
}

export function getProgressFraction(job: ImportJob): number {
  if (job.state === 'done') return 1;
  return job.total ? job.done / job.total : 0;
}

/** Returns the key of the text that explains the job's state, or null while it simply runs. */
export function getNoticeKey(job: ImportJob, account: Link) {
  switch (job.state) {
    case 'running':
      return job.is_waiting ? 'waiting' : null;
    case 'paused': {
      const isAboutLink = job.pause_reason === 'token_revoked' || job.pause_reason === 'unlinked';
      return isAboutLink && hasUsableLink(account) ? 'reconnected' : job.pause_reason;
    }
    case 'done':
      return job.skipped_counts.length > 0 ? 'done' : 'doneWithoutSkips';
    default:
      return job.state;
  }
}
