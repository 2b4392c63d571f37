import { saveSequence } from '@/dev/server/sequences';
import { HOUR } from '@/domain/core/time';

import { email, startEnrolled, startSequence, task, text } from '../support/sequences';

describe('the schedule', () => {
  test('runs each step at enrollment time plus the delays so far', async () => {
    const { wait, got, enrollment } = await startEnrolled([
      email('A'),
      text('B', 2),
      email('C', 3),
    ]);

    await wait(1.9);
    expect(got()).toEqual(['A']);
    await wait(1.1);
    expect(got()).toEqual(['A', 'B']);
    await wait(2);

    expect(got()).toEqual(['A', 'B', 'C']);
    expect(await enrollment()).toMatchObject({ status: 'completed', currentStep: 3 });
  });

  test('sends one message when five schedulers run at once', async () => {
    const { world, got, count } = await startEnrolled([email('A', 1), email('B', 1)]);
    world.clock.advance(HOUR);

    await Promise.all(Array.from({ length: 5 }, world.runMinuteJobs));

    expect(got()).toEqual(['A']);
    expect(await count('step:A:sent')).toBe(1);
  });

  test('counts 24 hours as 24 hours on the night when the clocks change', async () => {
    const { world, contact, enroll, wait } = await startSequence([email('A', 24)]);
    world.clock.set('2027-11-06T09:00:00-04:00');
    await enroll();

    for (const hours of [23, 1, 1]) await wait(hours);

    expect(world.sentTo(contact.email).map(({ at }) => at)).toEqual([
      Date.parse('2027-11-07T13:00Z'),
    ]);
  });

  test('queues a second step with no delay as soon as the first has gone', async () => {
    const { world, got } = await startEnrolled([email('A'), text('B')]);

    await world.deliver();

    expect(got()).toEqual(['A', 'B']);
  });

  test('completes an enrollment as its last message goes, without the scheduler', async () => {
    const { enrollment, count } = await startEnrolled([email('A')]);

    expect(await enrollment()).toMatchObject({ status: 'completed', nextRunAt: null });
    expect([await count('active'), await count('completed')]).toEqual([0, 1]);
  });

  test('leaves an hour between overdue steps after an outage', async () => {
    const { wait, got } = await startEnrolled([email('A', 24), email('B', 24)]);

    await wait(100);
    await wait(0.9);
    expect(got()).toEqual(['A']);

    await wait(0.1);
    expect(got()).toEqual(['A', 'B']);
  });

  test('holds a text that falls due at night until sending hours begin', async () => {
    const { world, contact, wait } = await startEnrolled([text('A', 12)]);

    for (const hours of [12, 9, 1]) await wait(hours);

    expect(world.lastSentTo(contact.phone).at).toBe(Date.parse('2030-01-16T08:00-05:00'));
  });

  test('gives a member a task, and goes on', async () => {
    const steps = [task('A', 0, { body: 'Call {{first_name}}' }), email('B')];
    const { business, got } = await startEnrolled(steps);

    expect(await business.list('tasks')).toMatchObject([
      { title: 'Call Maya', assigneeId: business.owner.uid },
    ]);
    expect(got()).toEqual(['B']);
  });
});

describe('a step that cannot go', () => {
  test('is skipped with its reason, and the rest go on', async () => {
    const onlyIf = { kind: 'tag', tag: 'vip', has: true } as const;
    const steps = [
      text('A'),
      email('B', 0, { onlyIf }),
      email('C', 0, { onlyIf: { ...onlyIf, has: false } }),
    ];
    const { world, business, enroll, enrollment, got, count } = await startSequence(steps);
    const phoneless = await business.addContact({ phone: null });

    await enroll(phoneless);
    await world.deliver();

    const reasons = (await enrollment(phoneless)).history.map(({ skipReason }) => skipReason);
    expect(reasons).toEqual(['No phone number', 'Only if tagged “vip”', null]);
    expect(got(phoneless)).toEqual(['C']);
    expect(await count('step:A:skipped')).toBe(1);
  });

  test('after an opt-out between two steps is neither sent nor retried', async () => {
    const { world, business, contact, sendOverSmtp, enroll, wait, got, count } =
      await startSequence([email('A'), email('B', 1)]);
    sendOverSmtp();
    await enroll();
    await world.deliver();

    await world.postForm(world.lastSentTo(contact.email).headers['list-unsubscribe'].slice(1, -1));
    await wait(1);
    await wait(1);

    expect(got()).toEqual(['A']);
    expect(await business.list('messages')).toHaveLength(1);
    expect([await count('step:A:optedOut'), await count('step:B:skipped')]).toEqual([1, 1]);
  });
});

describe('editing a live sequence', () => {
  const [A, B, C] = [email('A'), email('B', 1), email('C', 1)];

  test('by deleting a sent step makes the following one next, and sends nothing to those who finished', async () => {
    const { business, enroll, republish, wait, got } = await startEnrolled([A, B, C]);
    await wait(1);
    await wait(1);
    const newcomer = await business.addContact();
    await enroll(newcomer);
    await wait(0);

    await republish({ steps: [B, C, email('D', 1)] });
    await wait(1);

    expect(got(newcomer)).toEqual(['A', 'B']);
    expect(got()).toEqual(['A', 'B', 'C']);
  });

  test('by shortening a delay brings the step forward for those who are waiting', async () => {
    const { republish, wait, got } = await startEnrolled([A, email('B', 100)]);

    await republish({ steps: [A, B] });
    await wait(1);

    expect(got()).toEqual(['A', 'B']);
  });

  test('by adding a step reaches someone whose last message was still queued', async () => {
    const { world, enroll, republish, wait, got } = await startSequence([A]);
    await enroll();

    await republish({ steps: [A, B] });
    await world.deliver();
    await wait(1);

    expect(got()).toEqual(['A', 'B']);
  });

  test('by deleting a step withdraws its messages that are still queued', async () => {
    const { enroll, republish, wait, got } = await startSequence([A, B]);
    await enroll();

    await republish({ steps: [B] });
    await wait(0);
    await wait(1);

    expect(got()).toEqual(['B']);
  });

  test('changes nothing until it is published', async () => {
    const { business, sequenceId, wait, got } = await startEnrolled([A, B]);

    await saveSequence(business, { steps: [A, { ...B, subject: 'Unfinished' }] }, sequenceId);
    await wait(1);

    expect(got()).toEqual(['A', 'B']);
  });

  test('by pausing and resuming loses neither those in it nor newcomers', async () => {
    const { business, enroll, setActive, wait, got } = await startEnrolled([A, B, C]);
    const newcomer = await business.addContact();

    await setActive(false);
    await enroll(newcomer);
    await wait(48);
    expect([got(), got(newcomer)]).toEqual([['A'], []]);

    await setActive(true);
    await wait(0);
    expect([got(), got(newcomer)]).toEqual([['A', 'B'], ['A']]);
  });
});
