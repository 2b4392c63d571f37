import { startWorld } from '../support/world';

const BAKERY = { name: 'Rise Bakery', timezone: 'Europe/London', currency: 'GBP', country: 'GB' };

describe('creating a workspace', () => {
  it('makes its creator the Owner', async () => {
    const world = await startWorld();
    const business = await world.createBusiness();

    expect(await business.get('members', business.owner.uid)).toMatchObject({ role: 'owner' });
  });

  it('makes one workspace when asked twice at once', async () => {
    const world = await startWorld();
    const baker = world.signIn('baker@example.com');

    const [first, second] = await Promise.all([
      baker.call('createWorkspace', BAKERY),
      baker.call('createWorkspace', BAKERY),
    ]);

    expect(second).toEqual(first);
  });

  it('is refused to someone whom the operator has not listed', async () => {
    const world = await startWorld({ settings: { workspaceCreators: ['example.org'] } });

    const creation = world.signIn('baker@example.com').call('createWorkspace', BAKERY);

    await expect(creation).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it("gives it the operator's limits, whatever the request asks for", async () => {
    const world = await startWorld({ settings: { dailyEmails: 50, dailyTexts: 20 } });
    const greedy = { ...BAKERY, limits: { dailyEmails: 9999, dailyTexts: 9999, countries: [] } };

    const business = await world.createBusiness(greedy);

    const { limits } = (await business.tenant()).workspace;
    expect(limits).toEqual({ dailyEmails: 50, dailyTexts: 20, countries: ['GB'] });
  });

  it('gives two businesses of one name different public addresses', async () => {
    const world = await startWorld();

    const [first, second] = await Promise.all([world.createBusiness(), world.createBusiness()]);

    expect(second.slug).not.toBe(first.slug);
  });
});

describe('a change of country', () => {
  it.each([
    ['moves where a business without a number may text', false as const, ['GB']],
    ['opens no new country to a business that has a number', undefined, ['US']],
  ])('%s', async (_name, number, countries) => {
    const world = await startWorld();
    const business = await world.createBusiness({ country: 'US', number });

    await business.owner.call('updateBusiness', BAKERY);

    expect((await business.tenant()).workspace.limits.countries).toEqual(countries);
  });
});

describe('the business number', () => {
  it("is chosen from free numbers in the business's country", async () => {
    const world = await startWorld();
    const business = await world.createBusiness({ ...BAKERY, number: false });

    const [number] = await business.owner.call('listFreeNumbers');
    await business.owner.call('chooseBusinessNumber', { number });

    expect((await business.tenant()).workspace.centralNumber).toMatch(/^\+44/);
  });

  it('belongs to one workspace', async () => {
    const world = await startWorld();
    const first = await world.createBusiness();
    const second = await world.createBusiness({ number: false });

    const choice = second.owner.call('chooseBusinessNumber', { number: first.number });

    await expect(choice).rejects.toThrow('This number is no longer free');
  });

  it('goes to one of two workspaces that choose it at once', async () => {
    const world = await startWorld();
    const rivals = await Promise.all([1, 2].map(() => world.createBusiness({ number: false })));

    const outcomes = await Promise.allSettled(
      rivals.map(({ owner }) => owner.call('chooseBusinessNumber', { number: '+12125550142' })),
    );

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('is given back to the gateway when it is changed', async () => {
    const world = await startWorld();
    const business = await world.createBusiness();

    await business.owner.call('chooseBusinessNumber', { number: '+12125550142' });

    expect(world.standIns.telephony.claimedNumbers()).toEqual(['+12125550142']);
  });

  it('cannot be in a country that the workspace may not text', async () => {
    const world = await startWorld();
    const business = await world.createBusiness({ number: false });

    const choice = business.owner.call('chooseBusinessNumber', { number: '+442079460958' });

    await expect(choice).rejects.toThrow('United Kingdom are not enabled');
  });

  it('can be chosen again after the phone service was down', async () => {
    const world = await startWorld();
    const business = await world.createBusiness({ number: false });
    const choose = () => business.owner.call('chooseBusinessNumber', { number: '+12125550142' });
    world.standIns.faults.set('telephony', 'down', { times: 1 });

    await expect(choose()).rejects.toThrow('The phone service is unavailable right now');
    await choose();

    expect((await business.tenant()).workspace.centralNumber).toBe('+12125550142');
  });
});

describe('the state of the channels', () => {
  it('says so when the deployment has no mail server and no phone service', async () => {
    const world = await startWorld({ providers: { mailer: null, telephony: null } });
    const business = await world.createBusiness({ number: false });

    const states = await business.member.call('getChannelStates');

    expect(states).toMatchObject({ email: null, hasTelephony: false });
  });

  it("counts today's sending", async () => {
    const world = await startWorld();
    const { member, addContact } = await world.createBusiness();
    const contactId = (await addContact()).id;

    await member.call('sendMessage', { messageId: 'hi', contactId, channel: 'sms', body: 'Hi' });
    await world.deliver();

    expect((await member.call('getChannelStates')).sentToday).toEqual({ sms: 1, email: 0 });
  });
});

describe('the email sender', () => {
  it('is the name that a contact sees', async () => {
    const world = await startWorld();
    const business = await world.createBusiness();
    const maya = await business.addContact({ email: 'maya@example.com' });

    await business.owner.call('setEmailSender', { senderName: 'Alex at Acme' });
    await business.member.call('sendMessage', {
      messageId: 'hello',
      contactId: maya.id,
      channel: 'email',
      body: 'Hello',
    });
    await world.deliver();

    expect(world.sentTo('maya@example.com')[0]?.headers.from).toContain('Alex at Acme');
  });
});
