import { HOUR } from '@/domain/core/time';
import { readData } from '@/functions/src/core/documents';
import { accountDoc } from '@/functions/src/workspaces/members';

import { startWorld } from '../support/world';

const PHONE = '+14155550132';

async function startTeam() {
  const world = await startWorld();
  const business = await world.createBusiness();
  const stored = (path: string) => world.server.db.doc(`workspaces/${business.id}/${path}`);
  return { ...business, world, stored, memberId: business.member.uid };
}

describe('there is always an owner', () => {
  it('when the only one tries to step down', async () => {
    const { owner } = await startTeam();

    const steppingDown = owner.call('setMemberRole', { memberId: owner.uid, role: 'member' });

    await expect(steppingDown).rejects.toThrow('A workspace always needs an owner');
  });

  it.each(['removeMember', 'deleteAccount'])('when the only one asks for %s', async (name) => {
    const { owner } = await startTeam();

    const leaving = owner.callUntyped(name, { memberId: owner.uid });

    await expect(leaving).rejects.toThrow('Acme Gardens would be left without an owner');
  });

  it.each(['setMemberRole', 'removeMember'])(
    'when two use %s on each other at once',
    async (name) => {
      const { owner, member, memberId, list } = await startTeam();
      await owner.call('setMemberRole', { memberId, role: 'owner' });

      await Promise.allSettled([
        owner.callUntyped(name, { memberId, role: 'member' }),
        member.callUntyped(name, { memberId: owner.uid, role: 'member' }),
      ]);

      expect(await list('members', { role: 'owner', status: 'active' })).toHaveLength(1);
    },
  );
});

describe('a forwarding phone', () => {
  it('is kept in E.164, apart from what teammates can read', async () => {
    const { owner, memberId, get } = await startTeam();

    await owner.call('setForwardingPhone', { memberId, phone: '(415) 555-0132' });

    expect((await get('forwardingPhones', memberId)).phone).toBe(PHONE);
    expect(Object.values(await get('members', memberId))).not.toContain(PHONE);
  });

  it('cannot be a business number', async () => {
    const { owner, memberId, number } = await startTeam();

    const saving = owner.call('setForwardingPhone', { memberId, phone: number });

    await expect(saving).rejects.toThrow('Enter a personal phone');
  });

  it('cannot be in a country that the workspace may not call', async () => {
    const { owner, memberId } = await startTeam();

    const saving = owner.call('setForwardingPhone', { memberId, phone: '+44 20 7946 0958' });

    await expect(saving).rejects.toThrow('United Kingdom are not enabled');
  });

  it("cannot be another member's", async () => {
    const { owner, memberId } = await startTeam();
    await owner.call('setForwardingPhone', { memberId: owner.uid, phone: PHONE });

    const saving = owner.call('setForwardingPhone', { memberId, phone: PHONE });

    await expect(saving).rejects.toThrow('Another member already has this phone');
  });

  it('is needed for going on duty', async () => {
    const { owner, memberId } = await startTeam();

    const switching = owner.call('setOnDuty', { memberId, onDuty: true });

    await expect(switching).rejects.toThrow('Add a forwarding phone first');
  });

  it('takes its member off duty when it is cleared', async () => {
    const { owner, memberId, get } = await startTeam();
    await owner.call('setForwardingPhone', { memberId, phone: PHONE });
    await owner.call('setOnDuty', { memberId, onDuty: true });

    await owner.call('setForwardingPhone', { memberId, phone: '' });

    expect((await get('members', memberId)).onDuty).toBe(false);
  });
});

describe('a removed member', () => {
  it('is refused by the server at once', async () => {
    const { owner, member, memberId } = await startTeam();

    await owner.call('removeMember', { memberId });

    await expect(member.call('getChannelStates')).rejects.toThrow('You are not a member');
  });

  it('is off duty, and their phone is forgotten', async () => {
    const { owner, memberId, get, list } = await startTeam();
    await owner.call('setForwardingPhone', { memberId, phone: PHONE });
    await owner.call('setOnDuty', { memberId, onDuty: true });

    await owner.call('removeMember', { memberId });

    expect((await get('members', memberId)).onDuty).toBe(false);
    expect(await list('forwardingPhones')).toEqual([]);
  });

  it('leaves their drafts, templates, tasks, conversations and contacts to the Owner', async () => {
    const { owner, memberId, stored } = await startTeam();
    const heldBy = (id: string) =>
      Object.entries({
        'pages/a': { ownerId: id },
        'sequences/a': { ownerId: id },
        'events/a': { ownerId: id },
        'templates/a': { ownerId: id },
        'tasks/a': { ownerId: id, assigneeId: id },
        'conversations/a': { assigneeId: id },
        'contacts/a': { ownerMemberId: id },
      });
    await Promise.all(heldBy(memberId).map(([path, fields]) => stored(path).set(fields)));

    await owner.call('removeMember', { memberId });

    for (const [path, fields] of heldBy(owner.uid)) {
      expect(await readData(stored(path)), path).toEqual(fields);
    }
  });

  it('hands over more conversations than fit in one batch', async () => {
    const { world, owner, memberId, stored, list } = await startTeam();
    const batch = world.server.db.batch();
    for (let n = 0; n < 260; n++) batch.set(stored(`conversations/${n}`), { assigneeId: memberId });
    await batch.commit();

    await owner.call('removeMember', { memberId });

    expect(await list('conversations', { assigneeId: owner.uid })).toHaveLength(260);
  });

  it('does not keep what was given to them just as they left', async () => {
    const { world, owner, memberId, stored, get } = await startTeam();
    await owner.call('removeMember', { memberId });
    await stored('conversations/late').set({ assigneeId: memberId });

    world.clock.advance(HOUR);
    await world.runMinuteJobs();

    expect((await get('conversations', 'late')).assigneeId).toBe(owner.uid);
  });

  it('keeps their new work when invited straight back', async () => {
    const { world, id, owner, member, memberId, stored, get } = await startTeam();
    await owner.call('removeMember', { memberId });
    await owner.call('inviteMember', { email: member.email });
    await member.call('acceptInvite', { workspaceId: id });
    await stored('conversations/new').set({ assigneeId: memberId });

    world.clock.advance(HOUR);
    await world.runMinuteJobs();

    expect((await get('conversations', 'new')).assigneeId).toBe(memberId);
  });
});

describe('deleting an account', () => {
  it('erases the sign-in, the account and the membership', async () => {
    const { world, member, memberId, find } = await startTeam();
    await world.server.auth.createUser({ uid: memberId, email: member.email });

    await member.call('deleteAccount');

    expect((await world.server.auth.listUsers()).users).toEqual([]);
    expect(await readData(accountDoc(world.server, memberId))).toBeNull();
    expect(await find('members', memberId)).toBeNull();
  });

  it('leaves their work to the Owner', async () => {
    const { owner, member, memberId, get } = await startTeam();
    await member.call('saveTask', { taskId: 'a', title: 'Call', assigneeId: memberId, dueAt: 1 });

    await member.call('deleteAccount');

    expect((await get('tasks', 'a')).assigneeId).toBe(owner.uid);
  });

  it('also erases their name from a workspace that they left earlier', async () => {
    const { owner, member, memberId, find } = await startTeam();
    await owner.call('removeMember', { memberId });

    await member.call('deleteAccount');

    expect(await find('members', memberId)).toBeNull();
  });
});
