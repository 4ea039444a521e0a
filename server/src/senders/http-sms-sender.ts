import { type GatewayOptions, postToGateway } from './gateway-client.js';
import type { SmsSender } from './senders.js';

export class HttpSmsSender implements SmsSender {
  constructor(private readonly gateway: GatewayOptions) {}

  async send(to: string, text: string): Promise<void> {
    await postToGateway(this.gateway, { to, text });
  }
}
