import { i18n } from '@/i18n';

/** Returns "No spins", "1 spin" or "1,524 spins". */
export function formatSpinCount(count: number): string {
  return i18n.t('listening.spinCount', { count });
}
