import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { DataExportController } from './data-export.controller.js';
import { DataExportService } from './data-export.service.js';

@Module({ imports: [MediaModule], controllers: [DataExportController], providers: [DataExportService] })
export class DataExportModule {}
