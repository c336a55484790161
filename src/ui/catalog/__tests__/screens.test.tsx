import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { buildRelease } from '@/ui/catalog/__tests__/buildRelease';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount, buildRecord } from '@dev/api/rows';

const original = buildRelease();
const reissue = buildRelease({ release_id: 2, year: 2019, catno: 'MR 4021-R', variant: 'Red' });

function createApi(records = []) {
  const api = new FakeApi({ records });
  api.on('get', '/catalog/search', () => ({ results: [original, reissue], next_cursor: null }));
  return api;
}

async function searchCatalog(api) {
  const { services } = await renderApp('/add', api);
  fireEvent.changeText(screen.getByLabelText('Artist, title or catalog no.'), 'blue hours');
  await advanceTime(400);
  await advanceTime();
  return services;
}

test('a result is added with its pressing, even after the connection has dropped', async () => {
  const api = createApi();
  await searchCatalog(api);
  api.isReachable = false;

  await pressButton(/MR 4021-R/);
  await pressButton('Add to collection');
  api.isReachable = true;
  await advanceTime(60_000);

  expect(api.records.getChanges()).toMatchObject([
    { release_id: 2, year: 2019, variant: 'Red', media_grade: null },
  ]);
});

test('results mark the owned pressing apart from the others', async () => {
  await searchCatalog(createApi([buildRecord({ release_id: 1, master_id: 100 })]));

  expect(screen.getByRole('button', { name: /1961/ })).toHaveTextContent(/You own this/);
  expect(screen.getByRole('button', { name: /2019/ })).toHaveTextContent(/another pressing/);
});

test('declining a second copy stays in the results', async () => {
  const services = await searchCatalog(createApi([buildRecord({ release_id: 1 })]));
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton(/You own this/);

  expect(screen).toHavePathname('/add');
});

test('the end of the list loads the next page, without repeating a release', async () => {
  const api = createApi();
  api.on('get', '/catalog/search', ({ query }) =>
    query.get('cursor') === '2'
      ? { results: [original, reissue], next_cursor: null }
      : { results: [original], next_cursor: '2' },
  );

  await searchCatalog(api);
  await advanceTime();

  expect(screen.getAllByRole('button', { name: /Meridian/ })).toHaveLength(2);
});

test.each([
  ['No pressings found', () => ({ results: [], next_cursor: null })],
  ['The search didn’t work', () => createErrorResponse(503, 'catalog_unavailable')],
  ['Catalog search is off', () => createErrorResponse(503, 'catalog_not_configured')],
  ['You’re offline', () => Promise.reject(new TypeError('Network request failed'))],
])('"%s" leads to manual entry', async (title, handleSearch) => {
  const api = createApi();
  api.on('get', '/catalog/search', handleSearch);
  await searchCatalog(api);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

  await pressButton('Enter it by hand');

  expect(screen).toHavePathname('/record/new');
});

test('a server without Discogs credentials says so before any search', async () => {
  const account = buildAccount({ catalog_available: false, estimates_available: false });

  await renderApp('/add', new FakeApi({ account }));

  expect(screen.getByRole('heading', { name: 'Catalog search is off' })).toBeOnTheScreen();
});

test("matching sets the release and keeps the copy's own fields", async () => {
  const copyFields = { notes: 'Signed', media_grade: 'VG+', shelf_location: 'B2' } as const;
  const record = buildRecord(copyFields);
  const { api } = await renderApp(`/record/${record.id}/match`, createApi([record]));
  await advanceTime();

  await pressButton(/MR 4021-R/);

  expect(api.records.get(record.id)).toMatchObject({ ...copyFields, release_id: 2, year: 2019 });
});

test('a listed record cannot be matched', async () => {
  const record = buildRecord({ market_state: 'listed' });

  await renderApp(`/record/${record.id}/match`, createApi([record]));

  expect(screen.getByText('Withdraw its listing first.')).toBeOnTheScreen();
});

test('a query in the link is searched at once', async () => {
  await renderApp('/add?query=marlowe', createApi());
  await advanceTime();

  expect(screen.getByRole('button', { name: /MR 4021-R/ })).toBeOnTheScreen();
});
