import { randomInt } from 'node:crypto';
import { LIMITS } from '../common/limits.js';

export function generateRandomCode(): string {
  return String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
}
