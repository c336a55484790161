import { createStore } from 'zustand/vanilla';

import type { Schemas } from '@/core/types';
import type { ApiClient } from '@/services/api/client';
import { ChatSocket, type ChatSocketOptions } from '@/services/chat/ChatSocket';
import { MessageHistory } from '@/services/chat/MessageHistory';

const CONFIRMATION_TIMEOUT_MS = 10_000;

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'refused';

export interface UnsentMessage {
  id: string;
  text: string;
  /** Null while it is being sent. Otherwise the server's code, `timeout` or `interrupted`. */
  errorCode: string | null;
}

/** The text that the server does not have yet, which is stored on the phone. */
export interface PendingInput {
  draft: string;
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
}

interface ConversationState extends PendingInput {
  status: ConnectionStatus;
  /** Null while not connected. */
  hereCount: number | null;
}

interface ConversationOptions extends ChatSocketOptions {
  api: ApiClient;
  createId: () => string;
  /** The last argument of `saveInput` before the app restarted. */
  savedInput?: PendingInput;
  saveInput: (input: PendingInput) => void;
}

/** One room or thread: its history, its live connection, and what the user has yet to send. */
export class Conversation {
  readonly store = createStore<ConversationState>(() => ({
    status: 'connecting',
    hereCount: null,
    draft: '',
    unsentMessages: [],
  }));
  readonly history: MessageHistory;

  private readonly socket: ChatSocket;
  private readonly confirmationTimers = new Map<string, ReturnType<typeof setTimeout>>();
  /** Rises whenever a connection ends, so that its unfinished fetches change no status. */
  private dropCount = 0;
  private consumerCount = 0;

  constructor(
    private readonly id: string,
    private readonly options: ConversationOptions,
  ) {
    if (options.savedInput) this.restoreInput(options.savedInput);
    this.history = new MessageHistory(options.api, id);
    this.socket = new ChatSocket(options, {
      onOpen: () => this.socket.send({ type: 'join', conversation_id: id }),
      onEvent: (event) => this.handleEvent(event),
      onDrop: () => this.setDisconnected('reconnecting'),
    });
    this.history.store.subscribe(({ messages }) => {
      for (const unsent of this.store.getState().unsentMessages) {
        if (messages?.some((message) => message.id === unsent.id)) this.discardMessage(unsent.id);
      }
    });
  }

  /** Call it once `history` has loaded. The socket stays open until each call has its `disconnect`. */
  connect(): void {
    this.consumerCount += 1;
    if (this.consumerCount === 1) this.socket.start();
  }

  disconnect(): void {
    this.consumerCount -= 1;
    if (this.consumerCount > 0) return;
    this.socket.send({ type: 'leave', conversation_id: this.id });
    this.socket.stop();
    this.setDisconnected('connecting');
  }

  setDraft = (draft: string): void => this.updateInput({ draft });

  sendDraft = (): void => {
    const { draft, unsentMessages } = this.store.getState();
    const message = { id: this.options.createId(), text: draft.trim(), errorCode: null };
    if (!message.text) return;
    this.updateInput({ draft: '', unsentMessages: [...unsentMessages, message] });
    this.sendMessage(message);
  };

  /** Sending a message again is safe, because the server saves each id once. */
  sendMessage = ({ id, text }: UnsentMessage): void => {
    this.setErrorCode(id, null);
    const timer = setTimeout(() => this.setErrorCode(id, 'timeout'), CONFIRMATION_TIMEOUT_MS);
    this.confirmationTimers.set(id, timer);
    this.socket.send({ type: 'message', conversation_id: this.id, id, text });
  };

  discardMessage = (id: string): void => {
    this.clearConfirmationTimer(id);
    const { unsentMessages } = this.store.getState();
    this.updateInput({ unsentMessages: unsentMessages.filter((message) => message.id !== id) });
  };

  /** A restored message may be days old, so it waits for the user to send it again. */
  private restoreInput({ draft, unsentMessages }: PendingInput): void {
    this.store.setState({
      draft,
      unsentMessages: unsentMessages.map((message) => ({ ...message, errorCode: 'interrupted' })),
    });
  }

  private updateInput(changes: Partial<PendingInput>): void {
    this.store.setState(changes);
    const { draft, unsentMessages } = this.store.getState();
    this.options.saveInput({ draft, unsentMessages });
  }

  private handleEvent(event: Schemas['ChatServerEvent']): void {
    switch (event.type) {
      case 'joined':
        this.store.setState({ hereCount: event.here_count });
        return this.watchCatchUp(this.history.catchUp(event.last_number), () =>
          this.resumeSending(),
        );
      case 'message':
        return this.watchCatchUp(this.history.receive(event.message));
      case 'presence':
        return this.store.setState({ hereCount: event.here_count });
      case 'error':
        return this.handleRefusal(event);
    }
  }

  /** A failed fetch drops the connection, whose next join repeats the fetch. */
  private watchCatchUp(catchUp: Promise<void>, onDone?: () => void): void {
    const dropCountAtStart = this.dropCount;
    catchUp.then(
      () => this.dropCount === dropCountAtStart && onDone?.(),
      () => this.dropCount === dropCountAtStart && this.socket.reconnect(),
    );
  }

  private resumeSending(): void {
    this.socket.resetBackoff();
    this.store.setState({ status: 'connected' });
    const { unsentMessages } = this.store.getState();
    unsentMessages.filter(({ errorCode }) => !errorCode).forEach(this.sendMessage);
  }

  private handleRefusal({ code, message_id: messageId }: Schemas['RefusalEvent']): void {
    if (messageId) this.setErrorCode(messageId, code);
    if (code === 'not_a_member') {
      this.socket.stop();
      this.setDisconnected('refused');
    } else if (!messageId) {
      this.socket.reconnect();
    }
  }

  private setDisconnected(status: ConnectionStatus): void {
    this.dropCount += 1;
    this.store.setState({ status, hereCount: null });
  }

  private setErrorCode(id: string, errorCode: string | null): void {
    this.clearConfirmationTimer(id);
    this.store.setState(({ unsentMessages }) => ({
      unsentMessages: unsentMessages.map((message) =>
        message.id === id ? { ...message, errorCode } : message,
      ),
    }));
  }

  private clearConfirmationTimer(id: string): void {
    clearTimeout(this.confirmationTimers.get(id));
    this.confirmationTimers.delete(id);
  }
}
