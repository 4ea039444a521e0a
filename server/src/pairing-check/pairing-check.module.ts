import { Module } from '@nestjs/common';
import { PairingCheckController } from './pairing-check.controller.js';
import { PairingCheckService } from './pairing-check.service.js';

@Module({ controllers: [PairingCheckController], providers: [PairingCheckService] })
export class PairingCheckModule {}
