import { Injectable } from '@nestjs/common';
import Handlebars from 'handlebars';
import { readFileSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { NotFoundError } from '../errors/api-error.js';
import { MediaStorage } from '../media/media-storage.service.js';
import type { Language } from '../users/user.entity.js';
import { renderPreviewImage } from './preview-image.js';
import { ShareLinksService } from './share-links.service.js';
import { SHARE_PAGE_TEXTS } from './share-page-texts.js';
import { type SharedChickenView, toSharedChickenView } from './share-page.mappers.js';

const PREVIEW_FILE_NAME = 'preview.jpg';

@Injectable()
export class SharePageService {
  private readonly template = Handlebars.compile(
    readFileSync(`${import.meta.dirname}/page/page.hbs`, 'utf8'),
  );

  constructor(
    private readonly shareLinks: ShareLinksService,
    private readonly storage: MediaStorage,
  ) {}

  async renderChickenPage(token: string, language: Language): Promise<string> {
    const chicken = await this.shareLinks.getSharedChicken(token);
    return this.renderPage(
      toSharedChickenView(chicken, this.shareLinks.buildPageUrl(token), language),
      language,
    );
  }

  renderNotFoundPage(language: Language): string {
    return this.renderPage(null, language);
  }

  /** The first request stores the image among the cover's files, so it is removed with them. */
  async readPreview(token: string): Promise<Buffer> {
    const chicken = await this.shareLinks.getSharedChicken(token);
    const [cover] = chicken.media;
    if (!cover) throw new NotFoundError('Cover photo of chicken', chicken.id);
    const previewPath = path.join(this.storage.getDirectory(cover.id), PREVIEW_FILE_NAME);
    return readFile(previewPath).catch(() => this.createPreview(cover.id, previewPath));
  }

  private async createPreview(mediaId: string, previewPath: string): Promise<Buffer> {
    const image = await renderPreviewImage(this.storage.getFilePath(mediaId, 'card.webp'));
    // The rename is atomic, so a concurrent request never reads a partial file.
    await this.storage.useTemporaryDirectory(async (directory) => {
      const temporaryPath = path.join(directory, PREVIEW_FILE_NAME);
      await writeFile(temporaryPath, image);
      await rename(temporaryPath, previewPath);
    });
    return image;
  }

  private renderPage(chicken: SharedChickenView | null, language: Language): string {
    // Prettier removes a doctype from a Handlebars file.
    return `<!doctype html>\n${this.template({ chicken, language, texts: SHARE_PAGE_TEXTS[language] })}`;
  }
}
