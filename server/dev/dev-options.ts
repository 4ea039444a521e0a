import { generateRandomCode } from '../src/auth/generate-random-code.js';
import type { AppOptions } from '../src/config/app-options.js';
import type { Settings } from '../src/config/settings.js';
import { createLogger } from '../src/logging/create-logger.js';
import { buildRateLimits } from '../src/rate-limits/rate-limits.js';
import type { FakeSenders } from './fake-senders.js';
import { isTestLogin, TEST_LOGIN_CODE } from './test-logins.js';

const RELAXED_LIMIT = { points: 10_000, durationSec: 60 };

export function buildDevOptions(settings: Settings, senders: FakeSenders): AppOptions {
  return {
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    mailSender: senders.mailSender,
    smsSender: senders.smsSender,
    pushSender: senders.pushSender,
    generateCode: (identifier) => (isTestLogin(identifier) ? TEST_LOGIN_CODE : generateRandomCode()),
    rateLimits: {
      ...buildRateLimits(settings),
      codeResend: RELAXED_LIMIT,
      codesPerHour: RELAXED_LIMIT,
      codesPerDay: RELAXED_LIMIT,
      codesPerIpAddress: RELAXED_LIMIT,
    },
  };
}
