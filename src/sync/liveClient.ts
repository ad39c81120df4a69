import { Backoff } from './backoff';

const HANDSHAKE_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 5000;
/** A socket can die without closing, so a slow poll continues beside it. */
const LIVE_POLL_INTERVAL_MS = 60_000;

type LiveMessage = { type: 'ready' } | { eventId: string; revision: number | null };

interface LiveClientOptions {
  apiUrl: string;
  token: string;
  openSocket: (url: string) => WebSocket;
  /** Changes can have been missed before each call, whatever `isLive` is. */
  onLiveChange: (isLive: boolean) => void;
  onRevision: (eventId: string, revision: number | null) => void;
  onPoll: () => void;
}

/** Listens to `/live`, reconnects with backoff, and polls while there is no socket. */
export class LiveClient {
  private socket: WebSocket | undefined;
  private isLive = false;
  private handshakeTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private readonly backoff = new Backoff();

  constructor(private readonly options: LiveClientOptions) {}

  /** Replaces any open socket: one that was suspended can look open while it is dead. */
  connect(): void {
    this.disconnect();
    this.startPolling();
    this.openSocket();
  }

  disconnect(): void {
    this.closeSocket();
    this.backoff.reset();
    this.isLive = false;
    clearInterval(this.pollTimer);
  }

  private openSocket(): void {
    const { apiUrl, token, openSocket } = this.options;
    this.handshakeTimer = setTimeout(() => this.handleLoss(), HANDSHAKE_TIMEOUT_MS);
    try {
      const socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data));
      socket.onclose = () => this.handleLoss();
      this.socket = socket;
    } catch {
      // A browser throws here if its policy forbids the socket.
      this.handleLoss();
    }
  }

  private closeSocket(): void {
    clearTimeout(this.handshakeTimer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private handleMessage(message: LiveMessage): void {
    if ('eventId' in message) {
      this.options.onRevision(message.eventId, message.revision);
    } else if (message.type === 'ready') {
      clearTimeout(this.handshakeTimer);
      this.backoff.reset();
      this.setLive(true);
    }
  }

  private handleLoss(): void {
    this.closeSocket();
    this.backoff.schedule(() => this.openSocket());
    if (this.isLive) this.setLive(false);
  }

  private setLive(isLive: boolean): void {
    this.isLive = isLive;
    this.startPolling();
    this.options.onLiveChange(isLive);
  }

  private startPolling(): void {
    clearInterval(this.pollTimer);
    const intervalMs = this.isLive ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    this.pollTimer = setInterval(this.options.onPoll, intervalMs);
  }
}
