import { z } from 'zod';

import { GENRES } from '@/core/genres';
import { MEDIA_GRADES, SLEEVE_GRADES } from '@/core/grades';
import { parseTypedAmount, toDecimalAmount } from '@/core/money';
import type { RecordFields } from '@/db/outbox';
import { i18n } from '@/i18n';

/** The limits of the API's record fields. */
const MAX_LENGTHS = { default: 500, short: 100, notes: 5000 };
const YEAR_RANGE = { minimum: 1880, maximum: 2100 };

function createTextSchema(maxLength = MAX_LENGTHS.default) {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('record.form.tooLong', { count: maxLength }));
}

/** An empty text becomes null. Any other text is invalid if `parse` returns null for it. */
function createOptionalSchema<Output>(parse: (text: string) => Output | null, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parse(text) !== null, message)
    .transform(parse);
}

function parseYear(text: string): number | null {
  const year = Number(text);
  const isInRange = year >= YEAR_RANGE.minimum && year <= YEAR_RANGE.maximum;
  return /^\d{4}$/.test(text) && isInRange ? year : null;
}

function parsePrice(text: string): string | null {
  const amount = parseTypedAmount(text);
  return amount === null ? null : toDecimalAmount(amount);
}

export const recordFormSchema = z.object({
  artist: createTextSchema().min(1, i18n.t('record.form.artistRequired')),
  title: createTextSchema().min(1, i18n.t('record.form.titleRequired')),
  label: createTextSchema(),
  catno: createTextSchema(),
  year: createOptionalSchema(parseYear, i18n.t('record.form.invalidYear', YEAR_RANGE)),
  country: createTextSchema(MAX_LENGTHS.short),
  format: createTextSchema(),
  variant: createTextSchema(),
  genres: z.array(z.enum(GENRES)),
  media_grade: z.enum(MEDIA_GRADES).nullable(),
  sleeve_grade: z.enum(SLEEVE_GRADES).nullable(),
  notes: createTextSchema(MAX_LENGTHS.notes),
  shelf_location: createTextSchema(MAX_LENGTHS.short),
  purchase_price: createOptionalSchema(parsePrice, i18n.t('record.form.invalidPrice')),
});

export type RecordFormValues = z.input<typeof recordFormSchema>;
export type RecordFormFields = Omit<RecordFields, 'release_id'>;

/** Returns the form's initial values. A field that `fields` omits starts empty. */
export function toFormValues(fields: Partial<RecordFormFields>): RecordFormValues {
  return {
    artist: fields.artist ?? '',
    title: fields.title ?? '',
    label: fields.label ?? '',
    catno: fields.catno ?? '',
    year: String(fields.year ?? ''),
    country: fields.country ?? '',
    format: fields.format ?? '',
    variant: fields.variant ?? '',
    genres: fields.genres ?? [],
    media_grade: fields.media_grade ?? null,
    sleeve_grade: fields.sleeve_grade ?? null,
    notes: fields.notes ?? '',
    shelf_location: fields.shelf_location ?? '',
    purchase_price: fields.purchase_price ?? '',
  };
}
