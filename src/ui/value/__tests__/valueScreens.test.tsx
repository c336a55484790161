import { fireEvent, screen } from 'expo-router/testing-library';

import { addLocalDays } from '@/core/localDate';
import { getUtcDate } from '@/core/valueHistory';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { selectOption } from '@/testing/selectOption';
import { FakeApi } from '@dev/api/FakeApi';
import { buildAccount, buildRecord, buildValuation } from '@dev/api/rows';

const GRADED = buildRecord({ title: 'Graded', release_id: 1, media_grade: 'NM' });
const COMMON = buildRecord({ title: 'Common', release_id: 1 });
const RARE = buildRecord({ title: 'Rare', release_id: 2 });
const VALUATIONS = [
  buildValuation({ release_id: 1 }),
  buildValuation({ release_id: 2, prices: Array(8).fill('500.00') }),
];

function buildSnapshot(ageDays, fields) {
  return {
    date: addLocalDays(getUtcDate(new Date()), -ageDays),
    price_change: '0.00',
    added_change: '0.00',
    removed_change: '0.00',
    regraded_change: '0.00',
    coverage_change: '0.00',
    ...fields,
  };
}

/** By default, a history in which 20.00 became 70.00: 5.00 by price, 45.00 by added records. */
function createApi(records, data = {}) {
  const api = new FakeApi({ records, valuations: VALUATIONS, ...data });
  api.on('get', '/collection/value/history', () => ({
    snapshots: [
      buildSnapshot(1, { total_value: '20.00' }),
      buildSnapshot(0, { total_value: '70.00', price_change: '5.00', added_change: '45.00' }),
    ],
  }));
  return api;
}

function getGrade(api, record) {
  return api.records.get(record.id).media_grade;
}

describe('the value card', () => {
  test('shows price movement and not the value of added records', async () => {
    await renderApp('/', createApi([GRADED]));

    expect(screen.getByText('+$5 in prices this past month')).toBeOnTheScreen();
  });

  test('shows the range of the ungraded records', async () => {
    await renderApp('/', createApi([GRADED, COMMON]));

    expect(screen.getByText('Worth $50–$70 more, VG to NM')).toBeOnTheScreen();
  });

  test('says when Discogs estimates are unavailable', async () => {
    await renderApp(
      '/',
      createApi([GRADED], { account: buildAccount({ estimates_available: false }) }),
    );

    expect(screen.getByText(/Discogs estimates aren’t available/)).toBeOnTheScreen();
  });
});

describe('the Value screen', () => {
  test('describes the chart in words', async () => {
    await renderApp('/value', createApi([GRADED]));

    expect(screen.getByRole('img', { name: /from \$20 on .* to \$70 today/ })).toBeOnTheScreen();
  });

  test('ends the date axis with “Today”', async () => {
    await renderApp('/value', createApi([GRADED]));

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test.each([
    ['the latest point “Today”', 0, 2],
    ['no earlier point “Today”', 1, 1],
  ])('labels %s while it is touched', async (_, ageDays, expectedLabelCount) => {
    await renderApp('/value', createApi([GRADED]));
    const { date } = buildSnapshot(ageDays);

    fireEvent(screen.getByRole('img', { name: /Chart/ }), 'select', { date, amount: 7000 });

    // The date axis has one of the labels.
    expect(screen.getAllByText('Today')).toHaveLength(expectedLabelCount);
  });

  test('rounds the subtotals of 10.50 and 20.50 to the total of 31', async () => {
    const valuations = [
      buildValuation({
        release_id: 1,
        prices: Array(8).fill('10.50'),
        sale_counts: Array(8).fill(3),
      }),
      buildValuation({ release_id: 2, prices: Array(8).fill('20.50') }),
    ];

    await renderApp('/value', createApi([GRADED, { ...RARE, media_grade: 'NM' }], { valuations }));

    expect(screen.getByText('$11 from community sales · $20 est.')).toBeOnTheScreen();
  });

  test('draws no chart on the first day', async () => {
    const api = createApi([GRADED]);
    api.on('get', '/collection/value/history', () => ({
      snapshots: [buildSnapshot(0, { total_value: '70.00', added_change: '70.00' })],
    }));

    await renderApp('/value', api);

    expect(screen.getByText('Your history starts today')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /Chart/ })).toBeNull();
  });

  test('does not present a failed history as a first day', async () => {
    await renderApp('/value', new FakeApi({ records: [GRADED], valuations: VALUATIONS }));

    expect(screen.getByText(/Your history didn’t load/)).toBeOnTheScreen();
  });

  test('keeps its history after a restart without the server', async () => {
    const { api, services } = await renderApp('/value', createApi([GRADED]));
    screen.unmount();
    api.isReachable = false;

    await renderApp('/value', api, services);

    expect(screen.getByRole('img', { name: /Chart of total value/ })).toBeOnTheScreen();
  });

  test('leads from an unmatched record to matching', async () => {
    const record = buildRecord({ title: 'Acetate' });
    await renderApp('/value', createApi([record]));

    await pressButton(/Needs a catalog match/);
    await pressButton('Match Acetate to the catalog');

    expect(screen).toHavePathname(`/record/${record.id}/match`);
  });
});

describe('grading all records', () => {
  async function gradeAll() {
    const { api } = await renderApp('/value', createApi([GRADED, COMMON, RARE]));
    await pressButton('Grade all 2 ungraded records');
    await selectOption('radio', /Very Good Plus/);
    return api;
  }

  test('asks the server to keep existing grades', async () => {
    const api = await gradeAll();

    expect(api.requests.find(({ method }) => method === 'patch').body).toMatchObject({
      record_ids: [COMMON.id, RARE.id],
      media_grade: 'VG+',
      keep_existing_grades: true,
    });
  });

  test('leaves out a record that is held for a trade', async () => {
    await renderApp('/value', createApi([COMMON, { ...RARE, market_state: 'reserved' }]));

    expect(screen.getByRole('button', { name: /1 ungraded record/ })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const api = await gradeAll();

    await pressButton('Undo');

    expect([GRADED, COMMON, RARE].map((record) => getGrade(api, record))).toEqual([
      'NM',
      null,
      null,
    ]);
  });
});

describe('the grading queue', () => {
  test('grades the most valuable record with one tap and moves on', async () => {
    const { api } = await renderApp('/value/grading', createApi([COMMON, RARE]));

    await pressButton(/Near Mint/);

    expect(getGrade(api, RARE)).toBe('NM');
    expect(screen.getByRole('heading', { name: 'Common' })).toBeOnTheScreen();
  });

  test('undo removes the grade and returns to its record', async () => {
    const { api } = await renderApp('/value/grading', createApi([COMMON, RARE]));
    await pressButton(/Near Mint/);

    await pressButton('Undo');

    expect(getGrade(api, RARE)).toBeNull();
    expect(screen.getByRole('heading', { name: 'Rare' })).toBeOnTheScreen();
  });

  test('a skipped record stays ungraded', async () => {
    const { api } = await renderApp('/value/grading', createApi([RARE]));

    await pressButton('Skip');

    expect(getGrade(api, RARE)).toBeNull();
    expect(screen.getByText(/You skipped 1/)).toBeOnTheScreen();
  });

  test('leaves out a record that is held for a trade', async () => {
    await renderApp('/value/grading', createApi([COMMON, { ...RARE, market_state: 'reserved' }]));

    expect(screen.getByRole('heading', { name: 'Common' })).toBeOnTheScreen();
  });

  test('an arriving price does not replace the record on screen', async () => {
    const api = createApi([COMMON, RARE], { valuations: VALUATIONS.slice(0, 1) });
    await renderApp('/value/grading', api);

    api.valuations = VALUATIONS;
    await advanceTime(5000);

    expect(screen.getByRole('heading', { name: 'Common' })).toBeOnTheScreen();
  });
});

describe("a record's value panel", () => {
  test('names the sales behind a community value', async () => {
    const valuations = [buildValuation({ release_id: 1, sale_counts: [0, 7, 0, 0, 0, 0, 0, 0] })];

    await renderApp(`/record/${GRADED.id}`, createApi([GRADED], { valuations }));

    expect(screen.getByText(/Median of 7 sales at NM/)).toBeOnTheScreen();
  });

  test('shows a loss against the purchase price', async () => {
    await renderApp(`/record/${GRADED.id}`, createApi([{ ...GRADED, purchase_price: '100.00' }]));

    expect(screen.getByText('−$30 (30%)')).toBeOnTheScreen();
  });

  test('has a pending price fetched at once', async () => {
    const api = createApi([GRADED], { valuations: [] });
    api.on('post', '/valuations/{release_id}/refresh', () => {
      api.valuations = VALUATIONS;
      return VALUATIONS[0];
    });

    await renderApp(`/record/${GRADED.id}`, api);

    expect(screen.getByLabelText('Estimated at $70')).toBeOnTheScreen();
  });

  test('values an ungraded record once a grade is picked', async () => {
    await renderApp(`/record/${COMMON.id}`, createApi([COMMON]));

    await pressButton('Grade this record');
    await selectOption('radio', /Very Good Plus/);

    expect(screen.getByLabelText('Estimated at $60')).toBeOnTheScreen();
  });
});
