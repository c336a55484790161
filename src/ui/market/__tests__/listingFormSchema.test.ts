import { listingFormSchema, toListingTerms } from '@/ui/market/listingFormSchema';
import { buildPhoto } from '@dev/api/rows';

const VALID_VALUES = {
  photos: [buildPhoto(), buildPhoto()],
  media_grade: 'VG+',
  sleeve_grade: 'VG',
  areGradesConfirmed: true,
  condition_notes: '',
  kind: 'sale',
  price: '20',
  shipping_price: '0',
  country: 'PT',
};

function parseTerms(changes) {
  return toListingTerms(listingFormSchema.parse({ ...VALID_VALUES, ...changes }));
}

function listInvalidFields(changes) {
  const { error } = listingFormSchema.safeParse({ ...VALID_VALUES, ...changes });
  return error.issues.map(({ path }) => path[0]);
}

test.each(['12,50', '12.50', ' 12,5 '])('"%s" is a price of 12.50', (price) => {
  expect(parseTerms({ price }).price).toBe('12.50');
});

test.each(['', '0.99', '100000.01', '1,250', 'ten'])('"%s" is not a price', (price) => {
  expect(listInvalidFields({ price })).toEqual(['price']);
});

test('a trade-only listing ignores its hidden amounts', () => {
  expect(parseTerms({ kind: 'trade', price: 'ten', shipping_price: '' })).toMatchObject({
    price: null,
    shipping_price: '0.00',
  });
});

test('a missing grade cannot be confirmed', () => {
  expect(listInvalidFields({ sleeve_grade: null })).toEqual(['areGradesConfirmed']);
});

test('all invalid fields are reported at once', () => {
  const changes = { photos: [], areGradesConfirmed: false, shipping_price: '', country: '' };

  expect(listInvalidFields(changes).sort()).toEqual(Object.keys(changes).sort());
});
