import { z } from 'zod';

import { MEDIA_GRADES, SLEEVE_GRADES } from '@/core/grades';
import { parseTypedAmount, toDecimalAmount } from '@/core/money';
import type { Photo } from '@/core/types';
import { i18n } from '@/i18n';
import type { ListingTerms } from '@/ui/market/queries';

/** The limits of the API's listing fields. Prices are in major units. */
export const PHOTO_COUNT_RANGE = { minimum: 2, maximum: 12 };
export const PRICE_RANGE = { minimum: 1, maximum: 100_000 };
const SHIPPING_RANGE = { minimum: 0, maximum: 1000 };
const MAX_NOTES_LENGTH = 1000;

export const LISTING_KINDS = ['sale', 'both', 'trade'] as const;

function parseAmountInRange(text: string, range: typeof PRICE_RANGE): number | null {
  const amount = parseTypedAmount(text);
  const isInRange =
    amount !== null && amount >= range.minimum * 100 && amount <= range.maximum * 100;
  return isInRange ? amount : null;
}

/** Returns minor units, or null unless `text` is an allowed price. */
export function parsePrice(text: string): number | null {
  return parseAmountInRange(text, PRICE_RANGE);
}

export function parseShippingPrice(text: string): number | null {
  return parseAmountInRange(text, SHIPPING_RANGE);
}

export const listingFormSchema = z
  .object({
    photos: z
      .array(z.custom<Photo>())
      .min(
        PHOTO_COUNT_RANGE.minimum,
        i18n.t('market.form.photosRequired', { count: PHOTO_COUNT_RANGE.minimum }),
      ),
    media_grade: z.enum(MEDIA_GRADES).nullable(),
    sleeve_grade: z.enum(SLEEVE_GRADES).nullable(),
    areGradesConfirmed: z.boolean(),
    condition_notes: z
      .string()
      .trim()
      .max(MAX_NOTES_LENGTH, i18n.t('record.form.tooLong', { count: MAX_NOTES_LENGTH })),
    kind: z.enum(LISTING_KINDS),
    price: z.string(),
    shipping_price: z.string(),
    country: z.string().min(1, i18n.t('market.form.countryRequired')),
  })
  .superRefine((values, context) => {
    const addError = (name: keyof typeof values, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (!values.media_grade || !values.sleeve_grade) {
      addError('areGradesConfirmed', i18n.t('market.form.gradeRequired'));
    } else if (!values.areGradesConfirmed) {
      addError('areGradesConfirmed', i18n.t('market.form.confirmationRequired'));
    }
    if (values.kind === 'trade') return;
    if (parsePrice(values.price) === null) {
      addError('price', i18n.t('market.form.amountRange', PRICE_RANGE));
    }
    if (parseShippingPrice(values.shipping_price) === null) {
      addError('shipping_price', i18n.t('market.form.amountRange', SHIPPING_RANGE));
    }
  });

export type ListingFormValues = z.infer<typeof listingFormSchema>;

/** `values` must have passed the schema. Each party to a trade pays their own shipping. */
export function toListingTerms(values: ListingFormValues): ListingTerms {
  const isForSale = values.kind !== 'trade';
  const price = isForSale ? parsePrice(values.price) : null;
  const shippingPrice = isForSale ? parseShippingPrice(values.shipping_price) : null;
  return {
    kind: values.kind,
    price: price === null ? null : toDecimalAmount(price),
    shipping_price: toDecimalAmount(shippingPrice ?? 0),
    country: values.country,
    condition_notes: values.condition_notes,
    photo_ids: values.photos.map(({ id }) => id),
    media_grade: values.media_grade ?? undefined,
    sleeve_grade: values.sleeve_grade ?? undefined,
  };
}
