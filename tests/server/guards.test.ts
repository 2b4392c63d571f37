import { callables } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { answerCall } from '@/functions/src/api';

import { startWorld } from '../support/world';

const NAMES = Object.keys(callables);
const FOR_THE_TEAM = NAMES.filter((name) => callables[name].access !== 'signedIn');
const FOR_THE_OWNER = NAMES.filter((name) => callables[name].access === 'owner');
const HOOKS = ['/hooks/texts', '/hooks/calls', '/hooks/payments', '/hooks/meta'];

async function start() {
  const world = await startWorld();
  return { world, business: await world.createBusiness() };
}

/** The callables that did anything but refuse with this code. */
async function notRefused(names, code, ask) {
  const results = await Promise.allSettled(names.map((name) => ask(name)));
  return names.filter((_, index) => results[index].reason?.code !== code);
}

test("these callables are the Owner's alone", () => {
  expect([...FOR_THE_OWNER].sort()).toEqual([
    'cancelInvite',
    'chooseBusinessNumber',
    'connectPaymentAccount',
    'connectYouTube',
    'deleteWorkspace',
    'disconnectPaymentAccount',
    'disconnectSocialAccount',
    'inviteMember',
    'listFreeNumbers',
    'removeMember',
    'setEmailSender',
    'setForwardingPhone',
    'setMemberRole',
    'setOnDuty',
    'setReviewLink',
    'startFacebookLogin',
    'updateBrand',
    'updateBusiness',
  ]);
});

test('only these callables are open to someone with no workspace', () => {
  expect(NAMES.filter((name) => !FOR_THE_TEAM.includes(name)).sort()).toEqual([
    'acceptInvite',
    'createWorkspace',
    'declineInvite',
    'deleteAccount',
    'listMyInvites',
  ]);
});

describe('every callable', () => {
  test('refuses someone who is not signed in', async () => {
    const { world, business } = await start();
    const ask = (name) => answerCall(world.server, null, { name, workspaceId: business.id });

    expect(await notRefused(NAMES, 'unauthenticated', ask)).toEqual([]);
  });

  test('of a workspace refuses a stranger', async () => {
    const { world, business } = await start();
    const stranger = world.signIn('stranger@example.com').at(business.id);

    expect(await notRefused(FOR_THE_TEAM, 'permission-denied', stranger.callUntyped)).toEqual([]);
  });

  test('of a workspace refuses the Owner of another', async () => {
    const { world, business } = await start();
    const rival = (await world.createBusiness()).owner.at(business.id);

    expect(await notRefused(FOR_THE_TEAM, 'permission-denied', rival.callUntyped)).toEqual([]);
  });

  test('of a workspace refuses a removed member', async () => {
    const { business } = await start();
    const { member } = business;
    await business.put('members', {
      ...(await business.get('members', member.uid)),
      status: 'removed',
    });

    expect(await notRefused(FOR_THE_TEAM, 'permission-denied', member.callUntyped)).toEqual([]);
  });

  test("of the Owner's refuses a member", async () => {
    const { business } = await start();

    expect(
      await notRefused(FOR_THE_OWNER, 'permission-denied', business.member.callUntyped),
    ).toEqual([]);
  });

  test('refuses oversized input', async () => {
    const { business } = await start();
    const ask = (name) => business.owner.callUntyped(name, { text: 'a'.repeat(300_000) });

    expect(await notRefused(NAMES, 'out-of-range', ask)).toEqual([]);
  });

  test('refuses input that is not an object', async () => {
    const { business } = await start();
    const ask = (name) => business.owner.callUntyped(name, 'nonsense');

    expect(await notRefused(NAMES, 'invalid-argument', ask)).toEqual([]);
  });

  test.each([[{ nested: [] }], ['../..'], [null], [-1e300]])(
    'that has fields never crashes when each of them is %j',
    async (value) => {
      const { business } = await start();
      const crashes = [];
      for (const name of NAMES) {
        const fields = Object.keys(callables[name].input.fields ?? {});
        if (fields.length === 0) continue;
        const input = Object.fromEntries(fields.map((field) => [field, value]));
        await business.owner.callUntyped(name, input).catch((error) => {
          if (!(error instanceof Refusal)) crashes.push(`${name}: ${error.message}`);
        });
      }

      expect(crashes).toEqual([]);
    },
  );
});

describe.each(HOOKS)('%s', (path) => {
  const post = (world, body) =>
    world.fetch(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  test('refuses an unsigned event', async () => {
    const response = await post(await startWorld(), { type: 'text.received', data: {} });

    expect(response.status).toBe(401);
  });

  test('refuses an oversized event', async () => {
    const response = await post(await startWorld(), { text: 'a'.repeat(6_000_000) });

    expect(response.status).toBe(413);
  });
});

test.each([
  '/',
  '/nobody/home',
  '/%E0%A4%A/x',
  '/__x__/y',
  `/${'a'.repeat(2000)}/b`,
  '/u/a/b/c',
  '/i/a/b.jpg',
  '/t/a/b',
  '/r/a/b',
  '/l/a',
])('the unknown or garbled address %# gets the 404 page', async (path) => {
  const response = await (await startWorld()).fetch(path);

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('<h1>');
});
