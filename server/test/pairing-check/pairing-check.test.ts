import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { runPurge } from '../support/accounts.js';
import {
  confirmPendingRequests,
  createAncestor,
  getRejection,
  insertHen,
  insertRooster,
  setParents,
} from '../support/breeding.js';
import { createMatchedUsers, createUser, insertChicken } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const checkPairing = (viewer, sire, dam) => viewer.get('/pairing-check', { sireId: sire.id, damId: dam.id });

/** `parentsByName` maps a chicken to `[sire, dam]`. Names of roosters start with R, and names of hens with H. */
async function checkPedigree(parentsByName, [sireName, damName]) {
  const owner = await createUser(app);
  const names = [sireName, damName, ...Object.entries(parentsByName).flat(2)];
  const chickens = {};
  for (const name of new Set(names)) {
    chickens[name] = await insertChicken(app, owner, { name, sex: name.startsWith('R') ? 'rooster' : 'hen' });
  }
  for (const [name, [sire, dam]] of Object.entries(parentsByName)) {
    await setParents(owner, chickens[name], { sireId: chickens[sire].id, damId: chickens[dam]?.id }).expect(
      200,
    );
  }
  return (await checkPairing(owner, chickens[sireName], chickens[damName]).expect(200)).body;
}

/** Each pair Rn and Hn descends from the pair before it. */
function buildSiblingLine(generationCount) {
  const entries = range(generationCount).flatMap((index) =>
    ['R', 'H'].map((prefix) => [`${prefix}${index + 1}`, [`R${index}`, `H${index}`]]),
  );
  return Object.fromEntries(entries);
}

describe('the inbreeding coefficient', () => {
  const siblings = buildSiblingLine(1);
  const otherSiblings = { R8: ['R9', 'H9'], H8: ['R9', 'H9'] };

  it.each([
    ['unrelated chickens', 0, { R2: ['R0', 'H0'], H2: ['R1', 'H1'] }],
    ['a parent and its offspring', 0.25, { H2: ['R2', 'H0'] }],
    ['half siblings', 0.125, { R2: ['R0', 'H0'], H2: ['R0', 'H1'] }],
    ['half siblings with unknown dams', 0.125, { R2: ['R0'], H2: ['R0'] }],
    ['first cousins', 0.0625, { ...siblings, R2: ['R1', 'H8'], H2: ['R8', 'H1'] }],
    ['double first cousins', 0.125, { ...siblings, ...otherSiblings, R2: ['R1', 'H8'], H2: ['R8', 'H1'] }],
    [
      'half siblings with an inbred sire',
      0.15625,
      { ...siblings, R3: ['R1', 'H1'], R2: ['R3', 'H8'], H2: ['R3', 'H9'] },
    ],
  ])('of %s is %d', async (_name, expected, parentsByName) => {
    expect((await checkPedigree(parentsByName, ['R2', 'H2'])).inbreedingCoefficient).toBe(expected);
  });

  // F(n) = (1 + 2·F(n − 1) + F(n − 2)) / 4
  it.each([
    [1, 0.25],
    [2, 0.375],
    [3, 0.5],
    [4, 0.59375],
    [20, 1 - 28657 / 2 ** 21],
  ])('after %i generations of full siblings is %d', async (generation, expected) => {
    const result = await checkPedigree(buildSiblingLine(generation), [`R${generation}`, `H${generation}`]);

    expect(result).toMatchObject({ inbreedingCoefficient: expected, commonAncestorCount: 2 * generation });
  });
});

describe('the explanation', () => {
  it.each([
    ['not_enough_records', 'no parents', {}],
    ['not_enough_records', 'parents on one side', { R2: ['R0', 'H0'] }],
    ['no_common_ancestor', 'distinct parents on both sides', { R2: ['R0', 'H0'], H2: ['R1', 'H1'] }],
    ['related', 'a sire without parents and its offspring', { H2: ['R2'] }],
  ])('is %s for %s', async (expected, _name, parentsByName) => {
    expect((await checkPedigree(parentsByName, ['R2', 'H2'])).verdict).toBe(expected);
  });

  it('lists the common ancestors nearest first, and the generations known', async () => {
    const result = await checkPedigree({ R1: ['R0'], H1: ['R1'], R2: ['R1'], H2: ['R9', 'H1'] }, [
      'R2',
      'H2',
    ]);

    expect(result).toMatchObject({
      sire: { node: { name: 'R2' }, generationsKnown: 2 },
      dam: { node: { name: 'H2' }, generationsKnown: 3 },
      commonAncestors: [
        { node: { name: 'R1' }, generationsFromSire: 1, generationsFromDam: 2 },
        { node: { name: 'R0' }, generationsFromSire: 2, generationsFromDam: 3 },
      ],
    });
  });
});

describe('a pairing across users', () => {
  let henOwner, roosterOwner, hen, rooster;

  beforeEach(async () => {
    ({
      userA: henOwner,
      userB: roosterOwner,
      chickenA: hen,
      chickenB: rooster,
    } = await createMatchedUsers(app));
    await setParents(henOwner, hen, { sireId: rooster.id }).expect(200);
  });

  it("counts a pending link for the child's owner only", async () => {
    expect((await checkPairing(henOwner, rooster, hen)).body).toMatchObject({
      inbreedingCoefficient: 0.25,
      hasPendingLinks: true,
    });
    expect((await checkPairing(roosterOwner, rooster, hen)).body.verdict).toBe('not_enough_records');
  });

  it('counts an ancestor that is not visible, without identifying it', async () => {
    const halfSibling = await insertRooster(app, roosterOwner);
    await setParents(roosterOwner, halfSibling, { sireId: rooster.id });
    await confirmPendingRequests(roosterOwner);
    await roosterOwner.delete(`/chickens/${rooster.id}`).expect(204);

    const { body } = await checkPairing(henOwner, halfSibling, hen);

    expect(body.inbreedingCoefficient).toBe(0.125);
    expect(body.commonAncestors).toEqual([
      { node: { kind: 'unnamed' }, generationsFromSire: 1, generationsFromDam: 1 },
    ]);
  });

  it('counts the name-only ancestor of a purged account', async () => {
    const grandsire = await createAncestor(roosterOwner);
    const [aunt, cousin] = await Promise.all([insertHen(app, roosterOwner), insertRooster(app, henOwner)]);
    await setParents(roosterOwner, rooster, { sireId: grandsire.id });
    await setParents(roosterOwner, aunt, { sireId: grandsire.id });
    await setParents(henOwner, cousin, { damId: aunt.id });
    await confirmPendingRequests(roosterOwner);
    await roosterOwner.delete('/me');
    await runPurge(app, roosterOwner);

    expect((await checkPairing(henOwner, cousin, hen)).body).toMatchObject({
      inbreedingCoefficient: 0.03125,
      commonAncestors: [{ node: { kind: 'unnamed' } }],
    });
  });

  it('ignores pending links that form a cycle with confirmed ones', async () => {
    await setParents(roosterOwner, rooster, { damId: hen.id }).expect(200);
    await confirmPendingRequests(henOwner);

    expect((await checkPairing(henOwner, rooster, hen)).body).toMatchObject({
      inbreedingCoefficient: 0.25,
      hasPendingLinks: false,
    });
  });

  it('answers 404 for a chicken that is not visible', async () => {
    await app.manager.update(Chicken, rooster.id, { status: 'draft' });

    await checkPairing(henOwner, rooster, hen).expect(404);
  });

  it('rejects a hen as the sire', async () => {
    const response = await checkPairing(henOwner, await insertHen(app, henOwner), hen);

    expect(getRejection(response)).toEqual(['parent_wrong_sex', 'sireId']);
  });

  it('rejects one chicken in both roles', async () => {
    expect(getRejection(await checkPairing(henOwner, hen, hen))).toEqual(['validation_failed', 'damId']);
  });
});
