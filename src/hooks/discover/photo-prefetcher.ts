import { Image } from 'expo-image';
import { toAbsoluteUrl } from '@/services/transport';
import type { Chicken } from '@/types/api';

/** A second download hides the latency of the first. More would delay the photo that is needed next. */
const MAX_CONCURRENT_DOWNLOADS = 2;
/** The covers of this many cards come before the top card's second photo. */
const URGENT_COVER_COUNT = 6;

/** Downloads the photos of a card stack to the disk cache, in the order in which they will be shown. */
export class PhotoPrefetcher {
  private readonly requestedUrls = new Set<string>();
  private queuedUrls: string[] = [];
  private downloadCount = 0;

  /** Replaces the queue, so that cards which have left the stack use no bandwidth. */
  setCards(cards: Chicken[]): void {
    const photos = cards.map((card) => card.media[0]);
    photos.splice(URGENT_COVER_COUNT, 0, cards[0]?.media[1]);
    this.queuedUrls = photos
      .flatMap((photo) => photo?.cardUrl ?? [])
      .filter((url) => !this.requestedUrls.has(url));
    this.startDownloads();
  }

  private startDownloads(): void {
    const urls = this.queuedUrls.splice(0, MAX_CONCURRENT_DOWNLOADS - this.downloadCount);
    for (const url of urls) void this.downloadPhoto(url);
  }

  private async downloadPhoto(url: string): Promise<void> {
    this.requestedUrls.add(url);
    this.downloadCount += 1;
    const isCached = await Image.prefetch(toAbsoluteUrl(url), 'disk');
    if (!isCached) this.requestedUrls.delete(url);
    this.downloadCount -= 1;
    this.startDownloads();
  }
}
