import AsyncStorage from '@react-native-async-storage/async-storage';
import { Outbox } from '@/outbox/outbox';
import { createOutboxStorage } from '@/outbox/outbox-storage';
import { ApiError } from '@/services/api-error';

const NETWORK_ERROR = new ApiError('network_error');
const READ_ONLY_ERROR = new ApiError('chat_read_only', { statusCode: 403 });

const buildText = (body) => ({ kind: 'text', matchId: 'match-1', body });
const getEntries = (outbox) => outbox.store.getState().entries;
const getSentBodies = (sendEntry) => sendEntry.mock.calls.map(([entry]) => entry.body);
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function startOutbox(userId = 'user-1', storage = createOutboxStorage(userId)) {
  const sendEntry = jest.fn(async () => ({}));
  const outbox = new Outbox(storage, sendEntry);
  outbox.start();
  return { outbox, sendEntry };
}

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});

it('sends an entry only after it is in storage', async () => {
  const saveEntries = () => new Promise((resolve) => setTimeout(resolve, 100));
  const { outbox, sendEntry } = startOutbox('user-1', { loadEntries: async () => [], saveEntries });

  void outbox.enqueueOperation(buildText('1'));
  void outbox.flushEntries();

  await advanceTime(99);
  expect(getSentBodies(sendEntry)).toEqual([]);
  await advanceTime(1);
  expect(getSentBodies(sendEntry)).toEqual(['1']);
});

it('sends nothing if it is stopped during the write', async () => {
  const saveEntries = () => new Promise((resolve) => setTimeout(resolve, 100));
  const { outbox, sendEntry } = startOutbox('user-1', { loadEntries: async () => [], saveEntries });
  void outbox.enqueueOperation(buildText('1'));
  await advanceTime(50);

  outbox.stop();
  await advanceTime(1000);

  expect(sendEntry).not.toHaveBeenCalled();
});

it('waits for Retry-After, even when flushed', async () => {
  const { outbox, sendEntry } = startOutbox();
  sendEntry.mockRejectedValueOnce(new ApiError('rate_limited', { statusCode: 429, retryAfterSec: 45 }));
  await outbox.enqueueOperation(buildText('1'));

  await advanceTime(44_999);
  await outbox.flushEntries();
  expect(getSentBodies(sendEntry)).toEqual(['1']);

  await advanceTime(1);
  expect(getSentBodies(sendEntry)).toEqual(['1', '1']);
});

it('rejects a message whose Retry-After is an hour, and sends the next', async () => {
  const { outbox, sendEntry } = startOutbox();
  sendEntry.mockRejectedValueOnce(new ApiError('rate_limited', { statusCode: 429, retryAfterSec: 3600 }));

  await outbox.enqueueOperation(buildText('1'));
  await outbox.enqueueOperation(buildText('2'));
  await advanceTime();

  expect(getEntries(outbox)).toMatchObject([{ body: '1', rejectionCode: 'rate_limited' }]);
});

it.each([
  [0, true],
  [1, false],
])('after removing the entry at index %i, the running attempt has aborted = %s', async (index, isAborted) => {
  const { outbox, sendEntry } = startOutbox();
  sendEntry.mockReturnValue(new Promise(() => {}));
  await outbox.enqueueOperation(buildText('1'));
  await outbox.enqueueOperation(buildText('2'));
  await advanceTime();

  await outbox.removeEntry(getEntries(outbox)[index].clientId);

  const [, signal] = sendEntry.mock.lastCall;
  expect(signal.aborted).toBe(isAborted);
});

it('resends at once when the connection returned during the failed attempt', async () => {
  const { outbox, sendEntry } = startOutbox();
  sendEntry.mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 100, NETWORK_ERROR)));
  await outbox.enqueueOperation(buildText('1'));
  await advanceTime(50);

  void outbox.flushEntries();
  await advanceTime(60);

  expect(getEntries(outbox)).toEqual([]);
});

it('keeps a rejected message and sends the next', async () => {
  const { outbox, sendEntry } = startOutbox();
  sendEntry.mockRejectedValueOnce(READ_ONLY_ERROR);

  await outbox.enqueueOperation(buildText('1'));
  await outbox.enqueueOperation(buildText('2'));
  await advanceTime(60_000);

  expect(getSentBodies(sendEntry)).toEqual(['1', '2']);
  expect(getEntries(outbox)).toMatchObject([{ body: '1', rejectionCode: 'chat_read_only' }]);
});

it('retries a rejected message with the same clientId', async () => {
  const { outbox, sendEntry } = startOutbox();
  sendEntry.mockRejectedValueOnce(READ_ONLY_ERROR);
  await outbox.enqueueOperation(buildText('1'));
  await advanceTime();
  const [{ clientId }] = getEntries(outbox);

  await outbox.retryEntry(clientId);
  await advanceTime();

  expect(sendEntry.mock.calls.map(([entry]) => entry.clientId)).toEqual([clientId, clientId]);
  expect(getEntries(outbox)).toEqual([]);
});

it('discards a rejected swipe', async () => {
  const { outbox, sendEntry } = startOutbox();
  sendEntry.mockRejectedValue(new ApiError('not_found', { statusCode: 404 }));

  await outbox.enqueueOperation({ kind: 'swipe', chickenId: 'chicken-1', action: 'like' });
  await advanceTime();

  expect(getEntries(outbox)).toEqual([]);
});

it('keeps the entries of each account apart', async () => {
  const first = startOutbox('user-1');
  first.sendEntry.mockRejectedValue(NETWORK_ERROR);
  await first.outbox.enqueueOperation(buildText('1'));
  first.outbox.stop();

  const otherAccount = startOutbox('user-2');
  const sameAccount = startOutbox('user-1');
  await advanceTime();

  expect(getSentBodies(otherAccount.sendEntry)).toEqual([]);
  expect(getSentBodies(sameAccount.sendEntry)).toEqual(['1']);
});

it('opens a stored version 1 outbox whole', async () => {
  const storedJson = `{"version":1,"entries":[
    {"kind":"swipe","chickenId":"c1","action":"pass","clientId":"1","queuedAt":1799391600000},
    {"kind":"undoPass","chickenId":"c1","clientId":"2","queuedAt":1799391601000},
    {"kind":"text","matchId":"m1","body":"สวัสดี 🐓","clientId":"3","queuedAt":1799391602000},
    {"kind":"image","matchId":"m1","fileName":"a.jpg","width":1200,"height":1600,"clientId":"4","queuedAt":1799391603000},
    {"kind":"text","matchId":"m2","body":"Hello","clientId":"5","queuedAt":1799391604000,"rejectionCode":"chat_read_only"}
  ]}`;
  await AsyncStorage.setItem('outbox:user-1', storedJson);

  const { outbox, sendEntry } = startOutbox('user-1');
  await advanceTime();

  const { entries } = JSON.parse(storedJson);
  expect(sendEntry.mock.calls.map(([entry]) => entry)).toEqual(entries.slice(0, 4));
  expect(getEntries(outbox)).toEqual(entries.slice(4));
});
