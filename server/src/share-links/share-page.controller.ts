import { Controller, Get, Header, Param, Res, StreamableFile, UseFilters } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../auth/access.decorators.js';
import { shareTokenSchema } from './share-links.schemas.js';
import { getAssetPath } from './share-page-assets.js';
import { SharePageErrorFilter } from './share-page-error.filter.js';
import { negotiateLanguage, sendPage } from './share-page-http.js';
import { SharePageService } from './share-page.service.js';

/** Routes for browsers and link previews. The app does not call them. */
@Controller('share')
@ApiExcludeController()
@UseFilters(SharePageErrorFilter)
export class SharePageController {
  constructor(private readonly sharePage: SharePageService) {}

  @Get('assets/:fileName')
  @Public()
  getSharePageAsset(@Param('fileName') fileName: string, @Res() response: Response): void {
    // The server may be installed below a directory whose name starts with a dot.
    response.sendFile(getAssetPath(fileName), { maxAge: '1h', dotfiles: 'allow' });
  }

  @Get(':token')
  @Public()
  async getSharePage(
    @Param('token', { schema: shareTokenSchema }) token: string,
    @Res() response: Response,
  ): Promise<void> {
    sendPage(response, await this.sharePage.renderChickenPage(token, negotiateLanguage(response.req)));
  }

  @Get(':token/preview.jpg')
  @Public()
  @Header('Cache-Control', 'no-cache')
  async getSharePreview(
    @Param('token', { schema: shareTokenSchema }) token: string,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.sharePage.readPreview(token), { type: 'image/jpeg' });
  }
}
