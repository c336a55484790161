import { i18n } from '@/i18n';
import { NetworkError } from '@/services/api/errors';
import { StorageFullError } from '@/services/sync/LocalCollection';

export function getErrorCodeText(code: string): string {
  return i18n.t([`errors.${code}`, 'errors.unknown']);
}

/** Returns the user text for `error`. An error with a string `code` is looked up by that code. */
export function getErrorText(error: unknown): string {
  if (error instanceof NetworkError) return getErrorCodeText('offline');
  if (error instanceof StorageFullError) return getErrorCodeText('storage_full');
  const hasCode = error instanceof Error && 'code' in error;
  return getErrorCodeText(hasCode ? String(error.code) : 'unknown');
}
