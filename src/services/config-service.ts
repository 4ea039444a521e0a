import type { AppConfig } from '@/types/api';
import { sendRequest, toAbsoluteUrl } from './transport';

export function getAppConfig(): Promise<AppConfig> {
  return sendRequest({ method: 'GET', url: '/config' });
}

export function getHealthCheckUrl(): string {
  return toAbsoluteUrl('/health');
}
