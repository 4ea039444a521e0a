import { beforeEach, describe, expect, it } from 'vitest';
import { attemptSignIn, changeIdentifier, generatePhone, runPurge } from '../support/accounts.js';
import { createUser, signIn } from '../support/factories.js';
import { runModeratorStatement } from '../support/moderation.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let user;

beforeEach(async () => {
  user = await createUser(app);
});

const getSignInErrorCode = async (identifier) => (await attemptSignIn(app, identifier)).body.code;

it('lets a suspended user sign in to the suspended account', async () => {
  await runModeratorStatement(app, 'Hide', user);

  expect((await signIn(app, user.identifier)).id).toBe(user.id);
});

describe('a user who deletes a suspended account', () => {
  let phone;

  beforeEach(async () => {
    phone = generatePhone();
    await changeIdentifier(app, user, phone);
    await runModeratorStatement(app, 'Hide', user);
    await user.delete('/me').expect(204);
  });

  it('is refused with either identifier', async () => {
    expect(await getSignInErrorCode(user.identifier)).toBe('identifier_suspended');
    expect(await getSignInErrorCode(phone)).toBe('identifier_suspended');
  });

  it('is refused after the purge', async () => {
    await runPurge(app, user);

    expect(await getSignInErrorCode(phone)).toBe('identifier_suspended');
  });

  it('leaves no account behind when refused', async () => {
    await attemptSignIn(app, phone);

    expect(await app.manager.query('SELECT id FROM accounts WHERE phone = $1', [phone])).toEqual([]);
  });

  it('cannot add the identifier to another account', async () => {
    const { body } = await changeIdentifier(app, await createUser(app), phone);

    expect(body).toMatchObject({ statusCode: 403, code: 'identifier_suspended' });
  });

  it('can sign in after a moderator lifts the suspension', async () => {
    await runPurge(app, user);

    await runModeratorStatement(app, 'Restore', user);

    expect((await attemptSignIn(app, phone)).status).toBe(200);
  });
});

describe('a suspension after the deletion', () => {
  beforeEach(() => user.delete('/me').expect(204));

  async function createSuccessor() {
    const successor = await signIn(app, user.identifier);
    await successor.put('/me/profile', { displayName: 'บัญชีใหม่', province: 'TH-10' }).expect(200);
    return successor;
  }

  it('refuses the identifier', async () => {
    await runModeratorStatement(app, 'Hide', user);

    expect(await getSignInErrorCode(user.identifier)).toBe('identifier_suspended');
  });

  it('suspends the account that has reused the identifier, across a second deletion', async () => {
    await (await createSuccessor()).delete('/me').expect(204);
    const successor = await createSuccessor();

    await runModeratorStatement(app, 'Hide', user);

    expect((await successor.get('/discover')).body.code).toBe('account_suspended');
  });

  it('signs out such an account if it has no profile', async () => {
    const successor = await signIn(app, user.identifier);

    await runModeratorStatement(app, 'Hide', user);

    await successor.get('/me').expect(401);
  });
});
