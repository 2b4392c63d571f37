// The dev app imports this file, so it must not import anything from Node.

export const PROJECT_ID = 'demo-tendril';

export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  expo: 8081,
  simulator: 4100,
  smtp: 4125,
  imap: 4143,
  firestoreWebsocket: 9150,
  emulatorHub: 4400,
  emulatorLogging: 4500,
} as const;

export function functionUrl(name: string, host: string = LOOPBACK): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1/${name}`;
}

export function simulatorUrl(host: string = LOOPBACK): string {
  return `http://${host}:${PORTS.simulator}`;
}
