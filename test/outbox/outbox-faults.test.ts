import fc from 'fast-check';
import { Outbox } from '@/outbox/outbox';
import { ApiError } from '@/services/api-error';

const SEED = 20270108;
const STORAGE_LATENCY_MS = 5;
const NETWORK_LATENCY_MS = 40;

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** A phone and a server that stores each `clientId` once, with latency in the storage and the network. */
class Simulation {
  isConnected = true;
  /** Each fault applies to one request. */
  pendingFaults = [];
  serverBodies = new Map();
  storedJson = '[]';
  outbox;

  restartApp() {
    this.outbox?.stop();
    const outbox = new Outbox(
      {
        loadEntries: () => waitForDelay(STORAGE_LATENCY_MS).then(() => JSON.parse(this.storedJson)),
        saveEntries: async (entries) => {
          await waitForDelay(STORAGE_LATENCY_MS);
          // A write that the restart interrupted is lost.
          if (this.outbox === outbox) this.storedJson = JSON.stringify(entries);
        },
      },
      (entry) => this.sendEntry(entry),
    );
    this.outbox = outbox;
    outbox.start();
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    if (isConnected) void this.outbox.flushEntries();
  }

  async enqueueText(body) {
    let isStored = false;
    void this.outbox
      .enqueueOperation({ kind: 'text', matchId: 'match-1', body })
      .then(() => (isStored = true));
    while (!isStored) await jest.advanceTimersByTimeAsync(STORAGE_LATENCY_MS);
  }

  async sendEntry({ clientId, body }) {
    await waitForDelay(NETWORK_LATENCY_MS);
    if (!this.isConnected) throw new ApiError('network_error');
    const fault = this.pendingFaults.shift();
    if (fault === 'serverError') throw new ApiError('service_unavailable', { statusCode: 503 });
    if (fault === 'rateLimit') throw new ApiError('rate_limited', { statusCode: 429, retryAfterSec: 2 });
    if (body.startsWith('rejected')) throw new ApiError('chat_read_only', { statusCode: 403 });
    this.serverBodies.set(clientId, body);

    await waitForDelay(NETWORK_LATENCY_MS);
    if (!this.isConnected || fault === 'lostAcknowledgement') throw new ApiError('timeout');
    return {};
  }
}

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ outcome: fc.constantFrom('accepted', 'accepted', 'rejected') }) },
  { weight: 2, arbitrary: fc.record({ isConnected: fc.boolean() }) },
  {
    weight: 2,
    arbitrary: fc.record({ fault: fc.constantFrom('lostAcknowledgement', 'serverError', 'rateLimit') }),
  },
  { weight: 3, arbitrary: fc.record({ delayMs: fc.oneof(fc.nat(120), fc.nat(5000)) }) },
  { weight: 1, arbitrary: fc.constant({ isRestart: true }) },
);

it('delivers every accepted message once and in order, and keeps every rejected one', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const simulation = new Simulation();
      const expectedBodies = { accepted: [], rejected: [] };
      simulation.restartApp();

      for (const [index, step] of steps.entries()) {
        if ('outcome' in step) {
          expectedBodies[step.outcome].push(`${step.outcome} ${index}`);
          await simulation.enqueueText(`${step.outcome} ${index}`);
        }
        if ('isConnected' in step) simulation.setConnected(step.isConnected);
        if ('fault' in step) simulation.pendingFaults.push(step.fault);
        if ('delayMs' in step) await jest.advanceTimersByTimeAsync(step.delayMs);
        if ('isRestart' in step) simulation.restartApp();
      }
      // No flush follows, so the outbox has to recover by its own retries.
      simulation.isConnected = true;
      await jest.runAllTimersAsync();

      expect([...simulation.serverBodies.values()]).toEqual(expectedBodies.accepted);
      expect(JSON.parse(simulation.storedJson).map((entry) => entry.body)).toEqual(expectedBodies.rejected);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
