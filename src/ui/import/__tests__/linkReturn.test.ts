import { parseLinkReturn, redirectSystemPath } from '@/ui/import/linkReturn';

const RETURN_URL = 'ringwear://discogs-link?attempt_id=a&verifier=b%2Bc';

test('the return link gives the attempt and its verifier', () => {
  expect(parseLinkReturn(RETURN_URL)).toEqual({ attempt_id: 'a', verifier: 'b+c' });
});

test.each([null, 'ringwear://discogs-link?declined=true'])('%s completes nothing', (url) => {
  expect(parseLinkReturn(url)).toBeNull();
});

test('the router stays on its screen when the return link arrives', () => {
  expect(redirectSystemPath({ path: RETURN_URL, initial: false })).toBeNull();
});

test('a return link that starts the app opens the first screen', () => {
  expect(redirectSystemPath({ path: RETURN_URL, initial: true })).toBe('/');
});

test('other links reach the router unchanged', () => {
  expect(redirectSystemPath({ path: 'ringwear://import', initial: false })).toBe(
    'ringwear://import',
  );
});
