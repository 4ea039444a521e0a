// A longer search: FUZZ_SEED=2 FUZZ_RUNS_PER_FIELD=200 npx vitest run arbitrary-input --testTimeout 0
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createApiClient } from './support/api-client.js';
import { anyValue, buildFieldArbitrary } from './support/arbitraries.js';
import { FIELDS_BY_OPERATION } from './support/operations.js';
import { useScenario } from './support/use-scenario.js';
import { VALID_REQUESTS } from './support/valid-requests.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 6);

const { app, scenario } = useScenario();

function listFields(operationName) {
  const pathFields = [...operationName.matchAll(/{(\w+)}/g)].map(([, name]) => ({
    location: 'params',
    name,
    schema: /id$/i.test(name) ? { format: 'uuid' } : {},
  }));
  return [...pathFields, ...(FIELDS_BY_OPERATION[operationName] ?? [])];
}

/** The valid request with one field, or its whole body, replaced. */
function buildRequestArbitrary(request, fields) {
  const resourceIds = Object.values(scenario).flatMap((resource) => resource.id ?? []);
  const mutations = fields.map((field) =>
    buildFieldArbitrary(field, resourceIds).map((value) => ({
      ...request,
      [field.location]: { ...request[field.location], [field.name]: value },
    })),
  );
  return fc.oneof(
    { weight: 9, arbitrary: fc.oneof(...mutations) },
    { weight: request.body ? 1 : 0, arbitrary: anyValue.map((body) => ({ ...request, body })) },
  );
}

const operations = Object.keys(VALID_REQUESTS)
  .map((name, index) => ({ name, fields: listFields(name), seed: SEED * 1000 + index }))
  .filter(({ fields }) => fields.length > 0);

it.each(operations)(
  '$name answers arbitrary input without a server error',
  async ({ name, fields, seed }) => {
    const sendRequest = createApiClient(app, scenario.user);

    await fc.assert(
      fc.asyncProperty(buildRequestArbitrary(VALID_REQUESTS[name](scenario), fields), async (request) => {
        const { error } = await sendRequest(name, request);

        if (error) expect(error.statusCode).toBeLessThan(500);
        else if (!name.startsWith('GET')) await scenario.restore();
      }),
      { seed, numRuns: fields.length * RUNS_PER_FIELD },
    );
  },
);

it.each([
  ['malformed JSON', 'application/json', '{"language":'],
  ['deeply nested JSON', 'application/json', `{"language":${'['.repeat(30_000)}${']'.repeat(30_000)}}`],
  ['an unknown charset', 'application/json; charset=tis-620', '{}'],
  ['a form', 'application/x-www-form-urlencoded', 'language=en'],
])('answers 400 to a body with %s', async (_description, contentType, body) => {
  await scenario.user.patch('/me/settings').set('Content-Type', contentType).send(body).expect(400);
});

it('answers 400 to a cursor whose timestamp has 200 fractional digits', async () => {
  const sortKey = [`2026-01-01T00:00:00.${'9'.repeat(200)}Z`, scenario.hen.id];
  const cursor = Buffer.from(JSON.stringify(sortKey)).toString('base64url');

  await scenario.user.get('/discover', { cursor }).expect(400);
});

it('answers 400 to a path with a malformed escape sequence', async () => {
  await scenario.user.get('/chickens/%E0%B8').expect(400);
});
