import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { HealthRecord } from './health-record.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([HealthRecord])] })
export class HealthRecordsModule {}
