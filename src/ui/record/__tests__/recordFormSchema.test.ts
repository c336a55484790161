import { recordFormSchema, toFormValues } from '@/ui/record/recordFormSchema';
import { buildRecord } from '@dev/api/rows';

function parseForm(values) {
  return recordFormSchema.safeParse({ ...toFormValues({ artist: 'A', title: 'B' }), ...values });
}

test('empty optional fields become null, and no grade is invented', () => {
  expect(parseForm({}).data).toMatchObject({
    year: null,
    purchase_price: null,
    media_grade: null,
    sleeve_grade: null,
  });
});

test.each(['12,50', '12.50', ' 12.5 '])('the price "%s" is 12.50', (price) => {
  expect(parseForm({ purchase_price: price }).data?.purchase_price).toBe('12.50');
});

test('a price of 0 is kept', () => {
  expect(parseForm({ purchase_price: '0' }).data?.purchase_price).toBe('0.00');
});

test.each([
  ['artist', '  '],
  ['title', ''],
  ['year', '61'],
  ['year', '1879'],
  ['year', '2101'],
  ['year', '2e3'],
  ['purchase_price', '1,250'],
  ['purchase_price', '-5'],
])('%s refuses "%s"', (name, text) => {
  expect(parseForm({ [name]: text }).error?.issues.map(({ path }) => path)).toEqual([[name]]);
});

test.each([
  ['title', 500],
  ['country', 100],
  ['shelf_location', 100],
  ['notes', 5000],
])('%s holds at most %i characters', (name, maxLength) => {
  expect(parseForm({ [name]: 'x'.repeat(maxLength) }).success).toBe(true);
  expect(parseForm({ [name]: 'x'.repeat(maxLength + 1) }).success).toBe(false);
});

test("an untouched form returns the record's own values", () => {
  const record = buildRecord({ year: 1961, purchase_price: '8.00', genres: ['Jazz'] });

  expect(record).toMatchObject(recordFormSchema.parse(toFormValues(record)));
});
