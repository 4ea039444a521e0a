import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { Responds } from '../common/route.decorators.js';
import {
  type PairingCheckDto,
  type PairingCheckQuery,
  pairingCheckQuerySchema,
  pairingCheckSchema,
} from './pairing-check.schemas.js';
import { PairingCheckService } from './pairing-check.service.js';

@Controller('pairing-check')
export class PairingCheckController {
  constructor(private readonly pairingCheck: PairingCheckService) {}

  @Get()
  @Responds(pairingCheckSchema)
  checkPairing(
    @CurrentUserId() userId: string,
    @Query({ schema: pairingCheckQuerySchema }) query: PairingCheckQuery,
  ): Promise<PairingCheckDto> {
    return this.pairingCheck.checkPairing(userId, query);
  }
}
