import { createStore } from 'zustand/vanilla';

export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

const RESPONSE_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 120_000;
const GATEWAY_ERROR_STATUSES = [502, 504];
/** The Date header has whole seconds and arrives late, so a smaller offset is noise. */
const MIN_CLOCK_OFFSET_MS = 5000;

interface ConnectionState {
  /** False after a request failed or timed out, or the phone lost its network. */
  isOnline: boolean;
  /** The server's clock minus the phone's, or null before the first response. */
  clockOffsetMs: number | null;
}

/** Sends requests with timeouts, and keeps what their outcomes reveal about the server. */
export class Connection {
  readonly store = createStore<ConnectionState>(() => ({ isOnline: true, clockOffsetMs: null }));

  constructor(private readonly fetch: Fetch) {}

  sendRequest = async (request: Request): Promise<Response> => {
    const isUpload = /\/(media|imports)$/.test(request.url) && request.method === 'POST';
    const responseController = new AbortController();
    const timer = setTimeout(
      () => responseController.abort(),
      isUpload ? TRANSFER_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
    );
    const transferSignal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
    try {
      const signal = AbortSignal.any([responseController.signal, transferSignal]);
      const response = await this.fetch(request, { signal });
      this.store.setState({ isOnline: !GATEWAY_ERROR_STATUSES.includes(response.status) });
      this.measureClockOffset(response);
      return response;
    } catch (error) {
      this.store.setState({ isOnline: false });
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };

  /** Calls `listener` whenever `isOnline` turns true. Returns the unsubscribe function. */
  subscribeToReconnection(listener: () => void): () => void {
    return this.store.subscribe(({ isOnline }, previousState) => {
      if (isOnline && !previousState.isOnline) listener();
    });
  }

  private measureClockOffset(response: Response): void {
    const offsetMs = Date.parse(response.headers.get('Date') ?? '') - Date.now();
    if (Number.isNaN(offsetMs)) return;
    this.store.setState({ clockOffsetMs: Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs });
  }
}
