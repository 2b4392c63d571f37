import { atomically } from '@/functions/src/core/changes';
import { stageTask } from '@/functions/src/tasks/stageTask';

import { startWorld, type Business, type Person } from '../support/world';

const TASK = { taskId: 'quote', title: 'Send the quote', dueAt: Date.UTC(2030, 0, 16, 15) };

async function startBusiness() {
  const world = await startWorld();
  return { world, ...(await world.createBusiness()) };
}

function assign(author: Person, assignee: Person, fields: object = {}) {
  return author.call('saveTask', { ...TASK, assigneeId: assignee.uid, ...fields });
}

describe('a task', () => {
  it('is owned by its assignee and names its contact', async () => {
    const { owner, member, addContact, get } = await startBusiness();
    const maya = await addContact();

    await assign(member, owner, { contactId: maya.id, priority: 'high' });

    expect(await get('tasks', 'quote')).toMatchObject({
      ownerId: owner.uid,
      authorId: member.uid,
      contactName: 'Maya Chen',
      priority: 'high',
      done: false,
    });
  });

  it('is made once by a double tap', async () => {
    const { owner, list } = await startBusiness();

    await Promise.all([assign(owner, owner), assign(owner, owner)]);

    expect(await list('tasks')).toHaveLength(1);
  });

  it('cannot go to someone outside the team', async () => {
    const { world, owner } = await startBusiness();

    const saving = assign(owner, world.signIn('stranger@example.com'));

    await expect(saving).rejects.toThrow('This person is not on the team');
  });

  it('changes owner when its assignee reassigns it', async () => {
    const { owner, member, get } = await startBusiness();
    await assign(owner, member);

    await assign(member, owner);

    expect(await get('tasks', 'quote')).toMatchObject({ ownerId: owner.uid });
  });

  it('can still be edited by its author after it went to someone else', async () => {
    const { owner, member, get } = await startBusiness();
    await assign(member, owner);

    await assign(member, owner, { title: 'Send two quotes' });

    expect((await get('tasks', 'quote')).title).toBe('Send two quotes');
  });

  it('can be neither edited nor deleted by any other member', async () => {
    const { owner, member } = await startBusiness();
    await assign(owner, owner);

    const refusal = { code: 'permission-denied' };
    await expect(assign(member, member)).rejects.toMatchObject(refusal);
    await expect(member.call('deleteTask', TASK)).rejects.toMatchObject(refusal);
  });

  it('can be deleted by the Owner, whoever made it', async () => {
    const { owner, member, list } = await startBusiness();
    await assign(member, member);

    await owner.call('deleteTask', TASK);

    expect(await list('tasks')).toEqual([]);
  });

  it('stays done when it is edited', async () => {
    const { owner, get, put } = await startBusiness();
    await assign(owner, owner);
    await put('tasks', { ...(await get('tasks', 'quote')), done: true });

    await assign(owner, owner, { title: 'Sent the quote' });

    expect((await get('tasks', 'quote')).done).toBe(true);
  });

  it('can be edited after its contact was deleted', async () => {
    const { owner, addContact, get } = await startBusiness();
    const contactId = (await addContact()).id;
    await assign(owner, owner, { contactId });
    await owner.call('deleteContact', { contactId });

    await assign(owner, owner, { contactId, priority: 'low' });

    expect((await get('tasks', 'quote')).priority).toBe('low');
  });
});

describe("a sequence's task", () => {
  async function assigneeOf(business: Business, chosenId: string | null, inChargeId: string) {
    const tenant = await business.tenant();
    const contact = { ...(await business.addContact()), ownerMemberId: inChargeId };
    const task = { id: 'call', title: 'Call', assigneeId: chosenId, contact, sequenceName: 'Hi' };
    await atomically(tenant, (changes) => stageTask(tenant, changes, task));
    return (await business.get('tasks', 'call')).assigneeId;
  }

  it("goes to the contact's member in charge when the step names nobody", async () => {
    const business = await startBusiness();

    expect(await assigneeOf(business, null, business.member.uid)).toBe(business.member.uid);
  });

  it('goes to the Owner when its member has left', async () => {
    const business = await startBusiness();
    const memberId = business.member.uid;
    await business.owner.call('removeMember', { memberId });

    expect(await assigneeOf(business, memberId, memberId)).toBe(business.owner.uid);
  });
});
