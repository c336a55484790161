import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { buildRelease } from '@/ui/catalog/__tests__/buildRelease';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildRecord } from '@dev/api/rows';

const release = buildRelease({
  tracklist: [{ position: 'A1', title: 'Harbor Lights', duration: '5:02', is_heading: false }],
});
const collector = { id: 'user-2', handle: 'theo_digs', avatar_url: null };
const room = {
  id: 'room-1',
  name: 'Spiritual Jazz',
  topic: 'Modal and free.',
  genres: ['Jazz'],
  member_count: 12,
  here_count: 0,
  is_member: false,
};

function buildReason(code, fields) {
  return { code, artist: '', count: 0, genres: [], ...fields };
}

function createApi({ suggestions = {}, results = {}, records = [] } = {}) {
  const api = new FakeApi({ records });
  api.on('get', '/discover', () => ({
    pressings: [
      { release, reason: buildReason('owned_artist', { artist: 'Ada Marlowe', count: 3 }) },
    ],
    collectors: [{ user: collector, reason: buildReason('shared_artists', { count: 23 }) }],
    rooms: [{ room, reason: buildReason('shared_genres', { genres: ['Jazz'] }) }],
    joined_rooms: [],
    ...suggestions,
  }));
  api.on('get', '/search', () => ({ releases: [], collectors: [], rooms: [], ...results }));
  api.on('get', '/releases/{release_id}', () => release);
  api.on('post', '/valuations/{release_id}/refresh', () => ({
    release_id: release.release_id,
    prices: ['95.00', '85.00', '65.00', '45.00', '25.00', '15.00', '10.00', '5.00'],
    sale_counts: [0, 4, 0, 0, 0, 0, 0, 0],
    updated_at: '2026-01-01T12:00:00Z',
  }));
  return api;
}

async function searchDiscover(api, text) {
  await renderApp('/discover', api);
  fireEvent.changeText(screen.getByLabelText('Records, collectors and rooms'), text);
  await advanceTime(400);
}

test('each suggestion gives its reason in words', async () => {
  await renderApp('/discover', createApi());

  expect(screen.getByRole('link', { name: /You own 3 by Ada Marlowe/ })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /23 artists in common/ })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /You like Jazz/ })).toBeOnTheScreen();
});

test('a new server shows its rooms before the empty sections', async () => {
  await renderApp('/discover', createApi({ suggestions: { pressings: [], collectors: [] } }));

  expect(
    screen.getAllByRole('heading', { name: /./ }).map((heading) => heading.props.children),
  ).toEqual(['Discover', 'Rooms', 'Pressings for you', 'Collectors like you']);
});

test('a pressing on the phone is left out although the server suggests it', async () => {
  await renderApp('/discover', createApi({ records: [buildRecord({ release_id: 1 })] }));

  expect(screen.getByRole('link', { name: /theo_digs/ })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /Blue Hours/ })).toBeNull();
});

test('a failed load is not shown as having no suggestions', async () => {
  const api = createApi();
  api.on('get', '/discover', () => createErrorResponse(500, 'unknown'));

  await renderApp('/discover', api);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('The crates are still filling')).toBeNull();
});

test('See all shows the search results beyond the first three', async () => {
  const releases = [1, 2, 3, 4].map((id) => buildRelease({ release_id: id }));
  await searchDiscover(createApi({ results: { releases } }), 'blue');
  expect(screen.getAllByRole('button', { name: /Meridian/ })).toHaveLength(3);

  await pressButton('See all');

  expect(screen.getAllByRole('button', { name: /Meridian/ })).toHaveLength(4);
});

test('a search without results continues in the full catalog', async () => {
  await searchDiscover(createApi(), 'rock & roll');

  await pressButton(/Search the full catalog/);

  expect(screen.getByLabelText('Artist, title or catalog no.')).toHaveDisplayValue('rock & roll');
});

test('a pressing page tells community medians from estimates', async () => {
  await renderApp('/release/1', createApi());
  await advanceTime();

  expect(screen.getByRole('img', { name: /Near Mint \$85/ })).toBeOnTheScreen();
  expect(screen.getByText(/^NM: median of sales.*Discogs estimates\.$/)).toBeOnTheScreen();
});

test('a suggested pressing can be added after the connection has dropped', async () => {
  const { api } = await renderApp('/discover', createApi());
  api.isReachable = false;
  fireEvent.press(screen.getByRole('link', { name: /Blue Hours/ }));
  await advanceTime();

  await pressButton('Add to collection');

  expect(screen).toHavePathname('/record/new');
});

test('the page of an owned pressing says so', async () => {
  await renderApp('/release/1', createApi({ records: [buildRecord({ release_id: 1 })] }));

  expect(screen.getByRole('heading', { name: 'You own this' })).toBeOnTheScreen();
});

test('an unknown pressing is not found', async () => {
  const api = createApi();
  api.on('get', '/releases/{release_id}', () => createErrorResponse(404, 'not_found'));

  await renderApp('/release/2', api);

  expect(screen.getByText('Nothing on this side')).toBeOnTheScreen();
});
