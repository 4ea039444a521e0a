import { Injectable, Logger } from '@nestjs/common';
import { omit } from 'es-toolkit';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { EntityManager, MoreThan, type ObjectLiteral } from 'typeorm';
import { ignoreMissingFile } from '../media/ignore-missing-file.js';
import { MediaStorage } from '../media/media-storage.service.js';
import { Media } from '../media/media.entity.js';
import { getFullSizeFileName } from '../media/media.mappers.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import { createZipStream, type ZipEntry } from './create-zip-stream.js';
import { EXPORTED_TABLES, type ExportedTable } from './exported-tables.js';

const BATCH_SIZE = 1000;

@Injectable()
export class DataExportService {
  private readonly logger = new Logger(DataExportService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly rateLimiter: RateLimiter,
    private readonly storage: MediaStorage,
  ) {}

  async createArchive(userId: string): Promise<Readable> {
    await this.rateLimiter.consumePoints('exportsPerDay', userId);
    return createZipStream(this.generateEntries(userId));
  }

  private async *generateEntries(userId: string): AsyncGenerator<ZipEntry> {
    for (const table of EXPORTED_TABLES) {
      yield {
        path: `${this.manager.getRepository(table.entity).metadata.tableName}.json`,
        compress: true,
        source: Readable.from(this.generateJson(table, userId), { objectMode: false }),
      };
    }
    yield* this.generateMediaEntries(userId);
  }

  /** Skips a missing file: the user or a job can delete media during the download. */
  private async *generateMediaEntries(userId: string): AsyncGenerator<ZipEntry> {
    const uploads = await this.manager.find(Media, {
      select: { id: true, kind: true },
      where: { uploaderId: userId, uploadState: 'uploaded' },
    });
    for (const { id, kind } of uploads) {
      const fileName = getFullSizeFileName(kind);
      const fileHandle = await open(this.storage.getFilePath(id, fileName)).catch(ignoreMissingFile);
      if (!fileHandle) {
        this.logger.warn(`The export omits media ${id}: ${fileName} does not exist`);
        continue;
      }
      yield {
        path: `media/${id}${path.extname(fileName)}`,
        compress: false,
        source: fileHandle.createReadStream(),
      };
    }
  }

  /** Yields a JSON array with one record on each line. */
  private async *generateJson(table: ExportedTable, userId: string): AsyncGenerator<string> {
    yield '[';
    let records = await this.readBatch(table, userId);
    for (let separator = '\n'; records.length > 0; separator = ',\n') {
      const lines = records.map((record) => JSON.stringify(omit(record, table.omittedProperties ?? [])));
      yield separator + lines.join(',\n');
      records = await this.readBatch(table, userId, records.at(-1));
    }
    yield '\n]\n';
  }

  private readBatch(
    { entity, condition, keyProperty = 'id' }: ExportedTable,
    userId: string,
    previousRecord?: ObjectLiteral,
  ): Promise<ObjectLiteral[]> {
    const query = this.manager.createQueryBuilder(entity, 'record').where(condition, { userId });
    if (previousRecord) query.andWhere({ [keyProperty]: MoreThan(previousRecord[keyProperty]) });
    return query.orderBy(`record.${keyProperty}`).limit(BATCH_SIZE).getMany();
  }
}
