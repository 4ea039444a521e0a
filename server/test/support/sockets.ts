import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves with a connected socket that closes when the test ends; rejects if the handshake is refused. */
export function connectSocket(app, { accessToken }) {
  const socket = io(app.url, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Call it before the action that causes the event. */
export function waitForEvent(socket, event) {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** Returns an array that receives the payload of each `event` from now on. */
export function recordEvents(socket, event) {
  const payloads = [];
  socket.on(event, (payload) => payloads.push(payload));
  return payloads;
}
