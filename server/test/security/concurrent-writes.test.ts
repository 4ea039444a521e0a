import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createApiClient } from './support/api-client.js';
import { useScenario } from './support/use-scenario.js';
import { AUTHENTICATED_REQUESTS } from './support/valid-requests.js';

const { app, scenario } = useScenario();

/** Sign-out would end most of the other requests before they reach their service. */
const WRITE_ROUTES = Object.keys(AUTHENTICATED_REQUESTS).filter(
  (name) => !/^(GET|EVENT)|sign-out/.test(name),
);

/** Writes by the matched user that lock rows which the user's writes lock too. */
function listOtherUserRequests({ user, hen, youngHen, otherRooster, otherYoungHen, viewing }) {
  return [
    ['PUT /me/profile', { body: { displayName: 'ฟาร์มใหม่', province: 'TH-11' } }],
    ['POST /swipes', { body: { clientId: randomUUID(), chickenId: youngHen.id, action: 'like' } }],
    ['POST /reports', { body: { chickenId: hen.id, reason: 'spam' } }],
    ['PUT /blocks/{userId}', { params: { userId: user.id } }],
    ['PATCH /chickens/{id}', { params: { id: otherYoungHen.id }, body: { sex: 'rooster' } }],
    ['DELETE /chickens/{id}', { params: { id: otherRooster.id } }],
    ['POST /viewings/{id}/cancel', { params: { id: viewing.id } }],
  ];
}

it.each([1, 2, 3, 4, 5])(
  'answers concurrent writes of two users without a deadlock (seed %i)',
  async (seed) => {
    const requests = [
      ...WRITE_ROUTES.map((name) => [scenario.user, name, AUTHENTICATED_REQUESTS[name](scenario)]),
      ...listOtherUserRequests(scenario).map((request) => [scenario.otherUser, ...request]),
    ];
    const permutation = fc.shuffledSubarray(requests, { minLength: requests.length });

    for (const orderedRequests of fc.sample(permutation, { seed, numRuns: 2 })) {
      await Promise.all(
        orderedRequests.map(async ([caller, name, request]) => {
          const { error } = await createApiClient(app, caller)(name, request);

          expect.soft(error?.code, name).not.toBe('internal_error');
        }),
      );
      await scenario.restore();
    }
  },
);
