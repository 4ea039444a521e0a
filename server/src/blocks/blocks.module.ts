import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Block } from './block.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Block])] })
export class BlocksModule {}
