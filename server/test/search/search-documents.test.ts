import { beforeEach, describe, expect, it, vi } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { ChickenSearchDocument } from '../../src/search/chicken-search-document.entity.js';
import { UserSearchDocument } from '../../src/search/user-search-document.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createUser, insertChicken } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner;
let chicken;

const searchIds = async (query) => getItemIds(await owner.get('/search/chickens', { query }));

async function expectLockWaiter() {
  const waiters = await app.manager.query(
    `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  expect(waiters).toHaveLength(1);
}

/** Starts `write` while a change of the owner's display name is uncommitted. */
async function writeDuringRename(displayName, write) {
  let pendingWrite;
  await app.manager.transaction(async (manager) => {
    await manager.update(User, owner.id, { displayName });
    pendingWrite = write();
    await vi.waitFor(expectLockWaiter, { timeout: 20_000 });
  });
  return pendingWrite;
}

beforeEach(async () => {
  await app.manager.query(`UPDATE chickens SET status = 'deleted'`);
  owner = await createUser(app, { displayName: 'สองแคว', province: 'TH-50' });
  chicken = await insertChicken(app, owner, { name: 'ขมิ้น' });
});

describe('search documents', () => {
  it("follow a change of the chicken's name", async () => {
    await app.manager.update(Chicken, chicken.id, { name: 'มะลิ' });

    expect(await searchIds('มะลิ')).toEqual([chicken.id]);
    expect(await searchIds('ขมิ้น')).toEqual([]);
  });

  it("follow a change of the owner's profile", async () => {
    await owner.put('/me/profile', { displayName: 'ไร่สุข', province: 'TH-10' }).expect(200);

    expect(await searchIds('ไร่สุข กทม')).toEqual([chicken.id]);
    expect(await searchIds('สองแคว')).toEqual([]);
  });

  it('return when a hidden owner is restored', async () => {
    await app.manager.update(User, owner.id, { status: 'hidden' });
    await app.manager.update(User, owner.id, { status: 'active' });

    expect(await searchIds('ขมิ้น')).toEqual([chicken.id]);
  });

  it('keep no text of a user who requested deletion', async () => {
    await app.manager.update(User, owner.id, { status: 'deletion_requested' });

    expect(await app.manager.countBy(UserSearchDocument, { userId: owner.id })).toBe(0);
    expect(await app.manager.countBy(ChickenSearchDocument, { chickenId: chicken.id })).toBe(0);
  });

  it('have the new display name for a chicken inserted during a rename', async () => {
    const inserted = await writeDuringRename('ไร่สุข', () => insertChicken(app, owner, { name: 'มะลิ' }));

    expect(await searchIds('ไร่สุข มะลิ')).toEqual([inserted.id]);
  });

  it('have the new display name for a chicken updated during a rename', async () => {
    await writeDuringRename('ไร่สุข', () => app.manager.update(Chicken, chicken.id, { name: 'มะลิ' }));

    expect(await searchIds('ไร่สุข มะลิ')).toEqual([chicken.id]);
  });
});
