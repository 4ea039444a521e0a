import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { ApiError } from '@/services/api-error';
import { isMessageEntry, type OutboxEntry, type OutboxOperation, type SendResult } from './outbox-entry';
import type { OutboxStorage } from './outbox-storage';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** An upload limit can last a day. Its photo is rejected, so that it does not block texts and swipes. */
const MAX_RETRY_AFTER_SEC = 120;

export type SentListener = (entry: OutboxEntry, result: SendResult) => void;

function shouldRetry(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable && (error.retryAfterSec ?? 0) <= MAX_RETRY_AFTER_SEC;
}

/** One account's queue of swipes and messages: each is stored before it is sent, and sent in order. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

  private readonly sentListeners = new Set<SentListener>();
  /** Storage operations run one at a time, and the first loads the stored entries. */
  private lastStorageOperation: Promise<void>;
  private isRunning = false;
  private isFlushing = false;
  /** Set by a flush during an attempt, such as on reconnect. If that attempt fails, the next has no backoff. */
  private isFlushRequested = false;
  private failureCount = 0;
  private isRateLimited = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private currentAttempt?: { clientId: string; controller: AbortController };

  constructor(
    private readonly storage: OutboxStorage,
    private readonly sendEntry: (entry: OutboxEntry, signal: AbortSignal) => Promise<SendResult>,
  ) {
    this.lastStorageOperation = storage
      .loadEntries()
      .then((storedEntries) =>
        this.store.setState(({ entries }) => ({ entries: [...storedEntries, ...entries] })),
      )
      .catch((error: unknown) => console.warn('Loading the outbox failed', error));
  }

  start(): void {
    this.isRunning = true;
    void this.flushEntries();
  }

  stop(): void {
    this.isRunning = false;
    this.isRateLimited = false;
    clearTimeout(this.retryTimer);
  }

  /** `listener` runs before the entry leaves the queue. Returns the function that removes it. */
  addSentListener(listener: SentListener): () => void {
    this.sentListeners.add(listener);
    return () => void this.sentListeners.delete(listener);
  }

  /** The entry is in `store` at once. Resolves when it is in storage. */
  async enqueueOperation(operation: OutboxOperation): Promise<void> {
    const entry = { ...operation, clientId: randomUUID(), queuedAt: Date.now() };
    await this.updateEntries((entries) => [...entries, entry]);
    void this.flushEntries();
  }

  async retryEntry(clientId: string): Promise<void> {
    await this.updateEntry(clientId, { rejectionCode: undefined, queuedAt: Date.now() });
    void this.flushEntries();
  }

  removeEntry(clientId: string): Promise<void> {
    if (this.currentAttempt?.clientId === clientId) this.currentAttempt.controller.abort();
    return this.updateEntries((entries) => entries.filter((entry) => entry.clientId !== clientId));
  }

  /** Sends now instead of at the next retry, unless the server has asked for a delay. */
  async flushEntries(): Promise<void> {
    this.isFlushRequested = true;
    if (this.isFlushing || this.isRateLimited) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    try {
      await this.lastStorageOperation;
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        await this.processEntry(entry);
        this.failureCount = 0;
      }
    } catch (error) {
      this.scheduleRetry((error as ApiError).retryAfterSec);
    } finally {
      this.isFlushing = false;
    }
  }

  private findNextEntry(): OutboxEntry | undefined {
    return this.isRunning ? this.store.getState().entries.find((entry) => !entry.rejectionCode) : undefined;
  }

  /** Rejects if the entry has to be sent again. */
  private async processEntry(entry: OutboxEntry): Promise<void> {
    await this.lastStorageOperation;
    // During that write, the user may have signed out or deleted the entry.
    if (entry !== this.findNextEntry()) return;
    this.isFlushRequested = false;
    let result: SendResult;
    try {
      result = await this.runAttempt(entry);
    } catch (error) {
      if (shouldRetry(error)) throw error;
      const rejectionCode = error instanceof ApiError ? error.code : 'internal_error';
      if (isMessageEntry(entry)) return this.updateEntry(entry.clientId, { rejectionCode });
      // A rejected swipe is for an unavailable chicken, so the user has nothing to retry.
      result = { isRejected: true };
    }
    this.sentListeners.forEach((listener) => listener(entry, result));
    await this.removeEntry(entry.clientId);
  }

  private runAttempt(entry: OutboxEntry): Promise<SendResult> {
    const controller = new AbortController();
    this.currentAttempt = { clientId: entry.clientId, controller };
    return this.sendEntry(entry, controller.signal).finally(() => (this.currentAttempt = undefined));
  }

  private scheduleRetry(retryAfterSec: number | undefined): void {
    if (!this.isRunning) return;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    const retryDelayMs = this.isFlushRequested ? 0 : backoffMs * (0.5 + Math.random() / 2);
    const delayMs = retryAfterSec ? retryAfterSec * 1000 : retryDelayMs;
    this.failureCount += 1;
    this.isRateLimited = Boolean(retryAfterSec);
    this.retryTimer = setTimeout(() => {
      this.isRateLimited = false;
      void this.flushEntries();
    }, delayMs);
  }

  private updateEntry(
    clientId: string,
    fields: Partial<Pick<OutboxEntry, 'rejectionCode' | 'queuedAt'>>,
  ): Promise<void> {
    return this.updateEntries((entries) =>
      entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...fields } : entry)),
    );
  }

  private updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    // A send that ends after sign-out must not write the account's entries back to storage.
    if (!this.isRunning) return Promise.resolve();
    this.store.setState(({ entries }) => ({ entries: update(entries) }));
    this.lastStorageOperation = this.lastStorageOperation
      .then(() => this.storage.saveEntries(this.store.getState().entries))
      // With a full disk the entries are still sent from memory.
      .catch((error: unknown) => console.warn('Saving the outbox failed', error));
    return this.lastStorageOperation;
  }
}
