import { Image } from 'expo-image';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { PixelRatio, ScrollView } from 'react-native';

import { addLocalDays, toLocalDate } from '@/core/localDate';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { ShareCardFrame } from '@/ui/recaps/ShareCardFrame';
import { IMAGE_TIMEOUT_MS } from '@/ui/recaps/useCardImage';
import { FakeApi } from '@dev/api/FakeApi';
import { buildRecord, buildSpin, buildValuation } from '@dev/api/rows';

const MARCH_PATH = '/recaps?kind=month&date=2025-03-01';
const COVER_URL = 'https://covers.test/1.jpg';

function createApi({
  coverUrl = null as string | null,
  dates = ['2025-02-10', '2025-03-03', '2025-03-04'],
} = {}) {
  const record = buildRecord({
    release_id: 1,
    media_grade: 'M',
    genres: ['Jazz'],
    cover_url: coverUrl,
  });
  return new FakeApi({
    records: [record],
    valuations: [buildValuation({ release_id: 1 })],
    spins: dates.map((date) => buildSpin({ record_id: record.id, local_date: date })),
  });
}

async function pressShare() {
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await advanceTime(1000);
}

function emitImageEvent(handlerName: 'onLoad' | 'onError') {
  act(() => screen.UNSAFE_getAllByType(Image).forEach((image) => image.props[handlerName]()));
}

const getExportedFrame = () => screen.UNSAFE_getAllByType(ShareCardFrame).at(-1)!;

test('the card names the spins, the top genre and the records', async () => {
  await renderApp(MARCH_PATH, createApi());

  const name = 'March 2025: 2 spins. Top genre: Jazz. Blue Hours by Ada Marlowe, 2 spins.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('no card shows a value', async () => {
  await renderApp(MARCH_PATH, createApi());

  const amounts = screen
    .UNSAFE_getAllByType(ShareCardFrame)
    .map((card) => within(card).queryByText(/\$/, { includeHiddenElements: true }));
  expect(amounts).toEqual([null, null, null]);
});

test('the details give the change and the days played', async () => {
  await renderApp(MARCH_PATH, createApi());

  expect(screen.getByText('+1 spin')).toBeOnTheScreen();
  expect(screen.getByText('2 of 31')).toBeOnTheScreen();
});

test('the chart names the busiest day', async () => {
  await renderApp(MARCH_PATH, createApi({ dates: ['2025-03-03', '2025-03-04', '2025-03-04'] }));

  expect(screen.getByText('Busiest day: Mar 4, 2 spins')).toBeOnTheScreen();
});

test('a most-played record opens its screen', async () => {
  await renderApp(MARCH_PATH, createApi());

  await pressButton(/Blue Hours/);

  expect(screen.getByRole('button', { name: 'Log spin' })).toBeOnTheScreen();
});

test('an empty current period offers to log a spin', async () => {
  await renderApp('/recaps', createApi());

  await pressButton('Log a spin');

  expect(screen).toHavePathname('/listening/log');
});

test('Previous stops at the period of the first spin', async () => {
  await renderApp(MARCH_PATH, createApi());

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(screen.getByRole('heading', { name: 'February 2025' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('a period without spins has nothing to share', async () => {
  await renderApp(MARCH_PATH, createApi());

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(screen.getByRole('heading', { name: 'No spins this period' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('Year opens the year of the month in view', async () => {
  await renderApp(MARCH_PATH, createApi());

  fireEvent.press(screen.getByRole('tab', { name: 'Year' }));

  expect(screen.getByRole('img', { name: /^2025: 3 spins/ })).toBeOnTheScreen();
});

test.each(['/recaps', '/recaps?kind=decade&date=2025-02-31', '/recaps?date=2999-01-01'])(
  '%s opens the current week',
  async (path) => {
    const today = toLocalDate(new Date());
    await renderApp(path, createApi({ dates: [today, addLocalDays(today, -7)] }));

    expect(screen.getByRole('img', { name: /: 1 spin\./ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  },
);

test('a failed first sync is not shown as an empty period', async () => {
  const api = createApi();
  api.isReachable = false;

  await renderApp(MARCH_PATH, api);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No spins this period')).toBeNull();
});

test('a tile opens its period', async () => {
  await renderApp('/listening', createApi({ dates: [toLocalDate(new Date())] }));

  fireEvent.press(screen.getByRole('button', { name: /^\d{4} recap, 1 spin$/ }));

  expect(screen.getByRole('tab', { name: 'Year' })).toBeSelected();
});

test('a swipe selects the next style', async () => {
  await renderApp(MARCH_PATH, createApi());
  const carousel = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(({ props }) => props.snapToInterval)!;

  fireEvent.scroll(carousel, {
    nativeEvent: { contentOffset: { x: carousel.props.snapToInterval } },
  });

  expect(screen.getByRole('radio', { name: 'Mosaic card' })).toBeChecked();
});

test('Share exports the selected style', async () => {
  await renderApp(MARCH_PATH, createApi({ coverUrl: COVER_URL }));
  fireEvent.press(screen.getByRole('radio', { name: 'Mosaic card' }));

  await pressShare();

  const exportedCard = within(getExportedFrame());
  expect(
    exportedCard.getByText('My March 2025 on vinyl', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('the exported card is laid out at 1080 pixels', async () => {
  await renderApp(MARCH_PATH, createApi({ coverUrl: COVER_URL }));

  await pressShare();

  expect(getExportedFrame().props.width * PixelRatio.get()).toBe(1080);
});

test('Share waits for the covers', async () => {
  const { services } = await renderApp(MARCH_PATH, createApi({ coverUrl: COVER_URL }));
  await pressShare();
  expect(services.shareSheet.shareView).not.toHaveBeenCalled();

  emitImageEvent('onLoad');
  await advanceTime(1000);

  expect(jest.mocked(services.shareSheet.shareView).mock.calls.map(([, size]) => size)).toEqual([
    { width: 1080, height: 1920 },
  ]);
});

test('a cover that fails does not block Share', async () => {
  const { services } = await renderApp(MARCH_PATH, createApi({ coverUrl: COVER_URL }));
  await pressShare();

  emitImageEvent('onError');
  await advanceTime(1000);

  expect(services.shareSheet.shareView).toHaveBeenCalledTimes(1);
});

test('a cover that never loads is left out after the timeout', async () => {
  const { services } = await renderApp(MARCH_PATH, createApi({ coverUrl: COVER_URL }));
  const imageCounts: number[] = [];
  jest.mocked(services.shareSheet.shareView).mockImplementation(async () => {
    imageCounts.push(getExportedFrame().findAllByType(Image).length);
  });

  await pressShare();
  await advanceTime(IMAGE_TIMEOUT_MS);
  await advanceTime(1000);

  expect(imageCounts).toEqual([0]);
});

test('a failed share says so and can be repeated', async () => {
  const { services } = await renderApp(MARCH_PATH, createApi());
  jest.mocked(services.shareSheet.shareView).mockRejectedValueOnce(new Error('Capture failed'));

  await pressShare();
  expect(screen.getByText('The card couldn’t be shared. Try again.')).toBeOnTheScreen();
  await pressShare();

  expect(services.shareSheet.shareView).toHaveBeenCalledTimes(2);
});
