import { createGateway, type GatewayConfig } from './gateway';
import { TELEPHONY } from './telephony';

export function createVoice(config: GatewayConfig) {
  return createGateway(TELEPHONY, config);
}
