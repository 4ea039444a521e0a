import { expect, it } from 'vitest';
import { flushEvents } from '../support/chat.js';
import { connectSocket } from '../support/sockets.js';
import { useScenario } from './support/use-scenario.js';
import { VALID_REQUESTS } from './support/valid-requests.js';

/** Every test account has an address at example.com, a +66 number, or both. */
const PRIVATE_DATA_PATTERN = /@example\.com|\+66\d{9}|"(phone|email|language|notify\w+)":/;

const OWN_ACCOUNT_ROUTES = [
  'GET /me',
  'PUT /me/profile',
  'PATCH /me/settings',
  'POST /me/identifiers/verify',
];

/** The export is compressed, so its own tests check its content. */
const OPERATION_NAMES = Object.keys(VALID_REQUESTS).filter((name) => name !== 'GET /me/export');

const { app, scenario, sendValidRequest } = useScenario();

it.each(OPERATION_NAMES)('%s reveals no identifier or setting to another user', async (name) => {
  const otherSocket = await connectSocket(app, scenario.otherUser);
  const eventPayloads = [];
  otherSocket.onAny((_event, payload) => eventPayloads.push(payload));

  const { text } = await sendValidRequest(name, scenario.user);
  await flushEvents(otherSocket);

  expect(PRIVATE_DATA_PATTERN.test(text)).toBe(OWN_ACCOUNT_ROUTES.includes(name));
  expect(JSON.stringify(eventPayloads)).not.toMatch(PRIVATE_DATA_PATTERN);
});
