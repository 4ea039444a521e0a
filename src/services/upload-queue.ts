import { createStore, type StoreApi } from 'zustand';
import { getErrorMessage } from '@/utils/error-message';
import type { PreparedFile } from '@/utils/media/prepare-file';
import { ApiError } from './api-error';
import {
  createUploadItem,
  deleteItemFiles,
  isPendingItem,
  type StoredFiles,
  type UploadItem,
  uploadStoredFiles,
} from './upload-item';

interface UploadQueueState {
  items: UploadItem[];
  isRunning: boolean;
}

/** The ordered photos and videos of one chicken. Between `start` and `stop` it uploads the pending ones. */
export class UploadQueue {
  readonly store: StoreApi<UploadQueueState>;
  /** The running uploads, by item key. */
  private readonly controllers = new Map<string, AbortController>();

  constructor(items: UploadItem[]) {
    this.store = createStore<UploadQueueState>(() => ({ items, isRunning: false }));
  }

  getItems(): UploadItem[] {
    return this.store.getState().items;
  }

  /** Also retries the items that failed for a temporary reason, such as a lost connection. */
  start(): void {
    this.store.setState({ isRunning: true });
    this.updateItems((item) => item.error?.isRetryable === true, { error: undefined });
  }

  /** Aborts the running uploads, which stay pending. */
  stop(): void {
    for (const key of this.controllers.keys()) this.abortUpload(key);
    this.store.setState({ isRunning: false });
  }

  async addFile(file: PreparedFile): Promise<void> {
    const item = await createUploadItem(file);
    this.setItems([...this.getItems(), item]);
  }

  removeItem(item: UploadItem): void {
    this.abortUpload(item.key);
    deleteItemFiles(item);
    this.setItems(this.getItems().filter(({ key }) => key !== item.key));
  }

  moveItem(fromIndex: number, toIndex: number): void {
    const items = [...this.getItems()];
    items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
    this.setItems(items);
  }

  retryItem({ key }: UploadItem): void {
    this.updateItems((item) => item.key === key, { error: undefined });
  }

  /** The server removes an upload that no save has attached within 24 hours. */
  repeatUploads(): void {
    this.updateItems((item) => item.files !== undefined, { media: undefined });
  }

  /** Resolves with true once no item is pending, or with false if the queue stops first. */
  waitUntilSettled(): Promise<boolean> {
    return new Promise((resolve) => {
      const checkState = (): void => {
        const { items, isRunning } = this.store.getState();
        if (isRunning && items.some(isPendingItem)) return;
        unsubscribe();
        resolve(isRunning);
      };
      const unsubscribe = this.store.subscribe(checkState);
      checkState();
    });
  }

  private updateItems(isMatch: (item: UploadItem) => boolean, changes: Partial<UploadItem>): void {
    this.setItems(this.getItems().map((item) => (isMatch(item) ? { ...item, ...changes } : item)));
  }

  // One photo and one video at a time: a weak network is not split ten ways, and a video never delays the cover.
  private setItems(items: UploadItem[]): void {
    this.store.setState({ items });
    if (!this.store.getState().isRunning) return;
    for (const { key, kind, files } of items.filter(isPendingItem)) {
      const isKindUploading = items.some((item) => item.kind === kind && this.controllers.has(item.key));
      if (files && !isKindUploading) void this.uploadItem(key, files);
    }
  }

  private async uploadItem(key: string, files: StoredFiles): Promise<void> {
    const controller = new AbortController();
    this.controllers.set(key, controller);
    const result = await uploadStoredFiles(key, files, controller.signal).then(
      (media) => ({ media }),
      (error: unknown) => ({
        error: {
          message: getErrorMessage(error),
          isRetryable: error instanceof ApiError && error.isRetryable,
        },
      }),
    );
    if (controller.signal.aborted) return;
    this.controllers.delete(key);
    this.updateItems((item) => item.key === key, result);
  }

  private abortUpload(key: string): void {
    this.controllers.get(key)?.abort();
    this.controllers.delete(key);
  }
}
