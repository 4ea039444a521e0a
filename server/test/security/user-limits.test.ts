import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { RateLimiter } from '../../src/rate-limits/rate-limiter.service.js';
import { buildRateLimits } from '../../src/rate-limits/rate-limits.js';
import { useTestApp } from '../support/test-app.js';

// The tests of the routes lower these limits, so this file covers the production values.
const app = useTestApp(({ settings }) => ({ rateLimits: buildRateLimits(settings) }));

it.each([
  ['uploadsPerHour', 300, 3600],
  ['uploadKilobytesPerDay', 2 * 1024 * 1024, 86_400],
  ['swipesPerMinute', 600, 60],
  ['messagesPerMinute', 600, 60],
])('limits %s to %i in %i s', async (name, points, durationSec) => {
  const rateLimiter = app.nest.get(RateLimiter);
  const userId = randomUUID();

  await rateLimiter.consumePoints(name, userId, points);

  await expect(rateLimiter.consumePoints(name, userId)).rejects.toThrow(
    `at most ${points} in ${durationSec} s`,
  );
});
