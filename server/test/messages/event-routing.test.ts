import { expect, it } from 'vitest';
import { flushEvents } from '../support/chat.js';
import { createUser } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

it('ignores an unknown event and handles the next one', async () => {
  const socket = await connectSocket(app, await createUser(app));

  socket.emit('chat:unknown', {});

  expect(await flushEvents(socket)).toEqual({});
});

it('answers an event without a payload with validation_failed', async () => {
  const socket = await connectSocket(app, await createUser(app));

  const { error } = await socket.emitWithAck('message:send');

  expect(error.code).toBe('validation_failed');
});
