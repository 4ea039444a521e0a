import { waitFor } from '@testing-library/react-native';
import { MissingFileError } from '@/device/files';
import { EntrySender } from '@/outbox/entry-sender';
import { RealtimeConnection } from '@/services/socket';
import { device, server, startTestSession } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildMatch, buildMessage } from '../support/fixtures';

const message = buildMessage(buildMatch(), 1);
const target = { matchId: message.matchId, clientId: message.clientId, queuedAt: 0 };
const textEntry = { ...target, kind: 'text', body: 'Hello' };
const imageEntry = { ...target, kind: 'image', fileName: 'a.jpg', width: 4, height: 5 };

let connection;
let sender;
let handleSend;

const waitUntilConnected = () =>
  waitFor(() => expect(connection.isConnected()).toBe(true), { timeout: 20_000 });

beforeEach(async () => {
  startTestSession();
  handleSend = jest.fn(() => ({ message }));
  server.handleEvent('message:send', handleSend);
  connection = new RealtimeConnection();
  sender = new EntrySender(connection);
  connection.open();
  await waitUntilConnected();
});

afterEach(() => connection.close());

it('does not buffer a message while the socket is disconnected', async () => {
  connection.close();
  await expect(sender.sendEntry(textEntry)).rejects.toMatchObject({
    code: 'network_error',
    isRetryable: true,
  });

  connection.open();
  await waitUntilConnected();
  await sender.sendEntry({ ...textEntry, body: 'Later' });

  expect(server.getEvents('message:send')).toMatchObject([{ body: 'Later' }]);
});

it('reports a disconnect before the acknowledgement as retryable, and reconnects', async () => {
  handleSend.mockImplementationOnce(() => new Promise(() => server.dropSockets()));

  await expect(sender.sendEntry(textEntry)).rejects.toMatchObject({ isRetryable: true });

  await waitUntilConnected();
  expect(await sender.sendEntry(textEntry)).toEqual({ message });
});

it('passes on the retryAfterSec of a socket error', async () => {
  handleSend.mockImplementationOnce(failWith(429, 'rate_limited', { retryAfterSec: 7 }));

  await expect(sender.sendEntry(textEntry)).rejects.toMatchObject({ retryAfterSec: 7, isRetryable: true });
});

it('does not upload an image again for a resend', async () => {
  handleSend.mockImplementationOnce(failWith(503, 'service_unavailable'));
  await expect(sender.sendEntry(imageEntry)).rejects.toThrow();

  await sender.sendEntry(imageEntry);

  expect(device.files.uploadFile).toHaveBeenCalledTimes(1);
});

it('uploads an image again once its upload has expired', async () => {
  handleSend.mockImplementationOnce(failWith(503, 'service_unavailable'));
  handleSend.mockImplementationOnce(failWith(400, 'media_unavailable'));
  await expect(sender.sendEntry(imageEntry)).rejects.toThrow();

  expect(await sender.sendEntry(imageEntry)).toEqual({ message });
  expect(device.files.uploadFile).toHaveBeenCalledTimes(2);
});

it('reports a missing image file as not retryable', async () => {
  device.files.uploadFile.mockRejectedValue(new MissingFileError('file:///stored/a.jpg'));

  await expect(sender.sendEntry(imageEntry)).rejects.toMatchObject({
    code: 'file_missing',
    isRetryable: false,
  });
});

it('aborts the upload of an image when its signal aborts', async () => {
  device.files.uploadFile.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const controller = new AbortController();
  const attempt = sender.sendEntry(imageEntry, controller.signal);
  await waitFor(() => expect(device.files.uploadFile).toHaveBeenCalled(), { timeout: 20_000 });

  controller.abort();

  await expect(attempt).rejects.toMatchObject({ code: 'network_error' });
});
