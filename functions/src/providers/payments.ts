import { createGateway, type GatewayConfig } from './gateway';

export function createPayments(config: GatewayConfig) {
  return createGateway('The payment service', config);
}
