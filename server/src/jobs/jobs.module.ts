import { Global, Module } from '@nestjs/common';
import { JobRunner } from './job-runner.service.js';

@Global()
@Module({ providers: [JobRunner], exports: [JobRunner] })
export class JobsModule {}
