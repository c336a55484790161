import { fireEvent, screen } from 'expo-router/testing-library';

import type { Schemas } from '@/core/types';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildCalendarPrompt, buildReportCase } from '@dev/api/moderationRows';
import { buildAccount } from '@dev/api/rows';

const PROMPT_PATH = '/moderation/prompt/2026-01-05';

function createModeratorApi(cases: Schemas['ReportCase'][] = []) {
  const api = new FakeApi({ account: buildAccount({ role: 'moderator' }) });
  api.on('get', '/moderation/cases', () => ({ results: cases, next_cursor: null }));
  api.on('post', '/moderation/cases/{case_id}/decision', () => void cases.shift());
  return api;
}

function getRequestBodies(api: FakeApi, method: string) {
  return api.requests.filter((request) => request.method === method).map(({ body }) => body);
}

test('a collector has no Moderator tab', async () => {
  await renderApp('/');

  expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Moderator')).toBeNull();
});

test('a link to a moderator form shows a collector the not-found screen', async () => {
  await renderApp('/moderation/room');

  expect(screen.getByText('Nothing on this side')).toBeOnTheScreen();
});

test('a removed case leaves the queue', async () => {
  const { api } = await renderApp('/moderator', createModeratorApi([buildReportCase()]));

  await pressButton('Remove');

  expect(getRequestBodies(api, 'post')).toEqual([{ decision: 'remove' }]);
  expect(screen.getByText('All quiet')).toBeOnTheScreen();
});

test('cancelling the confirmation suspends nobody', async () => {
  const { api, services } = await renderApp('/moderator', createModeratorApi([buildReportCase()]));
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton('Suspend');

  expect(getRequestBodies(api, 'post')).toEqual([]);
});

test('a case that another moderator decided says so', async () => {
  const api = createModeratorApi([buildReportCase()]);
  api.on('post', '/moderation/cases/{case_id}/decision', () =>
    createErrorResponse(404, 'not_found'),
  );
  await renderApp('/moderator', api);

  await pressButton('Dismiss');

  expect(screen.getByText('That one has already been dealt with.')).toBeOnTheScreen();
});

test('offline, the queue stays on screen with its decisions disabled', async () => {
  const { api } = await renderApp('/moderator', createModeratorApi([buildReportCase()]));
  api.isReachable = false;

  await pressButton('Dismiss');

  expect(screen.getByText('First pressings 90% off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
});

test('a failed save keeps the typed prompt', async () => {
  const api = createModeratorApi();
  api.on('get', '/moderation/prompts/{date}', () => buildCalendarPrompt());
  api.on('put', '/moderation/prompts/{date}', () => createErrorResponse(500, 'server_error'));
  await renderApp(PROMPT_PATH, api);
  await advanceTime();

  fireEvent.changeText(screen.getByLabelText('Your question'), 'Best B-side?');
  await pressButton('Save');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Best B-side?');
});

test('an answered prompt cannot be edited', async () => {
  const api = createModeratorApi();
  api.on('get', '/moderation/prompts/{date}', () => buildCalendarPrompt({ answer_count: 2 }));
  await renderApp(PROMPT_PATH, api);
  await advanceTime();

  expect(screen.getByText(/can’t change/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a taken room name is explained once', async () => {
  const api = createModeratorApi();
  api.on('post', '/moderation/rooms', () => createErrorResponse(409, 'room_name_taken'));
  await renderApp('/moderation/room', api);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Dub');
  fireEvent.changeText(screen.getByLabelText('Topic'), 'Echo and bass');
  await pressButton('Create room');

  expect(screen.getByText(/already a room/)).toBeOnTheScreen();
});

test('a room that the server already has with another topic says so', async () => {
  const api = createModeratorApi();
  api.on('post', '/moderation/rooms', ({ body }) => ({
    ...body,
    topic: 'Echo',
    genres: [],
    member_count: 0,
    here_count: 0,
    is_member: false,
  }));
  await renderApp('/moderation/room', api);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Dub');
  fireEvent.changeText(screen.getByLabelText('Topic'), 'Echo and bass');
  await pressButton('Create room');

  expect(screen.getByText(/last changes weren’t saved/)).toBeOnTheScreen();
});
