import { fireEvent, screen } from 'expo-router/testing-library';

import { toLocalDate } from '@/core/localDate';
import { getUserStorage } from '@/db/keyValueStore';
import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount, buildRecord, buildSpin } from '@dev/api/rows';

async function openEditor(accountFields = {}) {
  const context = await renderApp(
    '/profile',
    new FakeApi({ account: buildAccount(accountFields) }),
  );
  await pressButton('Edit profile');
  return context;
}

async function openSettingsWithUnsentEdit() {
  const api = new FakeApi();
  const services = createFakeServices(api);
  api.isReachable = false;
  await getUserStorage(services.keyValueStore, api.account.id).write('outbox/1', {
    sequence: 1,
    operation: { type: 'deleteGear', gearId: 'gear' },
    editedAt: '2026-01-01T12:00:00.000Z',
    status: 'pending',
    serverErrorCount: 0,
  });
  return renderApp('/settings', api, services);
}

describe('Profile', () => {
  test('counts records, spins and the streak', async () => {
    const record = buildRecord();
    const spin = buildSpin({ record_id: record.id, local_date: toLocalDate(new Date()) });
    const records = [record, buildRecord(), buildRecord({ deleted: true })];

    await renderApp('/profile', new FakeApi({ records, spins: [spin] }));

    expect(screen.getByLabelText('2 records')).toBeOnTheScreen();
    expect(screen.getByText('1 spin · Calendar and milestones')).toBeOnTheScreen();
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  test('shows the newest cover first', async () => {
    const records = [
      buildRecord({ title: 'Older', created_at: '2025-01-01T12:00:00Z' }),
      buildRecord({ title: 'Newer', created_at: '2025-06-01T12:00:00Z' }),
    ];

    await renderApp('/profile', new FakeApi({ records }));

    const [firstCover] = screen.getAllByRole('button', { name: /by Ada Marlowe/ });
    expect(firstCover).toHaveAccessibleName('Newer by Ada Marlowe');
  });

  test('does not show a collection that failed to load as empty', async () => {
    const api = new FakeApi();
    api.on('get', '/sync', () => createErrorResponse(500, 'server_error'));

    await renderApp('/profile', api);

    expect(screen.getByLabelText('— records')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  test('a saved bio appears on Profile', async () => {
    await openEditor();
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Mono only ');

    await pressButton('Save');

    expect(screen).toHavePathname('/profile');
    expect(screen.getByText('Mono only')).toBeOnTheScreen();
  });

  test('an unchanged photo is not sent', async () => {
    const { api } = await openEditor({ avatar_url: 'https://api.test/avatar.jpg' });

    await pressButton('Save');

    expect(api.requests.findLast(({ method }) => method !== 'get')?.path).toBe('/account');
    expect(api.account).not.toHaveProperty('avatar_id');
  });

  test('the photo can be removed', async () => {
    const { api } = await openEditor({ avatar_url: 'https://api.test/avatar.jpg' });
    await pressButton('Remove photo');

    await pressButton('Save');

    expect(api.account).toMatchObject({ avatar_id: null });
  });

  test('fewer than three genres are refused', async () => {
    await openEditor();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Jazz' }));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least 3 genres.');
  });

  test('a failed save keeps what was typed', async () => {
    const { api } = await openEditor();
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Mono only');
    api.isReachable = false;

    await pressButton('Save');

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Mono only');
  });

  test('closing with changes asks first', async () => {
    const { services } = await openEditor();
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Mono only');

    await pressButton('Close');

    expect(screen).toHavePathname('/settings/profile');
  });
});

describe('Settings', () => {
  test('a failed export says why', async () => {
    const { api } = await renderApp('/settings');
    api.isReachable = false;

    await pressButton(/Export as CSV/);

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  });

  test('sign-out with nothing unsent does not ask', async () => {
    const { services } = await renderApp('/settings');

    await pressButton('Sign out');

    expect(services.dialogs.confirm).not.toHaveBeenCalled();
    expect(screen).toHavePathname('/sign-in');
  });

  test('sign-out with unsent edits can be declined', async () => {
    const { services } = await openSettingsWithUnsentEdit();
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    await pressButton('Sign out');

    expect(screen.getByText('1 change is only on this phone')).toBeOnTheScreen();
  });

  test('a confirmed sign-out deletes unsent edits', async () => {
    const { services } = await openSettingsWithUnsentEdit();

    await pressButton('Sign out');

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });
});
