// One valid request for each route and socket event, which `scenario.user` can send.
// An entry is a function of the scenario that returns the request's `params`, `query` and `body`.
import { randomUUID } from 'node:crypto';
import { getRelativeDate } from '../../../dev/relative-date.js';
import { buildChickenFields } from '../../support/scenario.js';
import { buildViewing } from '../../support/viewings.js';

const buildEmptyRequest = () => ({});
const createIdRequestBuilder = (resourceName) => (scenario) => ({
  params: { id: scenario[resourceName].id },
});
const addClientId = (fields) => ({ clientId: randomUUID(), ...fields });

/** Need no token. */
export const PUBLIC_REQUESTS = {
  'GET /health': buildEmptyRequest,
  'GET /config': buildEmptyRequest,
  'POST /auth/request': () => ({ body: { identifier: '0812345678' } }),
  'POST /auth/verify': ({ pendingVerification }) => ({ body: pendingVerification }),
  'POST /auth/refresh': ({ user }) => ({ body: { refreshToken: user.refreshToken } }),
  'GET /media/{id}/{fileName}': ({ hen }) => ({ params: { id: hen.media[0].id, fileName: 'full.webp' } }),
  'GET /share/{token}': ({ shareToken }) => ({ params: { token: shareToken } }),
  'GET /share/{token}/preview.jpg': ({ shareToken }) => ({ params: { token: shareToken } }),
  'GET /share/assets/{fileName}': () => ({ params: { fileName: 'page.css' } }),
};

/** Read or change only the data of whoever sends them. */
export const CALLER_REQUESTS = {
  'POST /auth/sign-out': buildEmptyRequest,
  'GET /me': buildEmptyRequest,
  'DELETE /me': buildEmptyRequest,
  'GET /me/export': buildEmptyRequest,
  'GET /me/chickens': buildEmptyRequest,
  'PATCH /me/settings': () => ({ body: { language: 'en' } }),
  'POST /me/identifiers/request': () => ({ body: { identifier: '0812345678' } }),
  'POST /me/identifiers/verify': ({ pendingVerification }) => ({ body: pendingVerification }),
  'PUT /device-tokens': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  'GET /reminders': buildEmptyRequest,
  'GET /discover': buildEmptyRequest,
  'GET /search/chickens': ({ otherUser }) => ({ query: { query: otherUser.marker } }),
  'GET /search/users': ({ otherUser }) => ({ query: { query: otherUser.marker } }),
  'GET /search/breeds': buildEmptyRequest,
  'DELETE /swipes/passes': buildEmptyRequest,
  'DELETE /swipes/passes/{chickenId}': ({ otherYoungHen }) => ({ params: { chickenId: otherYoungHen.id } }),
  'GET /likes/received': buildEmptyRequest,
  'GET /likes/sent': buildEmptyRequest,
  'GET /favorites': buildEmptyRequest,
  'DELETE /favorites/{chickenId}': ({ otherRooster }) => ({ params: { chickenId: otherRooster.id } }),
  'GET /matches': buildEmptyRequest,
  'GET /matches/summary': buildEmptyRequest,
  'GET /blocks': buildEmptyRequest,
  'PUT /blocks/{userId}': ({ otherUser }) => ({ params: { userId: otherUser.id } }),
  'DELETE /blocks/{userId}': ({ blockedUser }) => ({ params: { userId: blockedUser.id } }),
  'GET /parent-candidates': buildEmptyRequest,
  'GET /parent-requests': buildEmptyRequest,
  'GET /ancestors': buildEmptyRequest,
  'POST /ancestors': () => ({ body: addClientId({ name: 'เจ้าขุน', sex: 'rooster' }) }),
  'GET /clutches': buildEmptyRequest,
  'GET /pairings': buildEmptyRequest,
  'EVENT chat:leave': ({ match }) => ({ body: { matchId: match.id } }),
};

/** Name `scenario.otherUser` or that user's chicken, so the visibility rule applies. */
export const VISIBLE_RESOURCE_REQUESTS = {
  'GET /users/{id}': createIdRequestBuilder('otherUser'),
  'GET /users/{id}/chickens': createIdRequestBuilder('otherUser'),
  'GET /chickens/{id}': createIdRequestBuilder('otherRooster'),
  'GET /chickens/{id}/pedigree': createIdRequestBuilder('otherYoungHen'),
  'GET /chickens/{id}/offspring': createIdRequestBuilder('otherRooster'),
  'GET /chickens/{id}/health-summary': createIdRequestBuilder('otherRooster'),
  'GET /chickens/{id}/share-link': createIdRequestBuilder('otherRooster'),
  'GET /pairing-check': ({ otherRooster, hen }) => ({ query: { sireId: otherRooster.id, damId: hen.id } }),
  'PUT /favorites/{chickenId}': ({ otherYoungHen }) => ({ params: { chickenId: otherYoungHen.id } }),
  'POST /swipes': ({ otherYoungHen }) => ({
    body: addClientId({ chickenId: otherYoungHen.id, action: 'like' }),
  }),
  'POST /reports': ({ otherRooster }) => ({ body: { chickenId: otherRooster.id, reason: 'spam' } }),
};

/** Name a resource that only `scenario.user`, or the two members of the match, can read or change. */
export const PRIVATE_RESOURCE_REQUESTS = {
  'PUT /me/profile': ({ unattachedAvatar }) => ({
    body: { displayName: 'ฟาร์มใหม่', province: 'TH-10', avatarMediaId: unattachedAvatar.id },
  }),
  'POST /media': ({ unattachedPhoto }) => ({
    body: { kind: 'video', purpose: 'chicken', posterMediaId: unattachedPhoto.id },
  }),
  'PUT /uploads/{id}': ({ pendingUpload, jpeg }) => ({ params: { id: pendingUpload.id }, body: jpeg }),
  'POST /chickens': ({ user, unattachedPhoto }) => ({
    body: addClientId(buildChickenFields(user, { mediaIds: [unattachedPhoto.id] })),
  }),
  'PATCH /chickens/{id}': ({ hen }) => ({ params: { id: hen.id }, body: { name: 'ขมิ้น' } }),
  'DELETE /chickens/{id}': createIdRequestBuilder('hen'),
  'PUT /chickens/{id}/share-link': createIdRequestBuilder('youngHen'),
  'DELETE /chickens/{id}/share-link': createIdRequestBuilder('hen'),

  'GET /matches/{id}': createIdRequestBuilder('match'),
  'POST /matches/{id}/unmatch': createIdRequestBuilder('match'),
  'GET /matches/{id}/messages': createIdRequestBuilder('match'),
  'GET /chat-media/{id}/{fileName}': ({ chatImage }) => ({
    params: { id: chatImage.id, fileName: 'full.webp' },
  }),
  'POST /matches/{id}/viewings': ({ match }) => ({
    params: { id: match.id },
    body: buildViewing({ lat: 18.7883, lng: 98.9853 }),
  }),
  'GET /viewings/{id}': createIdRequestBuilder('otherViewing'),
  'POST /viewings/{id}/accept': createIdRequestBuilder('otherViewing'),
  'POST /viewings/{id}/decline': createIdRequestBuilder('otherViewing'),
  'POST /viewings/{id}/cancel': createIdRequestBuilder('viewing'),
  'EVENT message:send': ({ match, user }) => ({
    body: addClientId({ matchId: match.id, kind: 'text', body: user.marker }),
  }),
  'EVENT message:delivered': ({ match, otherMessage }) => ({
    body: { matchId: match.id, messageId: otherMessage.id },
  }),
  'EVENT message:read': ({ match, otherMessage }) => ({
    body: { matchId: match.id, messageId: otherMessage.id },
  }),
  'EVENT chat:join': ({ match }) => ({ body: { matchId: match.id } }),
  'EVENT chat:typing': ({ match }) => ({ body: { matchId: match.id } }),

  'PUT /chickens/{id}/parents': ({ youngHen, ancestor }) => ({
    params: { id: youngHen.id },
    body: { sireId: ancestor.id },
  }),
  'PUT /ancestors/{id}/parents': ({ ancestor }) => ({ params: { id: ancestor.id }, body: { sireId: null } }),
  'GET /ancestors/{id}/pedigree': createIdRequestBuilder('ancestor'),
  'PATCH /ancestors/{id}': ({ ancestor }) => ({ params: { id: ancestor.id }, body: { name: 'เจ้าขุน' } }),
  'DELETE /ancestors/{id}': createIdRequestBuilder('ancestor'),
  'POST /parent-requests/{id}/confirm': createIdRequestBuilder('parentRequest'),
  'DELETE /parent-requests/{id}': createIdRequestBuilder('parentRequest'),

  'GET /chickens/{id}/health-records': createIdRequestBuilder('hen'),
  'POST /health-records': ({ hen }) => ({
    body: addClientId({ chickenIds: [hen.id], type: 'deworming', date: getRelativeDate(-2) }),
  }),
  'PATCH /health-records/{id}': ({ healthRecord }) => ({
    params: { id: healthRecord.id },
    body: { note: null },
  }),
  'DELETE /health-records/{id}': createIdRequestBuilder('healthRecord'),

  'POST /clutches': ({ ancestor, hen }) => ({
    body: addClientId({ sireId: ancestor.id, damId: hen.id, setDate: getRelativeDate(-2), eggCount: 12 }),
  }),
  'GET /clutches/{id}': createIdRequestBuilder('clutch'),
  'PATCH /clutches/{id}': ({ clutch }) => ({ params: { id: clutch.id }, body: { fertileCount: 9 } }),
  'DELETE /clutches/{id}': createIdRequestBuilder('clutch'),
  'POST /clutches/{id}/chicks': ({ clutch }) => ({
    params: { id: clutch.id },
    body: addClientId({ bandNumbers: ['A1', 'A2'] }),
  }),
  'PATCH /chicks/{id}': ({ chick }) => ({ params: { id: chick.id }, body: { bandNumber: 'A3' } }),
  'DELETE /chicks/{id}': createIdRequestBuilder('chick'),
  'GET /chicks/{id}/prefill': createIdRequestBuilder('chick'),
  'PUT /chicks/{id}/chicken': ({ chick, youngHen }) => ({
    params: { id: chick.id },
    body: { chickenId: youngHen.id },
  }),
};

export const AUTHENTICATED_REQUESTS = {
  ...CALLER_REQUESTS,
  ...VISIBLE_RESOURCE_REQUESTS,
  ...PRIVATE_RESOURCE_REQUESTS,
};

export const VALID_REQUESTS = { ...PUBLIC_REQUESTS, ...AUTHENTICATED_REQUESTS };
