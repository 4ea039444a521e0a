import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a local HTTP server that records JSON requests and passes each response to `handleResponse`. */
export async function startHttpGateway(handleResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url: path, headers } = request;
    requests.push({ method, path, headers, body: await json(request) });
    handleResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

export function createJsonResponder(body, status = 200) {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Starts a local SMTP server that records each mail. `overrides` are options of smtp-server. */
export async function startSmtpServer(overrides = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 1,
    async onData(stream, { envelope, user }, callback) {
      const to = envelope.rcptTo.map((recipient) => recipient.address);
      mails.push({ from: envelope.mailFrom.address, to, user, source: await text(stream) });
      callback();
    },
    ...overrides,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, mails };
}
