import { Image } from 'expo-image';
import { setDevice } from '@/device/device';
import { PhotoPrefetcher } from '@/hooks/discover/photo-prefetcher';
import { createFakeDevice } from '../support/fake-device';
import { buildChicken, buildMedia } from '../support/fixtures';

jest.mock('expo-image', () => ({ Image: { prefetch: jest.fn() } }));

const cards = [...'abcdefgh'].map((name) =>
  buildChicken({ media: [buildMedia({ cardUrl: name }), buildMedia({ cardUrl: `${name}2` })] }),
);
let downloads;

const getRequestedUrls = () => downloads.map(({ url }) => url);

async function finishDownloads({ isCached = true } = {}) {
  for (const { resolve } of downloads) await resolve(isCached);
}

beforeEach(() => {
  setDevice(createFakeDevice(''));
  downloads = [];
  Image.prefetch.mockImplementation((url) => new Promise((resolve) => downloads.push({ url, resolve })));
});

it('downloads two photos at a time', () => {
  new PhotoPrefetcher().setCards(cards);

  expect(getRequestedUrls()).toEqual(['a', 'b']);
});

it("downloads the next covers, then the top card's second photo, then the other covers", async () => {
  new PhotoPrefetcher().setCards(cards);

  await finishDownloads();

  expect(getRequestedUrls()).toEqual(['a', 'b', 'c', 'd', 'e', 'f', 'a2', 'g', 'h']);
});

it('skips the photos of cards that have left the stack', async () => {
  const prefetcher = new PhotoPrefetcher();
  prefetcher.setCards(cards);

  prefetcher.setCards(cards.slice(7));
  await finishDownloads();

  expect(getRequestedUrls()).toEqual(['a', 'b', 'h', 'h2']);
});

it.each([
  [true, ['a', 'a2']],
  [false, ['a', 'a2', 'a', 'a2']],
])('repeats only a failed download (isCached: %s)', async (isCached, expectedUrls) => {
  const prefetcher = new PhotoPrefetcher();
  prefetcher.setCards(cards.slice(0, 1));
  await finishDownloads({ isCached });

  prefetcher.setCards(cards.slice(0, 1));

  expect(getRequestedUrls()).toEqual(expectedUrls);
});
