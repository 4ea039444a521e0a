import { SEND_TIMEOUT_MS } from './senders.js';

export interface GatewayOptions {
  url: string;
  /** Sent as a bearer token. */
  token?: string;
  /** Covers the whole exchange, the response body included. */
  timeoutMs?: number;
}

/** Posts `body` as JSON and returns the response text. Throws on a timeout and on any status but 2xx. */
export async function postToGateway(
  { url, token, timeoutMs = SEND_TIMEOUT_MS }: GatewayOptions,
  body: object,
): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
    // A followed 301 or 302 becomes a GET without the body, which can succeed although nothing was sent.
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((error: Error) => {
    // A network error's own message is only "fetch failed".
    const reason = error.cause instanceof Error ? error.cause : error;
    throw new Error(`Gateway request failed: ${String(reason)}`, { cause: error });
  });
  const responseText = await response.text();
  // The response text is left out, because it may quote a phone number or a code.
  if (!response.ok) throw new Error(`Gateway responded with status ${response.status}`);
  return responseText;
}
