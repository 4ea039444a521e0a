import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { getDevice } from '@/device/device';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

const axiosClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Resolves a path that the API returned, such as a media URL. */
export function toAbsoluteUrl(path: string): string {
  return getDevice().apiUrl + path;
}

/** Sends a request without credentials. Rejects with an `ApiError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    return (await axiosClient.request<Body>({ baseURL: getDevice().apiUrl, ...config })).data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (error.response?.status) throw ApiError.fromResponse(error.response.status, error.response.data);
    throw new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error', { message: error.message });
  }
}
