import { z } from 'zod';

import { toDecimalAmount } from '@/core/money';
import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { parsePrice, PRICE_RANGE } from '@/ui/market/listingFormSchema';
import type { RecordIdsByRole, RecordsByRole } from '@/ui/trades/candidateQueries';
import type { TradeRecord, TradeRole, TradeSide } from '@/ui/trades/tradeSides';

/** The limits of the API's trade fields. A top-up has the range of a price. */
export const MAX_RECORDS_PER_SIDE = 10;
export const MAX_MESSAGE_LENGTH = 1000;

export type TermsInput = Omit<Schemas['TradeCreateRequest'], 'id' | 'listing_id'>;

const recordsSchema = z
  .array(z.custom<TradeRecord>())
  .min(1, { error: () => i18n.t('trades.form.recordRequired') });

export const termsFormSchema = z
  .object({
    proposer: recordsSchema,
    receiver: recordsSchema,
    payer: z.enum(['none', 'proposer', 'receiver']),
    amount: z.string(),
    message: z.string().trim(),
  })
  .refine(({ payer, amount }) => payer === 'none' || parsePrice(amount) !== null, {
    path: ['amount'],
    error: () => i18n.t('market.form.amountRange', PRICE_RANGE),
  });

export type TermsFormValues = z.infer<typeof termsFormSchema>;

/** An amount that is not valid yet counts as no top-up. */
export function getFormSide(values: TermsFormValues, role: TradeRole): TradeSide {
  const topUp = values.payer === role ? parsePrice(values.amount) : null;
  return { records: values[role], topUp: topUp ?? 0 };
}

export function getRecordIds({ proposer, receiver }: RecordsByRole): RecordIdsByRole {
  const getId = (record: TradeRecord) => record.record_id;
  return { proposer: proposer.map(getId), receiver: receiver.map(getId) };
}

/** `values` must have passed the schema. */
export function toTermsInput(values: TermsFormValues): TermsInput {
  const payer = values.payer === 'none' ? null : values.payer;
  const recordIds = getRecordIds(values);
  return {
    offered_record_ids: recordIds.proposer,
    requested_record_ids: recordIds.receiver,
    cash_top_up: toDecimalAmount(payer ? getFormSide(values, payer).topUp : 0),
    top_up_payer: payer,
    message: values.message,
    expected_revisions: Object.fromEntries(
      [...values.proposer, ...values.receiver].map((record) => [record.record_id, record.revision]),
    ),
  };
}
