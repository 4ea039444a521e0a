import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Session } from '../auth/session.entity.js';
import { ApiError } from '../errors/api-error.js';
import { DeviceToken } from './device-token.entity.js';
import type { RegisterDeviceTokenRequest } from './notifications.schemas.js';

@Injectable()
export class DeviceTokensService {
  constructor(private readonly manager: EntityManager) {}

  /** Replaces the session's previous token, and takes `token` from any other session that holds it. */
  registerDeviceToken(sessionId: string, { token, platform }: RegisterDeviceTokenRequest): Promise<void> {
    return this.manager.transaction(async (manager) => {
      // The row lock serializes the session's registrations with each other and with its sign-out.
      const session = await manager.findOne(Session, {
        where: { id: sessionId },
        lock: { mode: 'for_no_key_update' },
      });
      if (!session) throw new ApiError('unauthorized', `Session ${sessionId} is revoked`);

      await manager.delete(DeviceToken, { sessionId });
      await manager.upsert(DeviceToken, { token, sessionId, platform }, ['token']);
    });
  }
}
