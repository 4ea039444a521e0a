import { Body, Controller, Get, Patch, Put } from '@nestjs/common';
import { AllowAccountStates } from '../auth/access.decorators.js';
import { CurrentUserId } from '../auth/caller.js';
import { Responds } from '../common/route.decorators.js';
import { ProfileService } from './profile.service.js';
import {
  type AccountDto,
  accountSchema,
  type ProfileDto,
  profileSchema,
  type SaveProfileRequest,
  saveProfileRequestSchema,
  type UpdateSettingsRequest,
  updateSettingsRequestSchema,
} from './users.schemas.js';

@Controller('me')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @AllowAccountStates(['onboarding', 'suspended'])
  @Responds(accountSchema)
  getAccount(@CurrentUserId() userId: string): Promise<AccountDto> {
    return this.profiles.getAccount(userId);
  }

  @Put('profile')
  @AllowAccountStates(['onboarding'])
  @Responds(profileSchema)
  saveProfile(
    @CurrentUserId() userId: string,
    @Body({ schema: saveProfileRequestSchema }) request: SaveProfileRequest,
  ): Promise<ProfileDto> {
    return this.profiles.saveProfile(userId, request);
  }

  @Patch('settings')
  @Responds(profileSchema)
  updateSettings(
    @CurrentUserId() userId: string,
    @Body({ schema: updateSettingsRequestSchema }) request: UpdateSettingsRequest,
  ): Promise<ProfileDto> {
    return this.profiles.updateSettings(userId, request);
  }
}
