import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import type { Schemas } from '@/core/types';
import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import {
  buildMessage,
  CONVERSATION_ID,
  FakeChatServer,
  OTHER_AUTHOR,
} from '@dev/api/FakeChatServer';
import { createErrorResponse } from '@dev/api/FakeRouter';

const ROOM: Schemas['Room'] = {
  id: CONVERSATION_ID,
  name: 'Spiritual Jazz',
  topic: 'Modal, free and cosmic jazz.',
  genres: ['Jazz'],
  member_count: 12,
  here_count: 0,
  is_member: true,
};

function buildThread(buyerId: string): Schemas['Thread'] {
  return {
    id: CONVERSATION_ID,
    buyer: { id: buyerId, handle: 'mara_spins', avatar_url: null },
    unread_count: 2,
    last_text: 'Message 1',
    last_author_id: OTHER_AUTHOR.id,
    last_message_at: '2026-01-08T12:00:00Z',
    listing: {
      id: 'listing',
      seller: { ...OTHER_AUTHOR, seller_rating: null, rating_count: 0 },
      kind: 'sale',
      state: 'active',
      price: '38.00',
      shipping_price: '5.00',
      currency: 'USD',
      country: 'NL',
      created_at: '2026-01-01T12:00:00Z',
      record_id: 'record',
      release_id: null,
      artist: 'June Okafor',
      title: 'Slow Burn',
      cover_url: null,
      thumbnail_url: null,
      media_grade: 'VG+',
      sleeve_grade: 'VG',
    },
  };
}

async function openChat(path = `/room/${CONVERSATION_ID}`, { isMember = true } = {}) {
  const api = new FakeApi();
  const server = new FakeChatServer(api);
  const thread = buildThread(api.account.id);
  let room = { ...ROOM, is_member: isMember };
  server.messages = [buildMessage(1)];
  api.on('get', '/rooms/{room_id}', () => room);
  api.on('put', '/rooms/{room_id}/membership', () => (room = ROOM));
  api.on('delete', '/rooms/{room_id}/membership', () => (room = { ...ROOM, is_member: false }));
  api.on('get', '/threads', () => ({ results: [thread], next_cursor: null }));
  api.on('get', '/threads/{thread_id}', () => thread);
  const services = { ...createFakeServices(api), openSocket: server.openSocket };

  async function startApp() {
    await renderApp(path, api, services);
    await advanceTime();
    await advanceTime();
  }
  async function restartApp() {
    await advanceTime();
    screen.unmount();
    await startApp();
  }
  await startApp();
  return { api, server, restartApp };
}

async function sendSpamReport() {
  await pressButton('Report collector');
  fireEvent.press(screen.getByRole('radio', { name: /Spam/ }));
  await pressButton('Send report');
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

it('shows a non-member the history, and connects once they join', async () => {
  const { server } = await openChat(undefined, { isMember: false });
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(server.attempts).toHaveLength(0);
  await pressButton('Join room');
  await advanceTime();
  expect(screen.getByText('12 members · 1 here now')).toBeOnTheScreen();
});

it('disables Send during a drop and keeps the draft', async () => {
  const { server } = await openChat();
  typeMessage('Side B');
  act(() => server.drop());
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await advanceTime(1100);
  await pressButton('Send');
  expect(server.sentMessages).toMatchObject([{ text: 'Side B' }]);
});

it('keeps a refused message and sends it again with the same id', async () => {
  const { server } = await openChat();
  typeMessage('Side B');
  await pressButton('Send');
  const { id } = server.sentMessages[0]!;
  act(() => server.emit({ type: 'error', code: 'throttled', message_id: id }));
  expect(screen.getByText('Side B')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(server.sentMessages[1]).toMatchObject({ id, text: 'Side B' });
});

it('announces why a message was not sent', async () => {
  const { server } = await openChat();
  typeMessage('Side B');
  await pressButton('Send');
  const { id } = server.sentMessages[0]!;
  act(() => server.emit({ type: 'error', code: 'throttled', message_id: id }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Not sent. You’re writing very fast. Wait a few seconds.',
  );
});

it('keeps the draft across a restart', async () => {
  const { restartApp } = await openChat();
  typeMessage('Side B');
  await restartApp();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Side B');
});

it('offers an unconfirmed message again after a restart, without sending it', async () => {
  const { server, restartApp } = await openChat();
  typeMessage('Side B');
  await pressButton('Send');
  await restartApp();
  expect(screen.getByText('Side B')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(server.sentMessages).toHaveLength(1);
});

it('announces by how much a message is too long', async () => {
  await openChat();
  typeMessage('x'.repeat(2003));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '3 characters too many',
  );
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('deletes the user’s own message from its menu', async () => {
  const { api, server } = await openChat();
  api.on('delete', '/messages/{message_id}', () => undefined);
  act(() => server.publish(buildMessage(2, { author: { ...OTHER_AUTHOR, id: api.account.id } })));
  fireEvent(screen.getByRole('button', { name: /Message 2/ }), 'longPress');
  await pressButton(/Delete message/);
  expect(screen.queryByText('Message 2')).toBeNull();
});

it('offers to report, and not to delete, another user’s message', async () => {
  await openChat();
  fireEvent(screen.getByRole('button', { name: /Message 1/ }), 'longPress');
  expect(screen.getByRole('button', { name: 'Report message' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete message/ })).toBeNull();
});

it('drops the messages of an author who is blocked from the menu', async () => {
  const { api, server } = await openChat();
  api.on('put', '/users/{handle}/block', () => {
    server.messages = [buildMessage(2, { author: { ...OTHER_AUTHOR, id: 'ines' } })];
  });
  fireEvent(screen.getByRole('button', { name: /Message 1/ }), 'longPress');
  await pressButton('Block theo_digs');
  expect(screen.queryByText('Message 1')).toBeNull();
});

it('leaves a room from its members screen', async () => {
  await openChat(`/room/${CONVERSATION_ID}/members`);
  await pressButton('Leave room');
  expect(screen.getByRole('button', { name: 'Join room' })).toBeOnTheScreen();
});

it('states a thread’s unread count in the list', async () => {
  await openChat('/messages');
  expect(screen.getByRole('link', { name: /theo_digs.*2 unread messages/ })).toBeOnTheScreen();
});

it('shows a thread’s listing and marks arriving messages as read', async () => {
  const { api, server } = await openChat(`/messages/${CONVERSATION_ID}`);
  act(() => server.publish(buildMessage(2)));
  await advanceTime();
  expect(screen.getByRole('link', { name: /Slow Burn/ })).toBeOnTheScreen();
  expect(api.requests.findLast(({ path }) => path.endsWith('/read'))?.body).toEqual({ number: 2 });
});

describe('after the counterparty has blocked the user', () => {
  const EXPECTED_REPORT = {
    path: '/reports',
    body: { target_type: 'user', target_id: OTHER_AUTHOR.id },
  };

  it('reports them from the profile that the thread links to', async () => {
    const { api } = await openChat(`/messages/${CONVERSATION_ID}`);
    api.on('get', '/users/{handle}', () => createErrorResponse(404, 'not_found'));
    await pressButton('View profile');
    await sendSpamReport();
    expect(api.requests.at(-1)).toMatchObject(EXPECTED_REPORT);
  });

  async function openUnavailableThread() {
    const { api, server } = await openChat(`/messages/${CONVERSATION_ID}`);
    api.on('get', '/threads/{thread_id}', () => createErrorResponse(404, 'not_found'));
    act(() => server.emit({ type: 'error', code: 'not_a_member', message_id: null }));
    await advanceTime();
    return api;
  }

  it('reports them from the thread that has become unavailable', async () => {
    const api = await openUnavailableThread();
    await sendSpamReport();
    expect(api.requests.at(-1)).toMatchObject(EXPECTED_REPORT);
  });

  it('keeps the loaded messages reportable, without a composer', async () => {
    await openUnavailableThread();
    fireEvent(screen.getByRole('button', { name: /Message 1/ }), 'longPress');
    expect(screen.getByRole('button', { name: 'Report message' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

it.each([
  ['/messages', '/threads'],
  ['/market', '/threads/unread-count'],
  ['/feed', '/notifications/unread-count'],
])('stops the polls of %s while another screen covers it', async (screenPath, requestPath) => {
  const { api } = await openChat(screenPath);
  const countRequests = () => api.requests.filter(({ path }) => path === requestPath).length;
  act(() => router.push('/about'));

  await advanceTime(60_000);

  expect(countRequests()).toBe(1);
});
