import type { AxiosRequestConfig } from 'axios';
import { sendWithAccessToken } from './access-token';
import { sendRequest } from './transport';

function sendAuthorizedRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  return sendWithAccessToken((headers) => sendRequest<Body>({ ...config, headers }));
}

/** Requests as the signed-in user. Each resolves with the response body or rejects with an `ApiError`. */
export const httpClient = {
  get: <Body>(url: string, params?: object): Promise<Body> =>
    sendAuthorizedRequest({ method: 'GET', url, params }),
  post: <Body>(url: string, data?: object): Promise<Body> =>
    sendAuthorizedRequest({ method: 'POST', url, data }),
  put: <Body>(url: string, data?: object): Promise<Body> =>
    sendAuthorizedRequest({ method: 'PUT', url, data }),
  patch: <Body>(url: string, data: object): Promise<Body> =>
    sendAuthorizedRequest({ method: 'PATCH', url, data }),
  delete: <Body>(url: string): Promise<Body> => sendAuthorizedRequest({ method: 'DELETE', url }),
};
