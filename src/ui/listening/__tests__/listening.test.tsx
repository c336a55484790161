import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { buildDailySpins, buildRecord, buildSpin } from '@dev/api/rows';

import { openListening, RECORD, TODAY, YESTERDAY } from './openListening';

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

describe('streak', () => {
  test('is at risk while today has no spin', async () => {
    await openListening(buildDailySpins(RECORD.id, YESTERDAY, 4));

    expect(screen.getByText('At risk until midnight')).toBeOnTheScreen();
  });

  test('falls to 0 at midnight with the app open', async () => {
    await openListening(buildDailySpins(RECORD.id, YESTERDAY, 4));
    jest.setSystemTime(new Date(`${TODAY}T23:59:30`));

    await advanceTime(60_000);

    expect(queryHeading('0 days')).toBeOnTheScreen();
  });

  test('grows with a spin and returns with Undo', async () => {
    await openListening(buildDailySpins(RECORD.id, YESTERDAY, 4));

    await pressButton('Log spin');
    expect(queryHeading('5 days')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(queryHeading('4 days')).toBeOnTheScreen();
  });

  test('is repaired by a spin for yesterday', async () => {
    await openListening(buildDailySpins(RECORD.id, '2027-01-18', 3));

    await pressButton('Yesterday · No spins');
    await pressButton('Log a spin for yesterday');
    await pressButton(/Blue Hours/);

    expect(queryHeading('4 days')).toBeOnTheScreen();
  });

  test('offers to restore itself on the day after a missed day', async () => {
    await openListening(buildDailySpins(RECORD.id, '2027-01-18', 3));

    await pressButton('Log yesterday’s spin');
    await pressButton(/Blue Hours/);

    expect(queryHeading('4 days')).toBeOnTheScreen();
    expect(screen.queryByText('Played something yesterday?')).toBeNull();
  });

  test('cannot be restored after two missed days', async () => {
    await openListening(buildDailySpins(RECORD.id, '2027-01-17', 3));

    expect(queryHeading('0 days')).toBeOnTheScreen();
    expect(screen.queryByText('Played something yesterday?')).toBeNull();
  });
});

test('of two quick taps offline, the 51st spin is refused', async () => {
  const spins = Array.from({ length: 49 }, () =>
    buildSpin({ record_id: RECORD.id, local_date: TODAY }),
  );
  const { api } = await openListening(spins);
  api.isReachable = false;

  fireEvent.press(screen.getByRole('button', { name: 'Log spin' }));
  await pressButton('Log spin');

  expect(screen.getByText(/That’s 50 spins of this record/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Today · 50 spins/ })).toBeOnTheScreen();
});

test('shuffle suggests another record', async () => {
  const playedRecord = buildRecord({ title: 'Embers' });
  const spins = buildDailySpins(playedRecord.id, TODAY, 1);
  await openListening(spins, [RECORD, playedRecord]);
  expect(screen.getByText('Blue Hours')).toBeOnTheScreen();

  await pressButton('Suggest another record');

  expect(screen.getByText('Last played: Today')).toBeOnTheScreen();
});

describe('calendar', () => {
  test('goes back as far as the month of the first spin', async () => {
    await openListening(buildDailySpins(RECORD.id, '2026-12-05', 1));

    await pressButton('Previous month');

    expect(queryHeading('December 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('keeps the spins of a deleted record', async () => {
    await openListening(buildDailySpins(RECORD.id, YESTERDAY, 1), [{ ...RECORD, deleted: true }]);

    await pressButton('Yesterday · 1 spin · Blue Hours');

    expect(screen.getByText(/No longer in your collection/)).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('removes a spin', async () => {
    await openListening(buildDailySpins(RECORD.id, YESTERDAY, 1));
    await pressButton(/Spin history/);

    await pressButton(/^Remove the .* spin of Blue Hours/);

    expect(queryHeading('No spins yet')).toBeOnTheScreen();
  });

  test('Undo restores a removed spin to its own day', async () => {
    await openListening(buildDailySpins(RECORD.id, '2027-01-04', 1));
    await pressButton(/Spin history/);
    await pressButton(/^Remove the /);

    await pressButton('Undo');

    expect(queryHeading('Monday, January 4')).toBeOnTheScreen();
  });
});

describe('milestone', () => {
  test('is celebrated on the seventh day, and can be shared', async () => {
    const { services } = await openListening(buildDailySpins(RECORD.id, YESTERDAY, 6));

    await pressButton('Log spin');
    await pressButton('Share');
    await advanceTime(500);

    expect(queryHeading('7 days in a row')).toBeOnTheScreen();
    expect(services.shareSheet.shareView).toHaveBeenCalledTimes(1);
  });

  test('is not celebrated again after Undo', async () => {
    const { api, services } = await openListening(buildDailySpins(RECORD.id, YESTERDAY, 6));
    await pressButton('Log spin');
    await pressButton('Undo');
    screen.unmount();
    await renderApp('/listening', api, services);

    await pressButton('Log spin');

    expect(queryHeading('7 days')).toBeOnTheScreen();
    expect(screen).toHavePathname('/listening');
  });

  test('is not celebrated on a new phone when an earlier streak reached it', async () => {
    await openListening([
      ...buildDailySpins(RECORD.id, '2026-11-20', 7),
      ...buildDailySpins(RECORD.id, YESTERDAY, 6),
    ]);

    await pressButton('Log spin');

    expect(screen).toHavePathname('/listening');
  });

  test('shows the days that remain until it is reached', async () => {
    await openListening(buildDailySpins(RECORD.id, YESTERDAY, 4));

    await pressButton('30 days, not reached yet');

    expect(queryHeading('26 days to go')).toBeOnTheScreen();
  });
});

test('an empty collection is asked to add a record', async () => {
  await openListening([], []);

  expect(screen.getByRole('button', { name: 'Add a record' })).toBeOnTheScreen();
});

test('a first sync that fails is not shown as an empty history', async () => {
  const api = new FakeApi();
  api.isReachable = false;

  await renderApp('/listening', api);

  expect(queryHeading('You’re offline')).toBeOnTheScreen();
});
