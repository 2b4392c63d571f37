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
