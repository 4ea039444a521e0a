import { Injectable } from '@nestjs/common';
import Handlebars from 'handlebars';
import { readFileSync } from 'node:fs';
import { NotFoundError } from '../errors/api-error.js';
import { MediaStorage } from '../media/media-storage.service.js';
import type { Language } from '../users/user.entity.js';
import { renderPreviewImage } from './preview-image.js';
import { ShareLinksService } from './share-links.service.js';
import { SHARE_PAGE_TEXTS } from './share-page-texts.js';
import { type SharedChickenView, toSharedChickenView } from './share-page.mappers.js';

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

  async renderPreview(token: string): Promise<Buffer> {
    const chicken = await this.shareLinks.getSharedChicken(token);
    const [cover] = chicken.media;
    if (!cover) throw new NotFoundError('Cover photo of chicken', chicken.id);
    return renderPreviewImage(this.storage.getFilePath(cover.id, 'card.webp'));
  }

  private renderPage(chicken: SharedChickenView | null, language: Language): string {
    // Prettier removes a doctype from a Handlebars file.
    return `<!doctype html>\n${this.template({ chicken, language, texts: SHARE_PAGE_TEXTS[language] })}`;
  }
}
