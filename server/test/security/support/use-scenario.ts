import { mapValues } from 'es-toolkit';
import { beforeEach, vi } from 'vitest';
import { MediaStorage } from '../../../src/media/media-storage.service.js';
import { postSwipe } from '../../support/chat.js';
import { createUser, generateEmail } from '../../support/factories.js';
import { createJpeg, createUploadTarget, uploadPhoto } from '../../support/media.js';
import { createScenario } from '../../support/scenario.js';
import { createSnapshot } from '../../support/tables.js';
import { useTestApp } from '../../support/test-app.js';
import { createApiClient } from './api-client.js';
import { VALID_REQUESTS } from './valid-requests.js';

/** Creates what the valid requests consume, and the users that `createScenario` lacks. */
async function createRequestResources(app, { user, hen }) {
  const identifier = generateEmail();
  await app.anonymous.post('/auth/request', { identifier }).expect(204);
  const likingUser = await createUser(app);
  await postSwipe(likingUser, hen, 'like').expect(200);
  return {
    likingUser,
    unrelatedUser: await createUser(app),
    pendingVerification: { identifier, code: app.senders.findLatestCode(identifier) },
    pendingUpload: await createUploadTarget(user),
    unattachedAvatar: await uploadPhoto(user, 'avatar'),
    jpeg: await createJpeg(),
  };
}

/** The snapshot holds no files, so those of finished uploads must outlive the deletion of their rows. */
function retainUploadedFiles(app, { pendingUpload }) {
  const storage = app.nest.get(MediaStorage);
  const removeFiles = storage.removeFiles.bind(storage);
  vi.spyOn(storage, 'removeFiles').mockImplementation(async (mediaId) => {
    if (mediaId === pendingUpload.id) await removeFiles(mediaId);
  });
}

/** Gives the file an application without rate limits, and one scenario that is restored before each test. */
export function useScenario(optionOverrides = {}) {
  const app = useTestApp(({ rateLimits }) => ({
    rateLimits: mapValues(rateLimits, (limit) => ({ ...limit, points: 1e9 })),
    ...optionOverrides,
  }));
  const scenario = {};

  beforeEach(async () => {
    if (scenario.restore) return void (await scenario.restore());
    Object.assign(scenario, await createScenario(app));
    Object.assign(scenario, await createRequestResources(app, scenario));
    retainUploadedFiles(app, scenario);
    scenario.restore = await createSnapshot(app);
  });

  const sendValidRequest = (operationName, caller?) =>
    createApiClient(app, caller)(operationName, VALID_REQUESTS[operationName](scenario));
  return { app, scenario, sendValidRequest };
}
