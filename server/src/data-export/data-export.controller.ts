import { Controller, Get, StreamableFile } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { AllowAccountStates } from '../auth/access.decorators.js';
import { CurrentUserId } from '../auth/caller.js';
import { getBangkokToday } from '../common/bangkok-time.js';
import { DataExportService } from './data-export.service.js';

const ZIP_MEDIA_TYPE = 'application/zip';

@Controller('me/export')
export class DataExportController {
  constructor(private readonly dataExport: DataExportService) {}

  @Get()
  @AllowAccountStates(['onboarding', 'suspended'])
  @ApiResponse({
    status: 200,
    content: { [ZIP_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  })
  async exportAccountData(@CurrentUserId() userId: string): Promise<StreamableFile> {
    return new StreamableFile(await this.dataExport.createArchive(userId), {
      type: ZIP_MEDIA_TYPE,
      disposition: `attachment; filename="kaingam-${getBangkokToday()}.zip"`,
    });
  }
}
