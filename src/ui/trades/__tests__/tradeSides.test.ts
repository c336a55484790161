import { termsFormSchema, type TermsFormValues, toTermsInput } from '@/ui/trades/termsFormSchema';
import { calculateSideValue, getSide } from '@/ui/trades/tradeSides';
import { buildTradeItem, buildTradeTerms } from '@dev/api/tradeRows';

const FORM_VALUES: TermsFormValues = {
  proposer: [buildTradeItem('Embers')],
  receiver: [buildTradeItem('Slow Burn')],
  payer: 'none',
  amount: '',
  message: '',
};

test('the top-up counts for its payer only', () => {
  const terms = buildTradeTerms({ cash_top_up: '12.50', top_up_payer: 'receiver' });

  expect(calculateSideValue(getSide(terms, 'receiver')).amount).toBe(4250);
  expect(calculateSideValue(getSide(terms, 'proposer')).amount).toBe(5000);
});

test('a record without a value is counted apart from the sum', () => {
  const records = [buildTradeItem('Embers', '50.00'), buildTradeItem('Undertow')];

  expect(calculateSideValue({ records, topUp: 0 })).toEqual({
    amount: 5000,
    isEstimate: true,
    unvaluedCount: 1,
  });
});

test.each(['', '0.50', '100001', 'ten'])('a top-up of "%s" is refused', (amount) => {
  const result = termsFormSchema.safeParse({ ...FORM_VALUES, payer: 'proposer', amount });

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['amount']]);
});

test('an amount without a payer is not sent', () => {
  expect(toTermsInput({ ...FORM_VALUES, amount: '20' })).toMatchObject({
    cash_top_up: '0.00',
    top_up_payer: null,
  });
});
