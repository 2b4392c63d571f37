import { DAY, HOUR } from '@/domain/core/time';
import { readList } from '@/functions/src/core/documents';
import { eraseDeletedWorkspaces } from '@/functions/src/workspaces/deleteWorkspace';
import { accounts } from '@/functions/src/workspaces/members';

import { startBusinessOnDuty } from '../support/calls';
import { startWithPage } from '../support/social';
import { startWorld } from '../support/world';

/** A business with a contact, a conversation and a queued reply alert. */
async function startBusiness() {
  const world = await startWorld();
  const business = await world.createBusiness({ name: "Ann's Gardens" });
  await business.receiveText('+14155550132', 'Are you open today?');
  return {
    world,
    business,
    remove: () => business.owner.call('deleteWorkspace', { name: 'ann’s gardens' }),
    listContents: () => world.server.db.doc(`workspaces/${business.id}`).listCollections(),
  };
}

describe('deleting a workspace', () => {
  it('is refused unless its name is typed', async () => {
    const { business } = await startBusiness();

    const deleting = business.owner.call('deleteWorkspace', { name: 'Gardens' });

    await expect(deleting).rejects.toThrow("Type Ann's Gardens to confirm");
  });

  it('frees every member at once', async () => {
    const { world, business, remove } = await startBusiness();

    await remove();

    const free = { workspaceId: null };
    expect(await readList(accounts(world.server))).toEqual([free, free]);
    expect(await business.list('members')).toEqual([]);
  });

  it("leaves nothing but its slug and its members' accounts", async () => {
    const { world, business, remove } = await startBusiness();
    await world.server.db.doc('facebookPages/1').set({ workspaceId: business.id });

    await remove();
    world.clock.advance(HOUR);
    await world.runMinuteJobs();

    const left = await world.server.db.listCollections();
    expect(left.map(({ id }) => id)).toEqual(['users', 'workspaceSlugs']);
  });

  it('leaves other workspaces alone', async () => {
    const { world, remove } = await startBusiness();
    const neighbour = await world.createBusiness();

    await remove();
    await world.runMinuteJobs();
    await neighbour.receiveText('+14155550132', 'Hello');

    expect(await neighbour.list('members')).toHaveLength(2);
    expect(await neighbour.list('messages')).toHaveLength(1);
  });

  it('sends nothing that was still queued', async () => {
    const { world, business, remove } = await startBusiness();

    await remove();
    await world.deliver();

    expect(world.sentTo(business.owner.email)).toEqual([]);
  });

  it('releases its number, even if the phone service is down at first', async () => {
    const { world, remove } = await startBusiness();
    world.standIns.faults.set('telephony', 'down', { times: 1 });

    await remove();
    await world.runMinuteJobs();
    await world.runMinuteJobs();

    expect(world.standIns.telephony.claimedNumbers()).toEqual([]);
  });

  it('deletes its voicemail audio at the gateway', async () => {
    const { world, business, voice, leaveVoicemail } = await startBusinessOnDuty();
    await leaveVoicemail();

    await business.owner.call('deleteWorkspace', { name: 'Acme Gardens' });
    await world.runMinuteJobs();

    expect(voice.recordings.size).toBe(0);
  });

  it('unsubscribes its Facebook page', async () => {
    const { world, business, page } = await startWithPage();

    await business.owner.call('deleteWorkspace', { name: 'Acme Gardens' });
    await world.runMinuteJobs();

    expect(page.subscribedFields).toEqual([]);
  });

  it('erases its data after a day even if the phone service stays down', async () => {
    const { world, remove, listContents } = await startBusiness();
    world.standIns.faults.set('telephony', 'down');

    await remove();
    world.clock.advance(DAY);
    await world.runMinuteJobs();

    expect(await listContents()).toEqual([]);
  });

  it('carries on where a run that ran out of time stopped', async () => {
    const { world, remove, listContents } = await startBusiness();
    await remove();
    world.clock.advance(HOUR);

    await eraseDeletedWorkspaces(world.server, 0);
    expect((await listContents()).length).toBeGreaterThan(0);
    await world.runMinuteJobs();

    expect(await listContents()).toEqual([]);
  });

  it('never passes its public address to a new business of the same name', async () => {
    const { world, business, remove } = await startBusiness();
    await remove();
    await world.runMinuteJobs();

    const namesake = await world.createBusiness({ name: "Ann's Gardens" });

    expect(namesake.slug).not.toBe(business.slug);
  });
});
