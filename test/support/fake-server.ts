import express from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import type { ClientEvents, ErrorResponse, operations, ServerEvents } from '@/types/api';
import { API_OPERATIONS } from './openapi';

type OperationId = keyof operations;
type JsonOf<Response> = Response extends { content: { 'application/json': infer Body } } ? Body : void;
type ResponseOf<Id extends OperationId> = JsonOf<
  operations[Id]['responses'][keyof operations[Id]['responses']]
>;
type RecordedRequest = Pick<express.Request, 'params' | 'query' | 'body' | 'headers'>;

/** Returns a handler that answers with an API error. */
export function failWith(
  statusCode: number,
  code: ErrorResponse['code'],
  details: Partial<ErrorResponse> = {},
) {
  return (): never => {
    throw Object.assign(new Error(code), { errorResponse: { statusCode, code, message: code, ...details } });
  };
}

/**
 * An in-memory stand-in with every route and socket event of the OpenAPI file, and none of the server's rules.
 * A route answers with an empty value until a test gives it a handler.
 */
export class FakeServer {
  url = '';
  private readonly handlers = new Map();
  private readonly calls = new Map();
  private readonly app = express().use(express.json());
  private readonly httpServer = createServer(this.app);
  private readonly io = new Server(this.httpServer);

  async start() {
    for (const { operationId, method, expressPath, status, buildEmptyResponse } of API_OPERATIONS) {
      this.app[method](expressPath, async ({ params, query, body, headers }, response) => {
        const { result, error } = await this.callHandler(
          operationId,
          { params, query, body, headers },
          buildEmptyResponse,
        );
        response.status(error?.statusCode ?? status).json(error ?? result);
      });
    }
    this.io.on('connection', (socket) =>
      socket.onAny(async (event, payload, acknowledge) => {
        const { result, error } = await this.callHandler(event, payload, () => ({}));
        acknowledge?.(error ? { error } : result);
      }),
    );
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  async stop() {
    const closed = this.io.close();
    this.httpServer.closeAllConnections();
    await closed;
  }

  handleRequest<Id extends OperationId>(
    operationId: Id,
    handler: (request: RecordedRequest) => ResponseOf<Id> | Promise<ResponseOf<Id>>,
  ) {
    this.handlers.set(operationId, handler);
  }

  /** The handler's result is the event's acknowledgement. */
  handleEvent<Event extends keyof ClientEvents>(
    event: Event,
    handler: (payload: ClientEvents[Event]) => unknown,
  ) {
    this.handlers.set(event, handler);
  }

  getRequests(operationId: OperationId): RecordedRequest[] {
    return this.calls.get(operationId) ?? [];
  }

  getEvents<Event extends keyof ClientEvents>(event: Event): ClientEvents[Event][] {
    return this.calls.get(event) ?? [];
  }

  getSocketCount() {
    return this.io.sockets.sockets.size;
  }

  emitEvent<Event extends keyof ServerEvents>(event: Event, payload: ServerEvents[Event]) {
    this.io.emit(event, payload);
  }

  /** Closes the transport of each socket, as a lost connection does. */
  dropSockets() {
    this.io.sockets.sockets.forEach((socket) => socket.conn.close());
  }

  private async callHandler(name, argument, defaultHandler) {
    this.calls.set(name, [...(this.calls.get(name) ?? []), argument]);
    try {
      return { result: await (this.handlers.get(name) ?? defaultHandler)(argument) };
    } catch (error) {
      if (!error.errorResponse) throw error;
      return { error: error.errorResponse };
    }
  }
}
