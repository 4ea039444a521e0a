import { Controller, Get } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { z } from 'zod';
import { Public } from '../auth/access.decorators.js';
import { Responds } from '../common/route.decorators.js';

const healthCheckSchema = z.object({ status: z.literal('ok') }).meta({ id: 'HealthCheck' });

@Controller('health')
export class HealthCheckController {
  constructor(private readonly manager: EntityManager) {}

  @Get()
  @Public()
  @Responds(healthCheckSchema)
  async checkHealth(): Promise<z.infer<typeof healthCheckSchema>> {
    await this.manager.query('SELECT 1');
    return { status: 'ok' };
  }
}
