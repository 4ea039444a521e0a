import { buildChickenSchema, toChickenFields, toChickenValues } from '@/utils/chicken-values';
import { buildChicken } from '../support/fixtures';

const buildValues = (overrides) => ({ ...toChickenValues(buildChicken()), ...overrides });

function getInvalidFieldNames(values) {
  return (
    buildChickenSchema()
      .safeParse(values)
      .error?.issues.map((issue) => issue.path[0]) ?? []
  );
}

afterEach(() => jest.useRealTimers());

it('reports every missing field at once', () => {
  expect(getInvalidFieldNames(toChickenValues({ breed: 'other' }))).toEqual([
    'name',
    'sex',
    'color',
    'hatchDate',
    'weightKg',
    'breedOther',
  ]);
});

it.each(['๒.๕', '2,5', ' 2.5 '])('reads the weight %j as 2.5', (weightKg) => {
  expect(getInvalidFieldNames(buildValues({ weightKg }))).toEqual([]);
  expect(toChickenFields(buildValues({ weightKg })).weightKg).toBe(2.5);
});

it.each([
  [30, []],
  [31, ['name']],
])('validates a name of %i characters', (length, expectedFieldNames) => {
  expect(getInvalidFieldNames(buildValues({ name: '🐓'.repeat(length) }))).toEqual(expectedFieldNames);
});

it.each(['0.1', '10'])('accepts the weight %j', (weightKg) => {
  expect(getInvalidFieldNames(buildValues({ weightKg }))).toEqual([]);
});

it.each(['0.09', '10.01', '-1', 'two'])('rejects the weight %j', (weightKg) => {
  expect(getInvalidFieldNames(buildValues({ weightKg }))).toEqual(['weightKg']);
});

it.each([
  ['2027-01-08', []],
  ['2027-01-09', ['hatchDate']],
])('compares hatchDate %s with the date in Bangkok', (hatchDate, expectedFieldNames) => {
  jest.useFakeTimers({ now: new Date('2027-01-07T18:00:00Z') });

  expect(getInvalidFieldNames(buildValues({ hatchDate }))).toEqual(expectedFieldNames);
});

it('sends null for blank optional fields and for breedOther of a listed breed', () => {
  expect(toChickenFields(buildValues({ breedOther: 'Serama', bandNumber: ' ' }))).toMatchObject({
    breedOther: null,
    bandNumber: null,
    description: null,
  });
});
