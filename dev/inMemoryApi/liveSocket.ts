import type { ChangeListener, Database } from './database';

const CLOSE_CODES = { normal: 1000, abnormal: 1006, unauthorized: 4401 };

/** `/live`, with the members of `WebSocket` that the app uses. */
export class LiveSocket implements ChangeListener {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  private token = '';

  constructor(
    private readonly database: Database,
    private readonly isReachable: () => boolean,
  ) {
    this.deliver(() => this.onopen?.());
  }

  send(data: string): void {
    this.token = JSON.parse(data).token;
    if (!this.database.userIdsByToken.has(this.token)) return this.close(CLOSE_CODES.unauthorized);
    this.database.listeners.add(this);
    this.deliverMessage({ type: 'ready' });
  }

  close(code = CLOSE_CODES.normal): void {
    this.database.listeners.delete(this);
    void Promise.resolve().then(() => this.onclose?.({ code }));
  }

  onEventChange(ownerId: string, eventId: string, revision: number | null): void {
    if (this.database.userIdsByToken.get(this.token) === ownerId) {
      this.deliverMessage({ eventId, revision });
    }
  }

  onSessionRevoked(token: string): void {
    if (token === this.token) this.close(CLOSE_CODES.unauthorized);
  }

  private deliverMessage(message: object): void {
    this.deliver(() => this.onmessage?.({ data: JSON.stringify(message) }));
  }

  /** Like a real socket's, the handlers never run synchronously. */
  private deliver(callHandler: () => void): void {
    if (this.isReachable()) void Promise.resolve().then(callHandler);
    else this.close(CLOSE_CODES.abnormal);
  }
}
