import { type DynamicModule, Module } from '@nestjs/common';
import { APP_OPTIONS, type AppOptions } from './app-options.js';
import { SETTINGS } from './settings.js';

@Module({})
export class ConfigModule {
  static register(options: AppOptions): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        { provide: APP_OPTIONS, useValue: options },
        { provide: SETTINGS, useValue: options.settings },
      ],
      exports: [APP_OPTIONS, SETTINGS],
    };
  }
}
