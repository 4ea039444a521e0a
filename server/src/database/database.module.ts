import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SETTINGS, type Settings } from '../config/settings.js';
import { buildConnectionOptions } from './connection-options.js';
import { buildPoolConfig } from './connection-pool.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: (settings: Settings) => ({
        ...buildConnectionOptions(settings.DATABASE_URL),
        applicationName: 'kaingam-api',
        extra: buildPoolConfig(settings),
        autoLoadEntities: true,
        retryAttempts: 0,
      }),
    }),
  ],
})
export class DatabaseModule {}
