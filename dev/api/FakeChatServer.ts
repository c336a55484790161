import type { Schemas } from '@/core/types';
import type { OpenSocket, SocketListener } from '@/services/device/socket';
import type { FakeRouter } from '@dev/api/FakeRouter';

const ABNORMAL_CLOSE_CODE = 1006;

export const CONVERSATION_ID = 'conversation';
export const OTHER_AUTHOR = { id: 'theo', handle: 'theo_digs', avatar_url: null };

export function buildMessage(
  number: number,
  fields: Partial<Schemas['ChatMessage']> = {},
): Schemas['ChatMessage'] {
  return {
    id: `message-${number}`,
    conversation_id: CONVERSATION_ID,
    number,
    version: number,
    author: OTHER_AUTHOR,
    text: `Message ${number}`,
    is_removed: false,
    created_at: '2026-01-08T12:00:00Z',
    ...fields,
  };
}

/** One conversation's routes and socket. It answers `join`, and a test sends every other event. */
export class FakeChatServer {
  /** Oldest change first. */
  messages: Schemas['ChatMessage'][] = [];
  readonly receivedEvents: Schemas['ChatClientEvent'][] = [];
  readonly attempts: { url: string; timeMs: number }[] = [];
  isReachable = true;
  pageSize = 50;

  private listener: SocketListener | null = null;

  constructor(router: FakeRouter) {
    router.on('get', '/conversations/{conversation_id}/messages', ({ query }) => {
      const before = Number(query.get('cursor') ?? Infinity);
      const older = this.messages.filter(({ number }) => number < before).reverse();
      const results = older.slice(0, this.pageSize);
      const nextCursor = older.length > results.length ? String(results.at(-1)?.number) : null;
      return { results, next_cursor: nextCursor, last_number: this.lastNumber };
    });
    router.on('get', '/conversations/{conversation_id}/changes', ({ query }) => {
      const later = this.messages.filter(({ version }) => version > Number(query.get('after')));
      const results = later.slice(0, this.pageSize);
      const lastNumber = results.at(-1)?.version ?? this.lastNumber;
      return { results, last_number: lastNumber, has_more: later.length > results.length };
    });
  }

  openSocket: OpenSocket = (url, listener) => {
    this.attempts.push({ url, timeMs: Date.now() });
    this.listener = listener;
    setTimeout(() => (this.isReachable ? this.listener?.onOpen() : this.drop()));
    return {
      send: (frame) => this.receive(JSON.parse(frame)),
      close: () => {
        this.listener = null;
      },
    };
  };

  emit(event: Schemas['ChatServerEvent']): void {
    this.listener?.onFrame(JSON.stringify(event));
  }

  /** Stores `message` and sends it to the socket. */
  publish(message: Schemas['ChatMessage']): void {
    this.messages.push(message);
    this.emit({ type: 'message', message });
  }

  drop(code = ABNORMAL_CLOSE_CODE): void {
    this.listener?.onClose(code);
  }

  get sentMessages() {
    return this.receivedEvents.filter((event) => event.type === 'message');
  }

  private get lastNumber(): number {
    return this.messages.at(-1)?.version ?? 0;
  }

  private receive(event: Schemas['ChatClientEvent']): void {
    this.receivedEvents.push(event);
    if (event.type !== 'join') return;
    this.emit({ ...event, type: 'joined', here_count: 1, last_number: this.lastNumber });
  }
}
