import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Viewing } from './viewing.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Viewing])] })
export class ViewingsModule {}
