import { Module } from '@nestjs/common';
import { UserPagesController } from './user-pages.controller.js';
import { UserPagesService } from './user-pages.service.js';

@Module({ controllers: [UserPagesController], providers: [UserPagesService] })
export class UserPagesModule {}
