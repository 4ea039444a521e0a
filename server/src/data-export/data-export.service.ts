import { Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { EntityManager, MoreThan, type ObjectLiteral } from 'typeorm';
import { MediaStorage } from '../media/media-storage.service.js';
import { Media } from '../media/media.entity.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import { createZipStream, type ZipEntry } from './create-zip-stream.js';
import { EXPORTED_TABLES, type ExportedTable } from './exported-tables.js';

const BATCH_SIZE = 1000;

@Injectable()
export class DataExportService {
  constructor(
    private readonly manager: EntityManager,
    private readonly rateLimiter: RateLimiter,
    private readonly storage: MediaStorage,
  ) {}

  async createArchive(userId: string): Promise<Readable> {
    await this.rateLimiter.consumePoints('exportsPerDay', userId);
    const uploads = await this.manager.find(Media, {
      select: { id: true, kind: true },
      where: { uploaderId: userId, uploadState: 'uploaded' },
    });
    return createZipStream([
      ...EXPORTED_TABLES.map((table) => this.buildTableEntry(table, userId)),
      ...uploads.map((media) => this.buildMediaEntry(media)),
    ]);
  }

  private buildTableEntry(table: ExportedTable, userId: string): ZipEntry {
    return {
      path: `${this.manager.getRepository(table.entity).metadata.tableName}.json`,
      compress: true,
      openSource: () => Readable.from(this.generateJson(table, userId), { objectMode: false }),
    };
  }

  private buildMediaEntry({ id, kind }: Pick<Media, 'id' | 'kind'>): ZipEntry {
    const fileName = kind === 'video' ? 'video.mp4' : 'full.webp';
    return {
      path: `media/${id}${path.extname(fileName)}`,
      compress: false,
      openSource: () => createReadStream(this.storage.getFilePath(id, fileName)),
    };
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
