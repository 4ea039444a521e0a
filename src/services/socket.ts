import { io, type Socket } from 'socket.io-client';
import { getDevice } from '@/device/device';
import type {
  ClientEvents,
  ErrorResponse,
  Message,
  SendMessageRequest,
  SendMessageResult,
  ServerEvents,
} from '@/types/api';
import { getAccessToken } from './access-token';
import { ApiError } from './api-error';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const REFUSED_RECONNECT_DELAY_MS = 2000;

export type SocketEvents = ServerEvents & { connect: undefined; disconnect: unknown };

/** The signed-in user's Socket.IO connection. Between `open` and `close` it keeps reconnecting. */
export class RealtimeConnection {
  private readonly socket: Socket;
  private isOpen = false;
  private sentToken?: string;
  private rejectedToken?: string;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor() {
    this.socket = io(getDevice().apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      auth: async (sendCredentials) => {
        // Without a token the server refuses the handshake, which schedules the next attempt.
        this.sentToken = await getAccessToken(this.rejectedToken).catch(() => undefined);
        sendCredentials({ token: this.sentToken });
      },
    });
    this.socket.on('connect_error', (error: Error & { data?: ErrorResponse }) => {
      if (error.data?.code === 'unauthorized' && this.sentToken) this.rejectedToken = this.sentToken;
      this.scheduleReconnect();
    });
    this.socket.on('disconnect', () => this.scheduleReconnect());
  }

  open(): void {
    this.isOpen = true;
    this.socket.connect();
  }

  close(): void {
    this.isOpen = false;
    clearTimeout(this.reconnectTimer);
    this.socket.disconnect();
  }

  isConnected(): boolean {
    return this.socket.connected;
  }

  /** Returns the function that removes `listener`. */
  addListener<Event extends keyof SocketEvents>(
    event: Event,
    listener: (payload: SocketEvents[Event]) => void,
  ): () => void {
    const eventName: string = event;
    this.socket.on(eventName, listener);
    return () => void this.socket.off(eventName, listener);
  }

  /** Drops the event while disconnected. A caller that needs it delivered emits it again on `connect`. */
  emitEvent<Event extends Exclude<keyof ClientEvents, 'message:send'>>(
    event: Event,
    payload: ClientEvents[Event],
  ): void {
    if (this.socket.connected) this.socket.emit(event as string, payload);
  }

  async sendMessage(request: SendMessageRequest): Promise<Message> {
    // Socket.IO would buffer the event, but the outbox is the only queue.
    if (!this.socket.connected)
      throw new ApiError('network_error', { message: 'The socket is disconnected' });
    const result: SendMessageResult = await this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('message:send', request)
      .catch(() => {
        throw new ApiError('timeout', { message: `Message ${request.clientId} was not acknowledged` });
      });
    if ('error' in result) throw ApiError.fromResponse(result.error.statusCode, result.error);
    return result.message;
  }

  /** Socket.IO does not reconnect by itself after the server has refused or closed the socket. */
  private scheduleReconnect(): void {
    if (!this.isOpen || this.socket.active) return;
    clearTimeout(this.reconnectTimer);
    const delayMs = REFUSED_RECONNECT_DELAY_MS * (0.5 + Math.random());
    this.reconnectTimer = setTimeout(() => this.socket.connect(), delayMs);
  }
}
