import { once } from 'es-toolkit';
import { stringify } from 'node:querystring';
import { createHttpClient } from '../../support/http-client.js';
import { connectSocket } from '../../support/sockets.js';

const encodeUrlValue = (value) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

async function sendHttpRequest(client, method, pathTemplate, { params, query, body }) {
  const path = pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeUrlValue(params[name]));
  const queryString = stringify(query, '&', '=', { encodeURIComponent: encodeUrlValue });
  const request = client[method.toLowerCase()](`${path}?${queryString}`).responseType('blob');
  if (Buffer.isBuffer(body)) request.send(body);
  else if (body !== undefined) request.type('json').send(JSON.stringify(body));

  const response = await request;
  const text = response.body.toString();
  if (response.ok) return { text };
  return {
    text,
    error: response.type === 'application/json' ? JSON.parse(text) : { statusCode: response.status },
  };
}

async function sendEvent(getSocket, event, { body }) {
  const result = await getSocket().then(
    (socket) => socket.emitWithAck(event, body),
    (handshakeError) => ({ error: handshakeError.data }),
  );
  return { text: JSON.stringify(result), error: result.error };
}

/** Returns a function that sends a route's request or an event as `caller`, and resolves with `{ text, error }`. */
export function createApiClient(app, caller = {}) {
  const httpClient = createHttpClient(app.url, caller.accessToken);
  const getSocket = once(() => connectSocket(app, caller));
  return (operationName, request) => {
    const [method, target] = operationName.split(' ');
    return method === 'EVENT'
      ? sendEvent(getSocket, target, request)
      : sendHttpRequest(httpClient, method, target, request);
  };
}
