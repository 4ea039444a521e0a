import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { io } from 'socket.io-client';
import type { TokensDto } from '../../src/auth/auth.schemas.js';
import type { MediaPurpose } from '../../src/media/media.entity.js';
import type { UploadTargetDto } from '../../src/media/media.schemas.js';
import type { SendMessageResultDto } from '../../src/messages/messages.schemas.js';
import type { FakeSenders } from '../fake-senders.js';

/** Calls the API as one user, so that the seed data passes the same rules as real data. */
export class SeedClient {
  private accessToken = '';

  constructor(
    private readonly apiUrl: string,
    private readonly senders: FakeSenders,
  ) {}

  async callApi<Body = { id: string }>(method: string, path: string, body?: object): Promise<Body> {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.accessToken}`,
        'Content-Type': isFile ? 'image/webp' : 'application/json',
      },
      body: isFile ? body : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`Seeding failed: ${method} ${path} returned ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Body;
  }

  /** Sends a POST with a new `clientId`. */
  createResource<Body = { id: string }>(path: string, fields: object): Promise<Body> {
    return this.callApi('POST', path, { clientId: randomUUID(), ...fields });
  }

  async signIn(identifier: string): Promise<void> {
    this.accessToken = (await this.verifyIdentifier<TokensDto>('/auth', identifier)).accessToken;
  }

  async addIdentifier(identifier: string): Promise<void> {
    await this.verifyIdentifier('/me/identifiers', identifier);
  }

  /** Returns the media id. */
  async uploadImage(imageName: string, purpose: MediaPurpose): Promise<string> {
    const { id, uploadUrl } = await this.callApi<UploadTargetDto>('POST', '/media', {
      kind: 'photo',
      purpose,
    });
    await this.callApi('PUT', uploadUrl, await readFile(`dev/seed/images/${imageName}.webp`));
    return id;
  }

  async sendText(matchId: string, body: string): Promise<void> {
    const socket = io(this.apiUrl, {
      transports: ['websocket'],
      auth: { token: this.accessToken },
      forceNew: true,
    });
    const request = { matchId, clientId: randomUUID(), kind: 'text', body };
    const result = (await socket.emitWithAck('message:send', request)) as SendMessageResultDto;
    socket.close();
    if ('error' in result) throw new Error(`Seeding failed: message:send returned ${result.error.message}`);
  }

  private async verifyIdentifier<Body>(basePath: string, identifier: string): Promise<Body> {
    await this.callApi('POST', `${basePath}/request`, { identifier });
    return this.callApi('POST', `${basePath}/verify`, {
      identifier,
      code: this.senders.findLatestCode(identifier),
    });
  }
}
