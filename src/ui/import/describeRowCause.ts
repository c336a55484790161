import type { TFunction } from 'i18next';

/** Returns the user text for what is wrong with a file's row. */
export function describeRowCause(t: TFunction, cause: string): string {
  return t([`errors.${cause}`, 'imports.skipped.unknownCause']);
}
