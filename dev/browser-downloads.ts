import type { DownloadAdapter } from '@/device/downloads';

export const browserDownloads: DownloadAdapter = {
  async downloadArchive({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    const blob = await response.blob();
    return {
      status: response.status,
      fileUri: `${URL.createObjectURL(blob)}#${fileName}`,
      errorBody: response.ok ? undefined : await blob.text(),
    };
  },
  async shareArchive(fileUri) {
    const [href, download] = fileUri.split('#');
    Object.assign(document.createElement('a'), { href, download }).click();
  },
  deleteArchives: async () => {},
};
