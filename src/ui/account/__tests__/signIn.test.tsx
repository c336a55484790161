import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount } from '@dev/api/rows';

async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await advanceTime();
}

async function submitEmail(api = new FakeApi(), email = 'mara@example.com') {
  await renderApp('/', api, createFakeServices(api, { isSignedIn: false }));
  await pressButton('Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
  return api;
}

function listBodies(api, path) {
  return api.requests.filter((request) => request.path === path).map(({ body }) => body);
}

test('the address is sent trimmed and in lower case', async () => {
  const api = await submitEmail(new FakeApi(), ' Mara@Example.com ');

  expect(listBodies(api, '/auth/start')).toEqual([{ email: 'mara@example.com' }]);
});

test('the address stays out of the URL', async () => {
  await submitEmail();

  expect(screen).toHavePathnameWithParams('/sign-in/code');
});

test('a malformed address is explained and not sent', async () => {
  const api = await submitEmail(new FakeApi(), 'mara@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address like/);
  expect(api.requests).toEqual([]);
});

test('a field error is announced to screen readers', async () => {
  await submitEmail(new FakeApi(), 'mara@example');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Enter an email address like'),
  );
});

test('a failed send can be retried', async () => {
  const api = new FakeApi();
  api.on('post', '/auth/start', () => createErrorResponse(503, 'mail_unavailable'));
  await submitEmail(api);
  expect(screen.getByText(/couldn’t send the email/)).toBeOnTheScreen();
  api.on('post', '/auth/start', () => undefined);

  await pressButton('Try again');

  expect(screen).toHavePathname('/sign-in/code');
});

test('a pasted code signs a returning user in without a tap', async () => {
  const api = await submitEmail();

  await enterCode('123 456');

  expect(listBodies(api, '/auth/verify')).toEqual([{ email: 'mara@example.com', code: '123456' }]);
  expect(screen).toHavePathname('/');
});

test('a pasted code replaces digits already typed', async () => {
  const api = await submitEmail();
  await enterCode('99');

  await enterCode('99123 456');

  expect(listBodies(api, '/auth/verify')).toMatchObject([{ code: '123456' }]);
});

test('a new user continues to Setup', async () => {
  await submitEmail(new FakeApi({ account: buildAccount({ setup_completed: false }) }));

  await enterCode('123456');

  expect(screen).toHavePathname('/setup');
});

test('a wrong code is explained and cleared', async () => {
  const api = await submitEmail();
  api.on('post', '/auth/verify', () => createErrorResponse(400, 'wrong_code'));

  await enterCode('123456');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a network failure keeps the code for a retry', async () => {
  const api = await submitEmail();
  api.isReachable = false;
  await enterCode('123456');
  api.isReachable = true;

  await pressButton('Try again');

  expect(screen).toHavePathname('/');
});

test('a new code can be requested every 30 seconds', async () => {
  const api = await submitEmail();
  expect(screen.getByText('You can ask for a new code in 30 s')).toBeOnTheScreen();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(listBodies(api, '/auth/start')).toHaveLength(2);
  expect(screen.getByText('You can ask for a new code in 30 s')).toBeOnTheScreen();
});

test('an expired code ends the countdown', async () => {
  const api = await submitEmail();
  api.on('post', '/auth/verify', () => createErrorResponse(400, 'expired_code'));

  await enterCode('123456');

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('changing the address returns to the one entered', async () => {
  await submitEmail();

  await pressButton('Use a different email');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mara@example.com');
});

test('a link to the code screen asks for the address first', async () => {
  const api = new FakeApi();

  await renderApp('/sign-in/code', api, createFakeServices(api, { isSignedIn: false }));

  expect(screen).toHavePathname('/sign-in/email');
});

test('an expired session is explained', async () => {
  const api = new FakeApi();
  api.on('get', '/sync', () => createErrorResponse(401, 'authentication_failed'));
  api.on('post', '/auth/refresh', () => createErrorResponse(401, 'refresh_refused'));

  await renderApp('/', api);

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
});
