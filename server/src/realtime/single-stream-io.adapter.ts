import { IoAdapter } from '@nestjs/platform-socket.io';
import type { MessageMappingProperties } from '@nestjs/websockets';
import type { Observable } from 'rxjs';
import type { Socket } from 'socket.io';

const STREAM_EVENT = 'gateway:event';

/**
 * Nest keeps an RxJS stream for each handler of each socket, and those streams are most of a socket's memory.
 * This adapter passes all of a socket's events through one stream. It supports one gateway with handlers.
 */
export class SingleStreamIoAdapter extends IoAdapter {
  override bindMessageHandlers(
    socket: Socket,
    handlers: MessageMappingProperties[],
    transform: (result: unknown) => Observable<unknown>,
  ): void {
    if (handlers.length === 0) return;
    if (socket.listenerCount(STREAM_EVENT) > 0)
      throw new Error('Expected @SubscribeMessage in one gateway only');

    // The event's own name becomes the first argument of STREAM_EVENT.
    socket.use((packet, next) => {
      packet.unshift(STREAM_EVENT);
      next();
    });
    const callHandler = async (eventArguments: unknown, acknowledge: unknown): Promise<unknown> => {
      const [event, payload] = [eventArguments].flat();
      return handlers.find(({ message }) => message === event)?.callback(payload, acknowledge);
    };
    const streamHandler = { message: STREAM_EVENT, methodName: STREAM_EVENT, isAckHandledManually: false };
    super.bindMessageHandlers(socket, [{ ...streamHandler, callback: callHandler }], transform);
  }
}
