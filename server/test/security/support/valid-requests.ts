// One valid request for each route and socket event, which `scenario.user` can send.
// An entry is a function of the scenario that returns the request's `params`, `query` and `body`.
import { randomUUID } from 'node:crypto';
import { addDaysToToday, buildChickenFields } from '../../support/scenario.js';
import { buildViewing } from '../../support/viewings.js';

const withoutInput = () => ({});
const withId = (resourceName) => (scenario) => ({ params: { id: scenario[resourceName].id } });
const withClientId = (fields) => ({ clientId: randomUUID(), ...fields });

/** Need no token. */
export const PUBLIC_REQUESTS = {
  'GET /health': withoutInput,
  'GET /config': withoutInput,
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
  'POST /auth/sign-out': withoutInput,
  'GET /me': withoutInput,
  'DELETE /me': withoutInput,
  'GET /me/export': withoutInput,
  'GET /me/chickens': withoutInput,
  'PATCH /me/settings': () => ({ body: { language: 'en' } }),
  'POST /me/identifiers/request': () => ({ body: { identifier: '0812345678' } }),
  'POST /me/identifiers/verify': ({ pendingVerification }) => ({ body: pendingVerification }),
  'PUT /device-tokens': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  'GET /reminders': withoutInput,
  'GET /discover': withoutInput,
  'GET /search/chickens': ({ otherUser }) => ({ query: { query: otherUser.marker } }),
  'GET /search/users': ({ otherUser }) => ({ query: { query: otherUser.marker } }),
  'GET /search/breeds': withoutInput,
  'DELETE /swipes/passes': withoutInput,
  'DELETE /swipes/passes/{chickenId}': ({ otherYoungHen }) => ({ params: { chickenId: otherYoungHen.id } }),
  'GET /likes/received': withoutInput,
  'GET /likes/sent': withoutInput,
  'GET /favorites': withoutInput,
  'DELETE /favorites/{chickenId}': ({ otherRooster }) => ({ params: { chickenId: otherRooster.id } }),
  'GET /matches': withoutInput,
  'GET /matches/summary': withoutInput,
  'GET /blocks': withoutInput,
  'PUT /blocks/{userId}': ({ otherUser }) => ({ params: { userId: otherUser.id } }),
  'DELETE /blocks/{userId}': ({ blockedUser }) => ({ params: { userId: blockedUser.id } }),
  'GET /parent-candidates': withoutInput,
  'GET /parent-requests': withoutInput,
  'GET /ancestors': withoutInput,
  'POST /ancestors': () => ({ body: withClientId({ name: 'เจ้าขุน', sex: 'rooster' }) }),
  'GET /clutches': withoutInput,
  'GET /pairings': withoutInput,
  'EVENT chat:leave': ({ match }) => ({ body: { matchId: match.id } }),
};

/** Name `scenario.otherUser` or that user's chicken, so the visibility rule applies. */
export const VISIBLE_RESOURCE_REQUESTS = {
  'GET /users/{id}': withId('otherUser'),
  'GET /users/{id}/chickens': withId('otherUser'),
  'GET /chickens/{id}': withId('otherRooster'),
  'GET /chickens/{id}/pedigree': withId('otherYoungHen'),
  'GET /chickens/{id}/offspring': withId('otherRooster'),
  'GET /chickens/{id}/health-summary': withId('otherRooster'),
  'GET /chickens/{id}/share-link': withId('otherRooster'),
  'GET /pairing-check': ({ otherRooster, hen }) => ({ query: { sireId: otherRooster.id, damId: hen.id } }),
  'PUT /favorites/{chickenId}': ({ otherYoungHen }) => ({ params: { chickenId: otherYoungHen.id } }),
  'POST /swipes': ({ otherYoungHen }) => ({
    body: withClientId({ chickenId: otherYoungHen.id, action: 'like' }),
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
    body: withClientId(buildChickenFields(user, { mediaIds: [unattachedPhoto.id] })),
  }),
  'PATCH /chickens/{id}': ({ hen }) => ({ params: { id: hen.id }, body: { name: 'ขมิ้น' } }),
  'DELETE /chickens/{id}': withId('hen'),
  'PUT /chickens/{id}/share-link': withId('youngHen'),
  'DELETE /chickens/{id}/share-link': withId('hen'),

  'GET /matches/{id}': withId('match'),
  'POST /matches/{id}/unmatch': withId('match'),
  'GET /matches/{id}/messages': withId('match'),
  'GET /chat-media/{id}/{fileName}': ({ chatImage }) => ({
    params: { id: chatImage.id, fileName: 'full.webp' },
  }),
  'POST /matches/{id}/viewings': ({ match }) => ({
    params: { id: match.id },
    body: buildViewing({ lat: 18.7883, lng: 98.9853 }),
  }),
  'GET /viewings/{id}': withId('otherViewing'),
  'POST /viewings/{id}/accept': withId('otherViewing'),
  'POST /viewings/{id}/decline': withId('otherViewing'),
  'POST /viewings/{id}/cancel': withId('viewing'),
  'EVENT message:send': ({ match, user }) => ({
    body: withClientId({ matchId: match.id, kind: 'text', body: user.marker }),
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
  'GET /ancestors/{id}/pedigree': withId('ancestor'),
  'PATCH /ancestors/{id}': ({ ancestor }) => ({ params: { id: ancestor.id }, body: { name: 'เจ้าขุน' } }),
  'DELETE /ancestors/{id}': withId('ancestor'),
  'POST /parent-requests/{id}/confirm': withId('parentRequest'),
  'DELETE /parent-requests/{id}': withId('parentRequest'),

  'GET /chickens/{id}/health-records': withId('hen'),
  'POST /health-records': ({ hen }) => ({
    body: withClientId({ chickenIds: [hen.id], type: 'deworming', date: addDaysToToday(-2) }),
  }),
  'PATCH /health-records/{id}': ({ healthRecord }) => ({
    params: { id: healthRecord.id },
    body: { note: null },
  }),
  'DELETE /health-records/{id}': withId('healthRecord'),

  'POST /clutches': ({ ancestor, hen }) => ({
    body: withClientId({ sireId: ancestor.id, damId: hen.id, setDate: addDaysToToday(-2), eggCount: 12 }),
  }),
  'GET /clutches/{id}': withId('clutch'),
  'PATCH /clutches/{id}': ({ clutch }) => ({ params: { id: clutch.id }, body: { fertileCount: 9 } }),
  'DELETE /clutches/{id}': withId('clutch'),
  'POST /clutches/{id}/chicks': ({ clutch }) => ({
    params: { id: clutch.id },
    body: withClientId({ bandNumbers: ['A1', 'A2'] }),
  }),
  'PATCH /chicks/{id}': ({ chick }) => ({ params: { id: chick.id }, body: { bandNumber: 'A3' } }),
  'DELETE /chicks/{id}': withId('chick'),
  'GET /chicks/{id}/prefill': withId('chick'),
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
