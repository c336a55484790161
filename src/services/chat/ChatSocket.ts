import type { Schemas } from '@/core/types';
import type { OpenSocket, Socket } from '@/services/device/socket';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 20 seconds. */
const IDLE_TIMEOUT_MS = 50_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export interface ChatSocketOptions {
  apiUrl: string;
  openSocket: OpenSocket;
  readAccessToken: () => Promise<string | undefined>;
  refreshAccessToken: () => Promise<void>;
}

interface ChatSocketListener {
  onOpen(): void;
  onEvent(event: Schemas['ChatServerEvent']): void;
  onDrop(): void;
}

/** Doubles with each failure. The jitter spreads out the phones that one restart dropped. */
function getRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/** An authenticated WebSocket that reconnects with backoff between `start` and `stop`. */
export class ChatSocket {
  private socket: Socket | null = null;
  /** The idle timeout while there is a socket, and the next attempt while there is none. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isTokenRefused = false;
  /** Rises with each `stop`, which cancels an attempt that is still waiting for its token. */
  private stopCount = 0;

  constructor(
    private readonly options: ChatSocketOptions,
    private readonly listener: ChatSocketListener,
  ) {}

  start(): void {
    this.stop();
    this.resetBackoff();
    void this.connect();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.stopCount += 1;
    this.socket?.close();
    this.socket = null;
  }

  reconnect(): void {
    this.stop();
    this.timer = setTimeout(() => this.connect(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
    this.listener.onDrop();
  }

  /** Call it once the connection has proved usable. */
  resetBackoff(): void {
    this.failureCount = 0;
  }

  send(event: Schemas['ChatClientEvent']): void {
    this.socket?.send(JSON.stringify(event));
  }

  private async connect(): Promise<void> {
    const stopCountAtStart = this.stopCount;
    const token = await this.getAccessToken().catch(() => undefined);
    if (this.stopCount !== stopCountAtStart) return;
    if (!token) return this.reconnect();

    this.reconnectAfter(HANDSHAKE_TIMEOUT_MS);
    const url = `${this.options.apiUrl.replace(/^http/, 'ws')}/chat`;
    this.socket = this.options.openSocket(url, {
      onOpen: () => {
        this.send({ type: 'authenticate', token });
        this.listener.onOpen();
      },
      onFrame: (frame) => {
        this.reconnectAfter(IDLE_TIMEOUT_MS);
        this.listener.onEvent(JSON.parse(frame));
      },
      onClose: (code) => {
        this.isTokenRefused = code === UNAUTHENTICATED_CLOSE_CODE;
        this.reconnect();
      },
    });
  }

  private async getAccessToken(): Promise<string | undefined> {
    if (this.isTokenRefused) await this.options.refreshAccessToken();
    this.isTokenRefused = false;
    return this.options.readAccessToken();
  }

  private reconnectAfter(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.reconnect(), timeoutMs);
  }
}
