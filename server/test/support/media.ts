import { readdir, readFile } from 'node:fs/promises';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';

export function createImage(width = 80, height = 100, background = 'rgb(40, 160, 70)') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const createJpeg = () => createImage().jpeg().toBuffer();

export function readVideoFixture(fileName) {
  return readFile(new URL(`../media/fixtures/${fileName}`, import.meta.url));
}

export async function createUploadTarget(user, overrides = {}) {
  const { body } = await user.post('/media', { kind: 'photo', purpose: 'chicken', ...overrides }).expect(201);
  return body;
}

/** Returns the response to the PUT request. */
export async function uploadFile(user, bytes, overrides = {}) {
  const { uploadUrl } = await createUploadTarget(user, overrides);
  return user.put(uploadUrl, bytes);
}

/** Uploads a small photo through the API and returns its media. */
export async function uploadPhoto(user, purpose = 'chicken') {
  const { uploadUrl } = await createUploadTarget(user, { purpose });
  const { body } = await user.put(uploadUrl, await createJpeg()).expect(200);
  return body;
}

/** Starts a PUT request whose body the test writes. */
export function openUploadRequest(app, user, uploadUrl, headers = {}) {
  const request = http.request(app.url + uploadUrl, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${user.accessToken}`, ...headers },
  });
  onTestFinished(() => void request.destroy());
  const responseBody = new Promise((resolve) => {
    request.on('response', (response) => resolve(json(response)));
    request.on('error', resolve);
  });
  return { request, responseBody };
}

export async function downloadFile(app, url) {
  const { body } = await app.anonymous.get(url).responseType('blob').expect(200);
  return body;
}

/** Returns the sorted paths of all files under the media directory. */
export async function listMediaFiles(app) {
  const entries = await readdir(app.settings.MEDIA_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => `${entry.parentPath}/${entry.name}`)
    .sort();
}
