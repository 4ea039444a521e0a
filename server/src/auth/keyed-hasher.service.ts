import { Inject, Injectable } from '@nestjs/common';
import { createHmac } from 'node:crypto';
import { SETTINGS, type Settings } from '../config/settings.js';
import type { Identifier } from './identifier.js';

/** Codes and phone numbers are few enough to enumerate, so an unkeyed hash would not hide them. */
@Injectable()
export class KeyedHasher {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  hashIdentifier(identifier: Identifier): string {
    return this.computeHmac(`identifier:${identifier.value}`);
  }

  hashCode(identifier: Identifier, code: string): string {
    return this.computeHmac(`code:${identifier.value}:${code}`);
  }

  private computeHmac(text: string): string {
    return createHmac('sha256', this.settings.JWT_SECRET).update(text).digest('base64url');
  }
}
