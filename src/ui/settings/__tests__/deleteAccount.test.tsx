import { screen } from 'expo-router/testing-library';

import type { Schemas } from '@/core/types';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildRecord } from '@dev/api/rows';

const BLOCKER: Schemas['DeletionBlocker'] = {
  kind: 'accepted_trade',
  subject_kind: 'trade',
  subject_id: 'trade-1',
  title: 'Slow Burn',
};

function createApi(blockers: Schemas['DeletionBlocker'][] = []) {
  const api = new FakeApi({ records: [buildRecord()] });
  api.on('get', '/account/deletion-blockers', () => ({ blockers }));
  api.on('delete', '/account', () => undefined);
  return api;
}

function openScreen(api = createApi()) {
  return renderApp('/settings/delete-account', api);
}

test('deleting the account clears the phone and ends on Sign-in', async () => {
  const { services } = await renderApp('/settings', createApi());
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(screen).toHavePathname('/sign-in');
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  expect(await services.tokenStore.read()).toBeNull();
});

test('Sign-in confirms the deletion', async () => {
  await openScreen();

  await pressButton('Delete my account');

  expect(screen.getByText(/Your account has been deleted/)).toBeOnTheScreen();
});

test('declining the confirmation deletes nothing', async () => {
  const { api, services } = await openScreen();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton('Delete my account');

  expect(api.requests.map(({ method }) => method)).not.toContain('delete');
});

test('the collection can be exported first', async () => {
  const { api, services } = await openScreen();
  api.on('get', '/collection/export', () => new Response('artist,title'));

  await pressButton(/Export your collection first/);

  expect(services.shareSheet.shareCsv).toHaveBeenCalledTimes(1);
});

test('a blocker disables deletion', async () => {
  await openScreen(createApi([BLOCKER]));

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a blocker opens its trade', async () => {
  await openScreen(createApi([BLOCKER]));

  await pressButton(/Slow Burn/);

  expect(screen).toHavePathname('/trade/trade-1');
});

test('a refusal shows the blocker that appeared meanwhile', async () => {
  const { api } = await openScreen();
  api.on('delete', '/account', () => createErrorResponse(409, 'deletion_blocked'));
  api.on('get', '/account/deletion-blockers', () => ({ blockers: [BLOCKER] }));

  await pressButton('Delete my account');

  expect(screen.getByText('Slow Burn')).toBeOnTheScreen();
  expect(screen.getByText(/Your account wasn’t deleted/)).toBeOnTheScreen();
});

test('a server error leaves the user signed in', async () => {
  const { api, services } = await openScreen();
  api.on('delete', '/account', () => createErrorResponse(500, 'server_error'));

  await pressButton('Delete my account');

  expect(screen).toHavePathname('/settings/delete-account');
  expect(await services.tokenStore.read()).not.toBeNull();
});

test('deletion is disabled offline', async () => {
  const api = createApi();
  api.isReachable = false;

  await openScreen(api);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
