import { randomInt } from 'node:crypto';

import { getExampleNumber, isSupportedCountry } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { object, string } from 'yup';

import { parsePhone } from '@/domain/core/phone';

import { GatewayProblem, type GatewayStandIn } from '../core/gateway';

export const DEMO_NUMBER = '+12125550100';

/** A number as someone typed or pasted it into the simulator, in E.164. */
export function dialed(typed: string): string {
  const number = parsePhone(typed, 'US');
  if (!number) throw new Error(`${typed} is not a full phone number. Outside the US, start with +`);
  return number;
}

const OFFERED_AT_ONCE = 12;
const US_AREA_CODES = [207, 208, 302, 307, 401, 406, 603, 605, 701, 802];

const numberSchema = object({ number: string().required() });

// Drawn at random, so that workspaces which choose at the same moment are offered different ones.
function randomNumberIn(country: string): string {
  const line = randomInt(1000, 10_000);
  if (country === 'US') return `+1${US_AREA_CODES[randomInt(US_AREA_CODES.length)]}555${line}`;
  const example = isSupportedCountry(country) && getExampleNumber(country, examples);
  if (!example) throw new GatewayProblem(422, 'There are no numbers in this country');
  return `${example.number.slice(0, -4)}${line}`;
}

export function serveNumbers(gateway: GatewayStandIn) {
  const claimed = new Set<string>();
  const handedOut = new Set<string>();

  gateway.get('/numbers', ({ query }) => {
    const drawn = Array.from({ length: OFFERED_AT_ONCE }, () => randomNumberIn(`${query.country}`));
    return { numbers: [...new Set(drawn)].filter((number) => !claimed.has(number)) };
  });

  gateway.post('/numbers/claim', numberSchema, ({ number }) => {
    if (claimed.has(number)) throw new GatewayProblem(409, 'This number is no longer free');
    claimed.add(number);
    return {};
  });

  gateway.post('/numbers/release', numberSchema, ({ number }) => {
    claimed.delete(number);
    return {};
  });

  return {
    claimedNumbers: () => [...claimed],
    /** A different number each time. */
    unusedNumber(country: string): string {
      let number = randomNumberIn(country);
      while (claimed.has(number) || handedOut.has(number)) number = randomNumberIn(country);
      handedOut.add(number);
      return number;
    },
  };
}
