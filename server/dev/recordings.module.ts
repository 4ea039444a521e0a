import { Controller, type DynamicModule, Get, Module, Query } from '@nestjs/common';
import { Public } from '../src/auth/access.decorators.js';
import { parseIdentifier } from '../src/auth/identifier.js';
import { FakeSenders, type RecordedPush } from './fake-senders.js';

/** Returns what the fake senders recorded, for the end-to-end tests. */
@Controller('dev')
class RecordingsController {
  constructor(private readonly senders: FakeSenders) {}

  @Get('code')
  @Public()
  getLatestCode(@Query('identifier') identifier: string): { code: string | undefined } {
    return { code: this.senders.findLatestCode(parseIdentifier(identifier).value) };
  }

  @Get('pushes')
  @Public()
  getPushes(@Query('token') token: string): RecordedPush[] {
    return this.senders.pushes.filter((push) => push.token === token);
  }
}

@Module({ controllers: [RecordingsController] })
export class RecordingsModule {
  static register(senders: FakeSenders): DynamicModule {
    return { module: RecordingsModule, providers: [{ provide: FakeSenders, useValue: senders }] };
  }
}
