import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform, RefreshControl } from 'react-native';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { selectOption } from '@/testing/selectOption';
import * as coverModule from '@/ui/components/Cover';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildRecord, buildSpin, buildValuation } from '@dev/api/rows';

const TITLES = /^(Homogenic|Revolver|Powerage)$/;

function createApi() {
  return new FakeApi({
    records: [
      buildRecord({
        id: 'homogenic',
        artist: 'Björk',
        title: 'Homogenic',
        genres: ['Electronic'],
        release_id: 1,
        media_grade: 'NM',
        created_at: '2026-03-01T12:00:00Z',
      }),
      buildRecord({
        id: 'revolver',
        artist: 'The Beatles',
        title: 'Revolver',
        genres: ['Rock'],
        release_id: 2,
        media_grade: 'VG',
        created_at: '2026-02-01T12:00:00Z',
      }),
      buildRecord({ id: 'powerage', artist: 'AC/DC', title: 'Powerage', genres: ['Rock'] }),
    ],
    valuations: [buildValuation({ release_id: 1 }), buildValuation({ release_id: 2 })],
    spins: [buildSpin({ record_id: 'revolver', local_date: '2026-04-01' })],
  });
}

async function search(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime();
}

async function openQuickActions(title) {
  fireEvent(screen.getByText(title), 'longPress');
  await advanceTime();
}

async function selectRockRecords() {
  await pressButton('Filter');
  await selectOption('checkbox', 'Rock');
  await pressButton('Show 2 records');
  await pressButton('Select');
  await pressButton('Select all');
}

/** The list recycles its cells, so their order in the tree is not their order on screen. */
function getVisibleTitles() {
  const getIndex = (element) => element.props.index ?? getIndex(element.parent);
  return screen
    .queryAllByText(TITLES)
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((element) => element.props.children);
}

afterEach(() => jest.restoreAllMocks());

describe('without records', () => {
  test('an empty collection offers Import', async () => {
    await renderApp('/');
    expect(screen.getByRole('heading', { name: 'No records yet' })).toBeOnTheScreen();

    await pressButton('Import');

    expect(screen).toHavePathname('/import');
  });

  test('a first sync in progress is not shown as an empty collection', async () => {
    const api = createApi();
    api.on('get', '/sync', () => new Promise(() => undefined));

    await renderApp('/', api);

    expect(screen.getAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);
    expect(screen.queryByText('No records yet')).toBeNull();
  });

  test('a failed first sync can be retried', async () => {
    const api = createApi();
    api.isReachable = false;
    await renderApp('/', api);
    api.isReachable = true;

    await pressButton('Try again');

    expect(getVisibleTitles()).toHaveLength(3);
  });
});

describe('browsing', () => {
  test('the newest record comes first', async () => {
    await renderApp('/', createApi());

    expect(getVisibleTitles()).toEqual(['Homogenic', 'Revolver', 'Powerage']);
  });

  test('search narrows the records', async () => {
    await renderApp('/', createApi());

    await search('bjork');

    expect(getVisibleTitles()).toEqual(['Homogenic']);
  });

  test('the search field stays mounted when the results run out', async () => {
    await renderApp('/', createApi());
    const searchField = screen.getByRole('searchbox');
    fireEvent(searchField, 'focus');

    await search('zappa');

    expect(screen.getByText('Nothing in your collection matches “zappa”.')).toBeOnTheScreen();
    expect(searchField).toBeOnTheScreen();
  });

  test('a filter shows the count and value of its result', async () => {
    await renderApp('/', createApi());

    await pressButton('Filter');
    await selectOption('checkbox', 'Rock');
    await pressButton('Show 2 records');

    expect(screen.getByText('2 of 3 · $50')).toBeOnTheScreen();
  });

  test('the sort and the view survive a restart', async () => {
    const { api, services } = await renderApp('/', createApi());
    await pressButton('Show as list');
    await pressButton('Sort');
    await selectOption('radio', 'Artist');
    screen.unmount();

    await renderApp('/', api, services);

    expect(getVisibleTitles()).toEqual(['Powerage', 'Revolver', 'Homogenic']);
    expect(screen.getByRole('button', { name: 'Show as grid' })).toBeOnTheScreen();
  });

  test('sorting by spin count shows the counts', async () => {
    await renderApp('/', createApi());

    await pressButton('Sort');
    await selectOption('radio', 'Spin count');

    expect(screen.getByText('1 spin')).toBeOnTheScreen();
    expect(screen.getAllByText('Never played')).toHaveLength(2);
  });

  test('both copies of a release are marked', async () => {
    const records = [buildRecord({ release_id: 1 }), buildRecord({ release_id: 1 })];

    await renderApp('/', new FakeApi({ records }));

    expect(screen.getAllByLabelText('2 copies')).toHaveLength(2);
  });

  test('an edit that arrives on refresh renders only its own record', async () => {
    const renderCover = jest.spyOn(coverModule, 'Cover');
    const { api } = await renderApp('/', createApi());
    api.records.update('revolver', () => ({ media_grade: 'G' }));
    renderCover.mockClear();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(renderCover.mock.calls.map(([{ source }]) => source.title)).toEqual(['Revolver']);
  });
});

describe('quick actions', () => {
  test('Log spin saves a spin of the record', async () => {
    const { api } = await renderApp('/', createApi());
    await openQuickActions('Homogenic');

    await pressButton('Log spin');

    expect(api.spins.getChanges().map((spin) => spin.record_id)).toContain('homogenic');
  });

  test('a declined confirmation deletes nothing', async () => {
    const { services } = await renderApp('/', createApi());
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
    await openQuickActions('Homogenic');

    await pressButton('Delete');

    expect(getVisibleTitles()).toHaveLength(3);
  });
});

describe('selection', () => {
  test('a grade applies to the selected result only', async () => {
    const { api } = await renderApp('/', createApi());
    await selectRockRecords();

    await pressButton('Media grade');
    await selectOption('radio', /Steady noise/);

    expect(api.records.getChanges().map((record) => record.media_grade)).toEqual([
      'NM',
      'G+',
      'G+',
    ]);
  });

  test('existing grades are kept when replacing them is declined', async () => {
    const { api, services } = await renderApp('/', createApi());
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
    await selectRockRecords();

    await pressButton('Media grade');
    await selectOption('radio', /Near Mint/);

    expect(api.records.get('revolver')?.media_grade).toBe('VG');
  });

  test('a shelf location is saved without its outer spaces', async () => {
    const { api } = await renderApp('/', createApi());
    await selectRockRecords();

    await pressButton('Shelf');
    fireEvent.changeText(screen.getByLabelText('Where do they live?'), ' Attic ');
    await pressButton('Save');

    expect(api.records.get('powerage')?.shelf_location).toBe('Attic');
  });

  test('selected records are deleted while the server is down', async () => {
    const { api } = await renderApp('/', createApi());
    api.on('post', '/records/bulk-delete', () => createErrorResponse(503, 'unavailable'));
    await selectRockRecords();

    await pressButton('Delete');
    await pressButton('Clear filters');

    expect(getVisibleTitles()).toEqual(['Homogenic']);
  });

  describe('with a record on the market', () => {
    async function selectWithRevolver(marketState) {
      const api = createApi();
      api.records.update('revolver', () => ({ market_state: marketState }));
      await renderApp('/', api);
      await selectRockRecords();
      return api;
    }

    test('grading does not count a reserved record', async () => {
      await selectWithRevolver('reserved');

      await pressButton('Media grade');
      await selectOption('radio', /Near Mint/);

      expect(screen.getByText(/^1 record graded NM. 1 record is held/)).toBeOnTheScreen();
    });

    test('deleting does not count a listed record', async () => {
      await selectWithRevolver('listed');

      await pressButton('Delete');

      expect(screen.getByText(/^Record deleted. 1 record is listed/)).toBeOnTheScreen();
    });

    test('deleting leaves a listed record', async () => {
      const api = await selectWithRevolver('listed');

      await pressButton('Delete');

      expect(api.records.get('revolver')?.deleted).toBe(false);
    });
  });

  test('a selection survives a search that hides it', async () => {
    await renderApp('/', createApi());
    await pressButton('Select');
    await selectOption('checkbox', /Revolver/);

    await search('bjork');
    await pressButton('Select all');

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button leaves selection', async () => {
      await renderApp('/', createApi());
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await pressButton('Select');

      act(() => void addListener.mock.lastCall?.[1]({} as never));

      expect(screen.getByRole('heading', { name: 'Collection' })).toBeOnTheScreen();
    });
  }
});
