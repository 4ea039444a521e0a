import { Controller, Get, Inject } from '@nestjs/common';
import { Public } from '../auth/access.decorators.js';
import { Responds } from '../common/route.decorators.js';
import { APP_OPTIONS, type AppOptions } from '../config/app-options.js';
import { BREEDS } from './breeds.js';
import { type AppConfigDto, appConfigSchema } from './catalog.schemas.js';
import { PROVINCES } from './provinces.js';

@Controller('config')
export class CatalogController {
  constructor(@Inject(APP_OPTIONS) private readonly options: AppOptions) {}

  @Get()
  @Public()
  @Responds(appConfigSchema)
  getAppConfig(): AppConfigDto {
    const { smsSender, pushSender, settings } = this.options;
    return {
      signInMethods: smsSender ? ['phone', 'email'] : ['email'],
      isPushEnabled: pushSender !== null,
      supportEmail: settings.SUPPORT_EMAIL,
      provinces: PROVINCES,
      breeds: BREEDS,
    };
  }
}
