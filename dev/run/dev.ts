import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { functionUrl, LOOPBACK, PORTS, simulatorUrl } from '../addresses';
import { TEST_LOGINS } from '../logins';
import { runCommand, SetupProblem } from './command';
import { requireFreePorts } from './prerequisites';
import { keepRunning, startNode } from './processes';
import { resetDemo, startStack } from './stack';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const found = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS ?? found?.address;
  if (!address) throw new SetupProblem('--lan needs this computer to be on a network.');
  return address;
}

function printAddresses(host: string) {
  console.log(`
Tendril is running. Ctrl-C stops it.

  App, in Expo Go     exp://${host}:${PORTS.expo}
  App, in a browser   http://${host}:${PORTS.expo}
  Simulator           ${simulatorUrl(host)}
  A public page       ${functionUrl('site', host)}/demo/welcome
  Emulators           Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}
  Test logins         ${TEST_LOGINS.map(({ email }) => email).join(', ')}
`);
}

function startExpo(host: string, opensIn: '--go' | '--dev-client') {
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  // Expo listens on "localhost", which Node may otherwise take to mean IPv6 alone.
  const expo = ['--dns-result-order=ipv4first', 'node_modules/expo/bin/cli'];
  return startNode([...expo, 'start', opensIn, reach, `--port=${PORTS.expo}`, 'dev'], {
    env: { ...process.env, EXPO_PUBLIC_DEV_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, 'dev-client': { type: 'boolean' } },
  });
  const host = values.lan ? lanAddress() : LOOPBACK;
  await requireFreePorts(['expo']);
  await startStack({ isLive: true, host });
  // The app is of use without the demo, and "npm run demo" tries again.
  await resetDemo().catch((error: Error) => console.error(error.message));
  printAddresses(host);

  // In a terminal Expo takes the keyboard, so Ctrl-C ends Expo, and that ends the rest.
  const opensIn = values['dev-client'] ? '--dev-client' : '--go';
  return new Promise((finish) => {
    keepRunning('Expo', () =>
      startExpo(host, opensIn).on('exit', (code) => code === 0 && finish(0)),
    );
  });
});
