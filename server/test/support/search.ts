import { User } from '../../src/users/user.entity.js';
import { insertBlock } from './factories.js';

/** `it.each` rows: each way in which `user` stops being visible to `viewer`. */
export const INVISIBLE_USER_CASES = [
  ['is hidden', (app, user) => app.manager.update(User, user.id, { status: 'hidden' })],
  ['requested deletion', (app, user) => app.manager.update(User, user.id, { status: 'deletion_requested' })],
  ['blocks the viewer', (app, user, viewer) => insertBlock(app, user, viewer)],
  ['is blocked by the viewer', (app, user, viewer) => insertBlock(app, viewer, user)],
];

/** Follows `nextCursor` to the end, and returns the body of each page. */
export async function fetchAllPages(user, path, query = {}) {
  const pages = [];
  let cursor;
  do {
    const { body } = await user.get(path, { ...query, cursor }).expect(200);
    pages.push(body);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}
