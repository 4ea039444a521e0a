import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { TypeOrmModule } from '@nestjs/typeorm';
import { createSecretKey } from 'node:crypto';
import { SETTINGS, type Settings } from '../config/settings.js';
import { UsersModule } from '../users/users.module.js';
import { Account } from './account.entity.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { AuthWorker } from './auth.worker.js';
import { CodeDeliveryService } from './code-delivery.service.js';
import { HandshakeGateway } from './handshake.gateway.js';
import { IdentifiersController } from './identifiers.controller.js';
import { IdentifiersService } from './identifiers.service.js';
import { KeyedHasher } from './keyed-hasher.service.js';
import { RetainedIdentifier } from './retained-identifier.entity.js';
import { RetainedIdentifiersService } from './retained-identifiers.service.js';
import { Session } from './session.entity.js';
import { SessionsService } from './sessions.service.js';
import { VerificationCode } from './verification-code.entity.js';
import { VerificationCodesService } from './verification-codes.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Account, RetainedIdentifier, Session, VerificationCode]),
    UsersModule,
    JwtModule.registerAsync({
      inject: [SETTINGS],
      useFactory: (settings: Settings) => ({
        // jsonwebtoken would parse a string secret again on every call.
        secret: createSecretKey(Buffer.from(settings.JWT_SECRET)),
        signOptions: { algorithm: 'HS256', expiresIn: '15m' },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuthController, IdentifiersController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    AuthService,
    AuthWorker,
    CodeDeliveryService,
    HandshakeGateway,
    IdentifiersService,
    KeyedHasher,
    RetainedIdentifiersService,
    SessionsService,
    VerificationCodesService,
  ],
  exports: [RetainedIdentifiersService],
})
export class AuthModule {}
