import { type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import type { Server } from 'socket.io';
import { toApiError } from '../errors/to-api-error.js';
import { SessionsService } from './sessions.service.js';

/** Refuses a socket whose handshake has no valid `auth.token`. The error's `data` is an `ErrorResponse`. */
@WebSocketGateway()
export class HandshakeGateway implements OnGatewayInit {
  constructor(private readonly sessions: SessionsService) {}

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.sessions.authenticateToken(socket.handshake.auth.token).then(
        (caller) => {
          socket.data = { caller };
          next();
        },
        (error: unknown) => {
          const data = toApiError(error).toResponse();
          next(Object.assign(new Error(data.message), { data }));
        },
      );
    });
  }
}
