import type { Overrides } from '@/dev/server/host';
import { DAY } from '@/domain/core/time';

import { startWorld } from '../support/world';

/** Casey has signed in, and Acme Gardens has invited them. */
async function inviteCasey(overrides?: Overrides) {
  const world = await startWorld(overrides);
  const business = await world.createBusiness();
  const answer = await business.owner.call('inviteMember', { email: ' Casey@Example.COM ' });
  const casey = world.signIn('casey@example.com', 'Casey Morgan');
  return { world, business, casey, answer, workspaceId: business.id };
}

describe('an invitation', () => {
  it('is emailed, with the address to sign in with', async () => {
    const { world } = await inviteCasey();

    await world.deliver();

    const { subject, text } = world.lastSentTo('casey@example.com');
    expect(subject).toBe('Alex Rivera invited you to Acme Gardens on Tendril');
    expect(text).toContain('casey@example.com');
  });

  it('is emailed once a day, however often it is repeated', async () => {
    const { world, business, casey } = await inviteCasey();

    await business.owner.call('inviteMember', { email: casey.email });
    await world.deliver();

    expect(world.sentTo(casey.email)).toHaveLength(1);
  });

  it('works without a mail server, and says that nothing was sent', async () => {
    const { casey, answer } = await inviteCasey({ providers: { mailer: null } });

    expect(answer).toEqual({ wasEmailed: false });
    expect(await casey.call('listMyInvites')).toMatchObject([{ workspaceName: 'Acme Gardens' }]);
  });

  it('is accepted by the matching address in any letter case, once for a double tap', async () => {
    const { business, casey, workspaceId } = await inviteCasey();
    const accept = () => casey.call('acceptInvite', { workspaceId });

    await Promise.all([accept(), accept()]);

    expect(await business.get('members', casey.uid)).toMatchObject({
      displayName: 'Casey Morgan',
      role: 'member',
      status: 'active',
    });
  });

  it('can be neither seen nor accepted by another address', async () => {
    const { world, workspaceId } = await inviteCasey();
    const stranger = world.signIn('stranger@example.com');

    expect(await stranger.call('listMyInvites')).toEqual([]);
    await expect(stranger.call('acceptInvite', { workspaceId })).rejects.toThrow('no longer open');
  });

  it('is gone once declined', async () => {
    const { business, casey, workspaceId } = await inviteCasey();

    await casey.call('declineInvite', { workspaceId });

    expect(await business.list('invites')).toEqual([]);
  });

  it('cannot be accepted once withdrawn', async () => {
    const { business, casey, workspaceId } = await inviteCasey();
    const [invite] = await business.list('invites');

    await business.owner.call('cancelInvite', { inviteId: invite?.id });

    await expect(casey.call('acceptInvite', { workspaceId })).rejects.toThrow('no longer open');
  });

  it('can be neither seen nor accepted after 14 days', async () => {
    const { world, casey, workspaceId } = await inviteCasey();

    world.clock.advance(14 * DAY);

    expect(await casey.call('listMyInvites')).toEqual([]);
    await expect(casey.call('acceptInvite', { workspaceId })).rejects.toThrow('no longer open');
  });

  it('is open again when it is repeated after it expired', async () => {
    const { world, business, casey } = await inviteCasey();
    world.clock.advance(14 * DAY);

    await business.owner.call('inviteMember', { email: casey.email });

    expect(await casey.call('listMyInvites')).toHaveLength(1);
  });

  it.each(['removeMember', 'setMemberRole'])(
    "is withdrawn when %s ends its sender's ownership",
    async (name) => {
      const { business } = await inviteCasey();
      const { owner: sender, member: successor } = business;
      await sender.call('setMemberRole', { memberId: successor.uid, role: 'owner' });

      await successor.call(name, { memberId: sender.uid, role: 'member' });

      expect(await business.list('invites')).toEqual([]);
    },
  );

  it('cannot be accepted if it was sent just as its sender stopped being an owner', async () => {
    const { business, casey, workspaceId } = await inviteCasey();
    const [invite] = await business.list('invites');

    await business.put('invites', { ...invite, inviterId: business.member.uid });

    await expect(casey.call('acceptInvite', { workspaceId })).rejects.toThrow('no longer open');
  });

  it('does not let a removed member back in', async () => {
    const { business, casey, workspaceId } = await inviteCasey();
    await casey.call('acceptInvite', { workspaceId });

    await business.owner.call('removeMember', { memberId: casey.uid });

    await expect(casey.call('acceptInvite', { workspaceId })).rejects.toThrow('no longer open');
  });

  it('is refused for someone who is already on the team', async () => {
    const { business } = await inviteCasey();

    const inviting = business.owner.call('inviteMember', { email: business.member.email });

    await expect(inviting).rejects.toThrow('Jordan Lee is already on the team');
  });
});

describe('accepting from inside another workspace', () => {
  it('leaves that workspace', async () => {
    const { world, business, workspaceId } = await inviteCasey();
    const { member, get } = await world.createBusiness();
    await business.owner.call('inviteMember', { email: member.email, role: 'owner' });

    await member.call('acceptInvite', { workspaceId });

    expect((await get('members', member.uid)).status).toBe('removed');
    expect((await business.get('members', member.uid)).role).toBe('owner');
  });

  it('is refused to its only owner, who keeps the invitation', async () => {
    const { world, business, workspaceId } = await inviteCasey();
    const { owner } = await world.createBusiness({ name: 'Rise Bakery' });
    await business.owner.call('inviteMember', { email: owner.email });

    const accepting = owner.call('acceptInvite', { workspaceId });

    await expect(accepting).rejects.toThrow('Rise Bakery would be left without an owner');
    expect(await owner.call('listMyInvites')).toHaveLength(1);
  });
});
