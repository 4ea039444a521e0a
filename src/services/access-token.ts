import { endSession, getSession, type Session, storeAccessToken } from '@/stores/session-store';
import type { AccessToken } from '@/types/api';
import { ApiError, hasErrorCode } from './api-error';
import { sendRequest } from './transport';

/** One minute less than the token's lifetime. */
const ACCESS_TOKEN_MAX_AGE_MS = 14 * 60_000;

let pendingRefresh: Promise<string> | undefined;

async function requestAccessToken({ refreshToken }: Session): Promise<string> {
  const isSessionCurrent = (): boolean => getSession()?.refreshToken === refreshToken;
  try {
    const { accessToken } = await sendRequest<AccessToken>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (isSessionCurrent()) storeAccessToken(accessToken);
    return accessToken;
  } catch (error) {
    // Only the server's rejection ends the session; a timeout, a 5xx or a lost connection does not.
    if (hasErrorCode(error, 'refresh_token_invalid') && isSessionCurrent()) endSession();
    throw error;
  }
}

/**
 * The one source of tokens for HTTP, the socket, uploads and chat images. Refreshes a token that is old or
 * equals `rejectedToken`; concurrent callers share one refresh.
 */
export async function getAccessToken(rejectedToken?: string): Promise<string> {
  const session = getSession();
  if (!session) throw new ApiError('unauthorized', { message: 'No session is signed in' });

  const isFresh = Date.now() - session.accessTokenReceivedAt < ACCESS_TOKEN_MAX_AGE_MS;
  if (isFresh && session.accessToken !== rejectedToken) return session.accessToken;

  pendingRefresh ??= requestAccessToken(session).finally(() => (pendingRefresh = undefined));
  return pendingRefresh;
}

/** Runs `send` with an Authorization header, and once more with a refreshed token after a 401. */
export async function sendWithAccessToken<Result>(
  send: (headers: { Authorization: string }) => Promise<Result>,
): Promise<Result> {
  const userId = getSession()?.userId;
  const accessToken = await getAccessToken();
  try {
    return await send({ Authorization: `Bearer ${accessToken}` });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized') || getSession()?.userId !== userId) throw error;
    return send({ Authorization: `Bearer ${await getAccessToken(accessToken)}` });
  }
}
