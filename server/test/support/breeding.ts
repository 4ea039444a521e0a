import { randomUUID } from 'node:crypto';
import { getRelativeDate } from '../../dev/relative-date.js';
import { insertChicken } from './factories.js';

export { getRelativeDate };

export const insertRooster = (app, owner, overrides = {}) =>
  insertChicken(app, owner, { sex: 'rooster', ...overrides });

export const insertHen = (app, owner, overrides = {}) =>
  insertChicken(app, owner, { sex: 'hen', ...overrides });

export async function createAncestor(owner, overrides = {}) {
  const request = { clientId: randomUUID(), name: 'เจ้าแดง', sex: 'rooster', ...overrides };
  return (await owner.post('/ancestors', request).expect(201)).body;
}

/** `child` is a chicken or a name-only ancestor. */
export function setParents(owner, child, parentIds) {
  return owner.put(`/${child.kind === 'ancestor' ? 'ancestors' : 'chickens'}/${child.id}/parents`, parentIds);
}

export async function getPedigree(viewer, chicken) {
  return (await viewer.get(`/chickens/${chicken.id}/pedigree`).expect(200)).body;
}

export async function listParentRequests(parentOwner, query = {}) {
  return (await parentOwner.get('/parent-requests', query).expect(200)).body.items;
}

export async function confirmPendingRequests(parentOwner) {
  for (const { id } of await listParentRequests(parentOwner, { status: 'pending' })) {
    await parentOwner.post(`/parent-requests/${id}/confirm`).expect(204);
  }
}

export function postHealthRecords(owner, chickens, overrides = {}) {
  return owner.post('/health-records', {
    clientId: randomUUID(),
    chickenIds: chickens.map((chicken) => chicken.id),
    type: 'newcastle',
    date: getRelativeDate(-10),
    ...overrides,
  });
}

export async function createHealthRecord(owner, chicken, overrides = {}) {
  return (await postHealthRecords(owner, [chicken], overrides).expect(201)).body.items[0];
}

export function postClutch(owner, sire, dam, overrides = {}) {
  return owner.post('/clutches', {
    clientId: randomUUID(),
    sireId: sire.id,
    damId: dam.id,
    setDate: getRelativeDate(-1),
    eggCount: 10,
    ...overrides,
  });
}

export async function createClutch(owner, sire, dam, overrides = {}) {
  return (await postClutch(owner, sire, dam, overrides).expect(201)).body;
}

export function postChicks(owner, clutch, bandNumbers, clientId = randomUUID()) {
  return owner.post(`/clutches/${clutch.id}/chicks`, { clientId, bandNumbers });
}

/** Returns the error code of `response`, followed by the names of the rejected fields. */
export const getRejection = ({ body }) => [body.code, ...Object.keys(body.fields ?? {})];
