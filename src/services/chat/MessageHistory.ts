import { createStore } from 'zustand/vanilla';

import type { Schemas } from '@/core/types';
import { type ApiClient, unwrap } from '@/services/api/client';

export type ChatMessage = Schemas['ChatMessage'];

interface HistoryState {
  /** Newest first, or null before the first page. Removed ones stay, so no late copy revives them. */
  messages: ChatMessage[] | null;
  /** Every change up to this number has been applied. */
  lastNumber: number;
  olderCursor: string | null;
  loadingPage: 'newest' | 'older' | null;
  failure: { page: 'newest' | 'older'; error: unknown } | null;
}

function mergeMessages(messages: ChatMessage[], changes: ChatMessage[]): ChatMessage[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const change of changes) {
    if (change.version > (messagesById.get(change.id)?.version ?? 0)) {
      messagesById.set(change.id, change);
    }
  }
  return [...messagesById.values()].sort((first, second) => second.number - first.number);
}

/** The loaded part of one conversation, which always reaches to its newest known message. */
export class MessageHistory {
  readonly store = createStore<HistoryState>(() => ({
    messages: null,
    lastNumber: 0,
    olderCursor: null,
    loadingPage: null,
    failure: null,
  }));

  /** The highest number that the server is known to have issued. */
  private announcedNumber = 0;
  private pendingCatchUp: Promise<void> | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly conversationId: string,
  ) {}

  /** Replaces the loaded messages, which drops those of a user who was blocked in the meantime. */
  loadNewest = (): Promise<void> =>
    this.loadPage('newest', undefined, (page) => {
      const { messages, lastNumber } = this.store.getState();
      const laterMessages = messages?.filter(({ version }) => version > page.last_number) ?? [];
      this.store.setState({
        messages: mergeMessages(laterMessages, page.results),
        lastNumber: Math.max(lastNumber, page.last_number),
      });
    });

  loadOlder = async (): Promise<void> => {
    const { olderCursor } = this.store.getState();
    if (olderCursor) await this.loadPage('older', olderCursor, (page) => this.merge(page.results));
  };

  /** Applies a live message, and fetches what lies before it if its number leaves a gap. */
  receive(message: ChatMessage): Promise<void> {
    const { lastNumber } = this.store.getState();
    this.merge([message], message.version === lastNumber + 1 ? message.version : lastNumber);
    return this.catchUp(message.version);
  }

  /** Fetches changes until `lastNumber` has reached `number`. */
  async catchUp(number: number): Promise<void> {
    this.announcedNumber = Math.max(this.announcedNumber, number);
    while (this.store.getState().lastNumber < this.announcedNumber) {
      this.pendingCatchUp ??= this.fetchChanges().finally(() => {
        this.pendingCatchUp = null;
      });
      await this.pendingCatchUp;
    }
  }

  async deleteMessage(message: ChatMessage): Promise<void> {
    const params = { path: { message_id: message.id } };
    await unwrap(this.api.DELETE('/messages/{message_id}', { params }));
    // The removal's real version is at least this, and arrives with its event.
    this.merge([{ ...message, text: '', is_removed: true, version: message.version + 1 }]);
  }

  private async fetchChanges(): Promise<void> {
    const { announcedNumber } = this;
    const query = { after: this.store.getState().lastNumber };
    const changes = await unwrap(
      this.api.GET('/conversations/{conversation_id}/changes', {
        params: { path: { conversation_id: this.conversationId }, query },
      }),
    );
    // The last page covers every number announced before the request, which ends catchUp's loop.
    const coveredNumber = changes.has_more ? 0 : announcedNumber;
    this.merge(changes.results, Math.max(changes.last_number, coveredNumber));
  }

  private async loadPage(
    page: 'newest' | 'older',
    cursor: string | undefined,
    applyPage: (response: Schemas['ChatHistoryPage']) => void,
  ): Promise<void> {
    if (this.store.getState().loadingPage) return;
    this.store.setState({ loadingPage: page, failure: null });
    try {
      const response = await unwrap(
        this.api.GET('/conversations/{conversation_id}/messages', {
          params: { path: { conversation_id: this.conversationId }, query: { cursor } },
        }),
      );
      applyPage(response);
      this.store.setState({ loadingPage: null, olderCursor: response.next_cursor });
    } catch (error) {
      this.store.setState({ loadingPage: null, failure: { page, error } });
    }
  }

  private merge(changes: ChatMessage[], lastNumber = 0): void {
    this.store.setState((state) => ({
      messages: mergeMessages(state.messages ?? [], changes),
      lastNumber: Math.max(state.lastNumber, lastNumber),
    }));
  }
}
