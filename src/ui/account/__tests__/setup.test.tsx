import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount } from '@dev/api/rows';

const NEW_ACCOUNT = { handle: null, genres: [] };

function openSetup(fields = {}) {
  const api = new FakeApi({ account: buildAccount({ setup_completed: false, ...fields }) });
  api.on('get', '/account/handle-availability', ({ query }) => ({
    available: query.get('handle') !== 'taken',
  }));
  return renderApp('/', api);
}

async function enterHandle(text) {
  fireEvent.changeText(screen.getByLabelText('Handle'), text);
  await advanceTime(400);
  await advanceTime();
}

function toggleGenres(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('checkbox', { name }));
}

describe('handle', () => {
  test.each([
    ['Mara_45', '@mara_45 is available.'],
    ['taken', 'That handle is taken. Try another.'],
    ['mara!', 'Use only the letters a–z, numbers and underscores.'],
    ['m'.repeat(21), 'Use at most 20 characters.'],
    ['ma', '3 to 20 letters, numbers or underscores.'],
  ])('typing %s shows "%s"', async (handle, message) => {
    await openSetup(NEW_ACCOUNT);

    await enterHandle(handle);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('availability is checked once typing pauses', async () => {
    const { api } = await openSetup(NEW_ACCOUNT);
    fireEvent.changeText(screen.getByLabelText('Handle'), 'mar');
    await advanceTime();

    await enterHandle('mara');

    expect(api.requests.flatMap(({ query }) => query.getAll('handle'))).toEqual(['mara']);
  });

  test('a short handle is refused on Continue', async () => {
    await openSetup(NEW_ACCOUNT);
    await enterHandle('ma');

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 3 characters.');
  });

  test('a handle taken since the check is reported at the field', async () => {
    const { api } = await openSetup(NEW_ACCOUNT);
    await enterHandle('mara');
    api.on('patch', '/account', () => createErrorResponse(409, 'handle_taken'));

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('That handle is taken. Try another.');
  });

  test('Continue saves the handle with the uploaded photo', async () => {
    const { api } = await openSetup(NEW_ACCOUNT);
    await enterHandle('Mara');
    await pressButton('Add a photo');
    await pressButton('Choose from library');

    await pressButton('Continue');

    expect(api.account).toMatchObject({ handle: 'mara', avatar_id: 'uploaded' });
    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });

  test('a refused photo is explained and keeps the handle', async () => {
    const { api } = await openSetup(NEW_ACCOUNT);
    api.on('post', '/media', () => createErrorResponse(400, 'invalid_image'));
    await enterHandle('mara');
    await pressButton('Add a photo');
    await pressButton('Take a photo');

    await pressButton('Continue');

    expect(screen.getByText(/isn’t a photo Ringwear can read/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('mara');
  });
});

describe('genres', () => {
  test('two are not enough', async () => {
    await openSetup({ genres: [] });

    toggleGenres('Jazz', 'Blues');

    expect(screen.getByRole('button', { name: 'Pick 1 more' })).toBeDisabled();
  });

  test('three are saved', async () => {
    const { api } = await openSetup({ genres: [] });
    toggleGenres('Jazz', 'Blues', 'Latin');

    await pressButton('Continue');

    expect(api.account.genres).toEqual(['Jazz', 'Blues', 'Latin']);
    expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
  });

  test('an unsaved choice survives Back', async () => {
    await openSetup({ genres: [] });
    toggleGenres('Jazz');

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByRole('checkbox', { name: 'Jazz' })).toBeChecked();
  });
});

test('a server without Discogs credentials offers no link', async () => {
  await openSetup({ catalog_available: false });

  expect(screen.getByText(/Discogs isn’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Discogs' })).toBeNull();
});

test('a restart resumes at the same step', async () => {
  const { api, services } = await openSetup();
  await pressButton('Skip for now');
  screen.unmount();

  await renderApp('/', api, services);

  expect(screen.getByText('Step 4 of 4')).toBeOnTheScreen();
});

test('Finish opens Collection', async () => {
  await openSetup();
  await pressButton('Skip for now');

  await pressButton('Finish');

  expect(screen).toHavePathname('/');
});

test('Setup offers sign-out', async () => {
  await openSetup(NEW_ACCOUNT);

  await pressButton('Sign out');

  expect(screen).toHavePathname('/sign-in');
});

if (Platform.OS === 'android') {
  test("Android's back button shows the previous step", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSetup();
    const [, handleBack] = addListener.mock.lastCall;

    act(() => void handleBack());

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });
}
