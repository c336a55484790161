import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount } from '@dev/api/rows';

test('a privacy change that fails leaves the collection private', async () => {
  const { api } = await renderApp('/settings');
  api.on('patch', '/account', () => createErrorResponse(500, 'server_error'));

  fireEvent(screen.getByRole('switch', { name: 'Public collection' }), 'valueChange', true);
  await advanceTime();

  expect(screen.getByRole('switch', { name: 'Public collection' })).not.toBeChecked();
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('a suspended user is told', async () => {
  await renderApp('/settings', new FakeApi({ account: buildAccount({ suspended: true }) }));

  expect(screen.getByText('Your account is suspended.')).toBeOnTheScreen();
});
