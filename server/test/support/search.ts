import { User } from '../../src/users/user.entity.js';
import { insertBlock } from './factories.js';

/** `it.each` rows: each way in which `user` stops being visible to `viewer`. */
export const INVISIBLE_USER_CASES = [
  ['is hidden', (app, user) => app.manager.update(User, user.id, { status: 'hidden' })],
  ['requested deletion', (app, user) => app.manager.update(User, user.id, { status: 'deletion_requested' })],
  ['blocks the viewer', (app, user, viewer) => insertBlock(app, user, viewer)],
  ['is blocked by the viewer', (app, user, viewer) => insertBlock(app, viewer, user)],
];
