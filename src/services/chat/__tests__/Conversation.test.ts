import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/services/api/client';
import { Conversation } from '@/services/chat/Conversation';
import { buildMessage, CONVERSATION_ID, FakeChatServer } from '@dev/api/FakeChatServer';
import { FakeRouter } from '@dev/api/FakeRouter';

const advanceTime = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);

async function openConversation({ messageCount = 1, pageSize = 50 } = {}) {
  const router = new FakeRouter();
  const server = new FakeChatServer(router);
  server.pageSize = pageSize;
  server.messages = Array.from({ length: messageCount }, (_, index) => buildMessage(index + 1));
  let token = 'first';
  const conversation = new Conversation(CONVERSATION_ID, {
    apiUrl: 'https://api.test',
    api: createApiClient('https://api.test', router.fetch),
    openSocket: server.openSocket,
    createId: randomUUID,
    saveInput: jest.fn(),
    readAccessToken: async () => token,
    refreshAccessToken: async () => {
      token = 'refreshed';
    },
  });
  await conversation.history.loadNewest();
  conversation.connect();
  await advanceTime();
  return { router, server, conversation };
}

function listNumbers({ history }: Conversation) {
  const messages = history.store.getState().messages ?? [];
  return messages.filter((message) => !message.is_removed).map(({ number }) => number);
}

function sendText(conversation: Conversation, text: string) {
  conversation.setDraft(text);
  conversation.sendDraft();
  return conversation.store.getState().unsentMessages.at(-1)!;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the connection', () => {
  it('sends the token in the first frame and not in the URL', async () => {
    const { server } = await openConversation();
    expect(server.attempts[0]?.url).toBe('wss://api.test/chat');
    expect(server.receivedEvents[0]).toEqual({ type: 'authenticate', token: 'first' });
  });

  it('doubles the delay between attempts up to 30 seconds', async () => {
    const { server } = await openConversation();
    server.isReachable = false;
    server.drop();
    await advanceTime(92_000);
    const times = server.attempts.map(({ timeMs }) => timeMs);
    const delays = times.slice(1).map((time, index) => Math.round((time - times[index]!) / 1000));
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('starts from the shortest delay again after a success', async () => {
    const { server, conversation } = await openConversation();
    server.drop();
    await advanceTime(1100);
    server.drop();
    await advanceTime(1100);
    expect(conversation.store.getState().status).toBe('connected');
  });

  it('replaces a socket that has gone silent', async () => {
    const { server } = await openConversation();
    await advanceTime(52_000);
    expect(server.attempts).toHaveLength(2);
  });

  it('refreshes a token that the server refused', async () => {
    const { server } = await openConversation();
    server.drop(4401);
    await advanceTime(1100);
    expect(server.receivedEvents).toContainEqual({ type: 'authenticate', token: 'refreshed' });
  });

  it('makes no attempt after disconnect', async () => {
    const { server, conversation } = await openConversation();
    server.drop();
    conversation.disconnect();
    await advanceTime(60_000);
    expect(server.attempts).toHaveLength(1);
  });

  it('stays open while a second screen uses it', async () => {
    const { server, conversation } = await openConversation();
    conversation.connect();
    conversation.disconnect();
    server.publish(buildMessage(2));
    expect(listNumbers(conversation)).toEqual([2, 1]);
  });

  it('stops reconnecting when the user is not a member', async () => {
    const { server, conversation } = await openConversation();
    server.emit({ type: 'error', code: 'not_a_member', message_id: null });
    await advanceTime(60_000);
    expect(conversation.store.getState().status).toBe('refused');
  });
});

describe('the history', () => {
  it('fetches every page of what it missed during a drop', async () => {
    const { server, conversation } = await openConversation({ pageSize: 2 });
    server.drop();
    [2, 3, 4].forEach((number) => server.publish(buildMessage(number)));
    await advanceTime(1100);
    expect(listNumbers(conversation)).toEqual([4, 3, 2, 1]);
  });

  it('learns of a removal that it missed during a drop', async () => {
    const { server, conversation } = await openConversation();
    server.drop();
    server.publish(buildMessage(1, { version: 2, is_removed: true, text: '' }));
    await advanceTime(1100);
    expect(listNumbers(conversation)).toEqual([]);
  });

  it('fetches a gap in the numbers', async () => {
    const { server, conversation } = await openConversation();
    server.messages.push(buildMessage(2));
    server.publish(buildMessage(3));
    await advanceTime();
    expect(listNumbers(conversation)).toEqual([3, 2, 1]);
  });

  it('makes no request for consecutive or repeated numbers', async () => {
    const { router, server, conversation } = await openConversation();
    [2, 2, 3].forEach((number) => server.publish(buildMessage(number)));
    await advanceTime();
    expect(listNumbers(conversation)).toEqual([3, 2, 1]);
    expect(router.requests).toHaveLength(1);
  });

  it('repeats a gap fetch that failed', async () => {
    const { router, server, conversation } = await openConversation();
    router.isReachable = false;
    server.messages.push(buildMessage(2));
    server.publish(buildMessage(3));
    await advanceTime();
    router.isReachable = true;
    await advanceTime(1100);
    expect(listNumbers(conversation)).toEqual([3, 2, 1]);
  });

  it('adds older pages', async () => {
    const { conversation } = await openConversation({ messageCount: 3, pageSize: 2 });
    await conversation.history.loadOlder();
    expect(listNumbers(conversation)).toEqual([3, 2, 1]);
  });
});

describe('sending', () => {
  it('keeps a message until the server confirms it', async () => {
    const { server, conversation } = await openConversation();
    const { id } = sendText(conversation, 'Hello');
    server.publish(buildMessage(2, { id }));
    expect(conversation.store.getState().unsentMessages).toEqual([]);
  });

  it('sends an unconfirmed message again, with the same id, after a drop', async () => {
    const { server, conversation } = await openConversation();
    const { id } = sendText(conversation, 'Hello');
    server.drop();
    await advanceTime(1100);
    expect(server.sentMessages.map((event) => event.id)).toEqual([id, id]);
  });

  it('does not repeat a message that the fetch after a drop confirmed', async () => {
    const { server, conversation } = await openConversation();
    const { id } = sendText(conversation, 'Hello');
    server.drop();
    server.publish(buildMessage(2, { id }));
    await advanceTime(1100);
    expect(server.sentMessages).toHaveLength(1);
  });

  it('stops the connection when a message is refused with not_a_member', async () => {
    const { server, conversation } = await openConversation();
    const { id } = sendText(conversation, 'Hello');
    server.emit({ type: 'error', code: 'not_a_member', message_id: id });
    expect(conversation.store.getState().status).toBe('refused');
  });

  it('marks a message as failed after 10 seconds, and keeps its text', async () => {
    const { conversation } = await openConversation();
    sendText(conversation, 'Hello');
    await advanceTime(10_000);
    expect(conversation.store.getState().unsentMessages).toMatchObject([
      { text: 'Hello', errorCode: 'timeout' },
    ]);
  });
});
