import { email, startEnrolled, startSequence, text } from '../support/sequences';

// Sequences may use four fifths of the limit.
const ONE_EMAIL_A_DAY = { settings: { dailyEmails: 2 } };

describe('a message that is held up', () => {
  test('fails once with its reason on a 554, while the others go', async () => {
    const { business, contact, enroll, sendOverSmtp, wait, got, count } = await startSequence([
      email('A', 1),
    ]);
    const people = [contact, await business.addContact(), await business.addContact()];
    await Promise.all(people.map((person) => enroll(person)));
    sendOverSmtp().refuse(people[1].email, 554, { times: 1 });

    await wait(1);
    await wait(1);

    expect(people.map(got)).toEqual([['A'], [], ['A']]);
    expect(await business.list('messages', { status: 'failed' })).toMatchObject([
      { tries: 1, reason: expect.stringContaining('Recipient rejected') },
    ]);
    expect([await count('step:A:sent'), await count('step:A:failed')]).toEqual([2, 1]);
  });

  test('is delivered once when a 454 is followed by a 250', async () => {
    const { contact, sendOverSmtp, wait, got } = await startEnrolled([email('A', 1)]);
    sendOverSmtp().refuse(contact.email, 454, { times: 1 });

    await wait(1);
    expect(got()).toEqual([]);
    await wait(0.1);
    await wait(1);

    expect(got()).toEqual(['A']);
  });

  test('is neither overtaken nor crowded by the next step', async () => {
    const { world, wait, got } = await startEnrolled([text('A', 1), email('B', 0.5)]);
    world.standIns.faults.set('telephony', 'down');
    for (const hours of [1, 1]) await wait(hours);
    world.standIns.faults.set('telephony', 'none');

    for (const hours of [1, 0.4]) await wait(hours);
    expect(got()).toEqual(['A']);

    await wait(0.1);
    expect(got()).toEqual(['A', 'B']);
  });

  test('by the daily limit says so, and goes the next day', async () => {
    const { business, enroll, wait, got } = await startEnrolled([email('A')], {}, ONE_EMAIL_A_DAY);
    const second = await business.addContact();
    await enroll(second);

    await wait(1);
    expect(await business.list('messages', { status: 'queued' })).toMatchObject([
      { reason: 'Daily sending limit reached' },
    ]);

    await wait(24);
    expect(got(second)).toEqual(['A']);
  });

  test('until after sending hours waits for the morning', async () => {
    const { world, wait, got } = await startEnrolled([text('A', 9.5)]);
    world.standIns.faults.set('telephony', 'down');
    await wait(9.5);
    world.standIns.faults.set('telephony', 'none');

    await wait(1);
    expect(got()).toEqual([]);

    await wait(11.5);
    expect(got()).toEqual(['A']);
  });
});

describe('a message that is still queued', () => {
  test.each([
    ['Hello?', 'Its sequence stopped first. They replied'],
    ['STOP', 'Opted out of texts'],
  ])('when its contact texts %j is withdrawn, and counts as skipped', async (words, reason) => {
    const { world, business, contact, enroll, got, count } = await startSequence([text('A')]);
    await enroll();

    await business.receiveText(contact.phone, words);
    await world.deliver();

    expect(got()).toEqual([]);
    expect(await business.list('messages', { direction: 'out' })).toMatchObject([
      { status: 'withdrawn', reason },
    ]);
    expect([await count('step:A:skipped'), await count('step:A:failed')]).toEqual([1, 0]);
  });
});

describe('a step that the carrier could not deliver', () => {
  async function startFailed(steps) {
    const running = await startEnrolled(steps);
    const { world, business, contact } = running;
    await world.standIns.telephony.reportStatus(world.lastSentTo(contact.phone), 'failed');
    const [{ id: messageId }] = await business.list('messages');
    return {
      ...running,
      retry: () => business.member.call('retryMessage', { messageId }),
      message: () => business.get('messages', messageId),
    };
  }

  test('counts as sent after a retry, and its enrollment as completed once', async () => {
    const { retry, count } = await startFailed([text('A')]);

    await retry();

    const counts = await Promise.all(['step:A:sent', 'step:A:failed', 'completed'].map(count));
    expect(counts).toEqual([1, 0, 1]);
  });

  test('goes on a retry after a stop, and its enrollment stays stopped', async () => {
    const { business, contact, retry, message, enrollment } = await startFailed([
      text('A'),
      text('B', 1),
    ]);
    await business.receiveText(contact.phone, 'I got nothing from you');

    await retry();

    expect(await message()).toMatchObject({ status: 'sent' });
    expect(await enrollment()).toMatchObject({ status: 'stopped', currentStep: 1 });
  });

  test('fails again on a retry after an opt-out', async () => {
    const { business, contact, retry, message } = await startFailed([text('A')]);
    await business.receiveText(contact.phone, 'STOP');

    await retry();

    expect(await message()).toMatchObject({ status: 'failed', reason: 'Opted out of texts' });
  });

  test('waits for sending hours on a retry at night', async () => {
    const { world, retry, message } = await startFailed([text('A')]);
    world.clock.set('2030-01-15T23:00-05:00');

    await retry();

    expect(await message()).toMatchObject({
      status: 'queued',
      nextTryAt: Date.parse('2030-01-16T08:00-05:00'),
    });
  });

  test('is not credited with a reply', async () => {
    const { business, contact, count } = await startFailed([text('A')]);

    await business.receiveText(contact.phone, 'Hello?');

    expect(await count('step:A:replied')).toBe(0);
  });
});
