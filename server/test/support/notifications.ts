import { randomUUID } from 'node:crypto';

/** Returns the registered token. */
export async function registerDeviceToken(user, token = randomUUID()) {
  await user.put('/device-tokens', { token, platform: 'android' }).expect(204);
  return token;
}

export function getPushes(app, token) {
  return app.senders.pushes.filter((push) => push.token === token);
}

export function getPushTitles(app, token) {
  return getPushes(app, token).map((push) => push.title);
}
