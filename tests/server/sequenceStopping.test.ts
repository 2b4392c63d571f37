import { publishSequence, signal } from '@/dev/server/sequences';

import { email, startEnrolled, text } from '../support/sequences';

const STEPS = [email('A'), email('B', 24), email('C', 24)];

describe('an enrollment stops', () => {
  test('on a reply by email, which counts for the last step they got', async () => {
    const { business, contact, wait, got, count } = await startEnrolled(STEPS);

    await business.receiveEmail({ from: contact.email, subject: 'Re: A', text: 'Yes' });
    await business.receiveText(contact.phone, 'Did you get my email?');
    await wait(24);

    expect(got()).toEqual(['A']);
    const counts = await Promise.all(['active', 'stopped:replied', 'step:A:replied'].map(count));
    expect(counts).toEqual([0, 1, 1]);
  });

  test('on STOP only if its sequence has texts', async () => {
    const { business, contact, enrollments } = await startEnrolled(STEPS);
    const sequenceId = await publishSequence(business, { steps: [email('D', 1), text('E', 1)] });
    await business.owner.call('enrollContact', {
      requestId: 'second',
      sequenceId,
      contactId: contact.id,
    });

    await business.receiveText(contact.phone, 'Stop');

    expect(await enrollments()).toMatchObject([{ status: 'active' }, { stopReason: 'optedOut' }]);
  });

  test('when its contact is deleted', async () => {
    const { business, contact, enrollment } = await startEnrolled(STEPS);

    await business.member.call('deleteContact', { contactId: contact.id });

    expect(await enrollment()).toMatchObject({ status: 'stopped', stopReason: 'contactDeleted' });
  });

  test('when its sequence is deleted', async () => {
    const { business, sequenceId, enrollment } = await startEnrolled(STEPS);

    await business.owner.call('deleteSequence', { sequenceId });

    expect(await enrollment()).toMatchObject({ status: 'stopped', stopReason: 'sequenceDeleted' });
  });

  test('when its contact passes the stage that is its goal', async () => {
    const goals = [{ kind: 'stage', stage: 'qualified' } as const];
    const { business, contact, enrollment } = await startEnrolled(STEPS, { goals });

    await business.member.call('setContactStage', { contactId: contact.id, stage: 'customer' });

    expect(await enrollment()).toMatchObject({ stopReason: 'goal' });
  });

  test.each([
    ['paid', 'bookedCall'],
    ['bookedCall', 'paid'],
  ] as const)('on its goal %s, and not on %s', async (goal, other) => {
    const { business, contact, enrollment } = await startEnrolled(STEPS, {
      goals: [{ kind: goal }],
    });

    await signal(business, contact.id, { kind: other });
    expect(await enrollment()).toMatchObject({ status: 'active' });

    await signal(business, contact.id, { kind: goal });
    expect(await enrollment()).toMatchObject({ stopReason: 'goal' });
  });

  test('for the one of two merged contacts who was less far along', async () => {
    const { business, contact, enroll, wait, enrollments } = await startEnrolled(STEPS);
    await wait(24);
    const twin = await business.addContact();
    await enroll(twin);

    await business.owner.call('mergeContacts', { contactId: contact.id, survivorId: twin.id });

    expect(await enrollments(twin)).toMatchObject([
      { status: 'active', currentStep: 2 },
      { stopReason: 'merged' },
    ]);
  });
});

test('an out-of-office is no reply', async () => {
  const { business, contact, wait, got } = await startEnrolled(STEPS);
  const headers = { 'Auto-Submitted': 'auto-replied' };

  await business.receiveEmail({ from: contact.email, subject: 'Away', text: 'Back soon', headers });
  await wait(24);

  expect(got()).toEqual(['A', 'B']);
});

describe('continuing after a reply', () => {
  async function startReplied(content = {}) {
    const running = await startEnrolled(STEPS, content);
    await running.business.receiveText(running.contact.phone, 'Tell me more');
    const { id: enrollmentId } = await running.enrollment();
    return {
      ...running,
      carryOn: () => running.business.member.call('continueEnrollment', { enrollmentId }),
    };
  }

  test('sends the overdue step, and keeps the spacing of the rest', async () => {
    const { carryOn, wait, got, count } = await startReplied();
    await wait(240);

    await carryOn();
    await wait(0);
    await wait(23);
    expect(got()).toEqual(['A', 'B']);

    await wait(1);
    expect(got()).toEqual(['A', 'B', 'C']);
    expect([await count('stopped'), await count('completed')]).toEqual([0, 1]);
  });

  test('is refused once they have reached the goal', async () => {
    const { business, contact, carryOn } = await startReplied({ goals: [{ kind: 'paid' }] });

    await signal(business, contact.id, { kind: 'paid' });

    await expect(carryOn()).rejects.toThrow('can no longer be resumed');
  });

  test('is refused once they have been enrolled again', async () => {
    const { enroll, carryOn } = await startReplied();

    await enroll();

    await expect(carryOn()).rejects.toThrow('can no longer be resumed');
  });
});
