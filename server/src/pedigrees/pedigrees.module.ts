import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Ancestor } from './ancestor.entity.js';
import { ParentLink } from './parent-link.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Ancestor, ParentLink])] })
export class PedigreesModule {}
