import { startWorld } from '../support/world';

async function startWithDraftOf(who) {
  const world = await startWorld();
  const business = await world.createBusiness();
  await business.put('sequences', {
    id: 'draft',
    ownerId: business[who].uid,
    content: { title: 'Hi' },
  });
  const transfer = (by, to) =>
    by.call('transferDraft', { collection: 'sequences', draftId: 'draft', memberId: to.uid });
  const ownerId = async () => (await business.get('sequences', 'draft')).ownerId;
  return { ...business, world, transfer, ownerId };
}

test('a member can hand their draft over', async () => {
  const { world, member, addMember, transfer, ownerId } = await startWithDraftOf('member');
  const teammate = await addMember(world.signIn('teammate@example.com'));

  await transfer(member, teammate);

  expect(await ownerId()).toBe(teammate.uid);
});

test("the workspace Owner can take over a member's draft", async () => {
  const { owner, transfer, ownerId } = await startWithDraftOf('member');

  await transfer(owner, owner);

  expect(await ownerId()).toBe(owner.uid);
});

test("a member cannot take over a teammate's draft", async () => {
  const { member, transfer } = await startWithDraftOf('owner');

  await expect(transfer(member, member)).rejects.toThrow('Only the member who owns this sequence');
});

test('a draft cannot be handed to someone outside the team', async () => {
  const { world, member, transfer } = await startWithDraftOf('member');

  await expect(transfer(member, world.signIn('stranger@example.com'))).rejects.toThrow(
    'not on the team',
  );
});
