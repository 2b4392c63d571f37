import { PORTS } from '@/dev/addresses';

import { HOST } from './business';

export const SIMULATOR_URL = `http://${HOST}:${PORTS.simulator}`;

export async function postToSimulator(path, body) {
  const isRaw = typeof body === 'string';
  const response = await fetch(`${SIMULATOR_URL}${path}`, {
    method: 'POST',
    headers: { 'content-type': isRaw ? 'message/rfc822' : 'application/json' },
    body: isRaw ? body : JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The simulator answered ${response.status} to ${path}`);
  return response;
}

export async function sentTo(address) {
  const response = await fetch(`${SIMULATOR_URL}/api/sent?to=${encodeURIComponent(address)}`);
  return response.json();
}

export function textBusiness(business, from, text) {
  return postToSimulator('/api/sms', { from, text, to: business.workspace.centralNumber });
}
