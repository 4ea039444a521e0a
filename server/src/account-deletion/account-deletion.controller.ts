import { Controller, Delete } from '@nestjs/common';
import { AllowAccountStates } from '../auth/access.decorators.js';
import { CurrentUserId } from '../auth/caller.js';
import { RespondsNoContent } from '../common/route.decorators.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly deletions: AccountDeletionService) {}

  @Delete()
  @AllowAccountStates(['onboarding', 'suspended'])
  @RespondsNoContent()
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.deletions.deleteAccount(userId);
  }
}
