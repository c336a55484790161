import type { csv } from '@/i18n/en/csv';

/** A refusal that the app makes without asking the server. `code` selects its user text. */
export class CsvError extends Error {
  constructor(readonly code: keyof typeof csv.errors) {
    super(`The CSV transfer was refused with code ${code}.`);
  }
}
