import { fillContacts } from '@/dev/bench/harness/fill';
import { publishEvent, registrationPage } from '@/dev/server/events';
import { formPage, publishPage } from '@/dev/server/pages';
import { publishSequence, saveSequence } from '@/dev/server/sequences';
import { DAY, HOUR, MINUTE } from '@/domain/core/time';

import { email, startEnrolled, startSequence, text } from '../support/sequences';

const ANA = { name: 'ana ruiz', email: 'ana@example.com', phone: '+14155550132', smsConsent: 'on' };
const ON_VIP = { triggers: [{ kind: 'tag' as const, tag: 'vip' }] };

async function startWithForm(steps, content = {}, form = {}) {
  const running = await startSequence(steps, content);
  const { world, business, sequenceId } = running;
  const { pageId, url } = await publishPage(business, formPage(form));
  await business.owner.call('linkForm', { pageId, sequenceId });
  async function submit(fields = {}) {
    await world.postForm(url, { ...ANA, ...fields });
    await world.deliver();
  }
  return { ...running, pageId, submit };
}

describe('a form', () => {
  test('is answered without the scheduler, even by a text at night', async () => {
    const { world, submit, got } = await startWithForm([
      text('A', 0, { body: 'Hi {{first_name}}' }),
    ]);
    world.clock.set('2030-01-15T23:30-05:00');

    await submit();

    expect(got(ANA)).toEqual(['Hi Ana']);
  });

  test('sent with its consent box unticked starts no texts, not even through its tags', async () => {
    const { business, contact, submit, got } = await startWithForm(
      [text('A'), email('B')],
      {},
      { tags: ['vip'] },
    );
    await publishSequence(business, { ...ON_VIP, steps: [text('C')] });

    await submit({ email: contact.email, phone: contact.phone, smsConsent: '' });

    expect(got()).toEqual(['B']);
  });

  test.each([
    [false, ['A']],
    [true, ['A', 'A']],
  ])('with re-entry set to %s gives someone who finished %j', async (allowsReentry, expected) => {
    const { submit, wait, got } = await startWithForm([email('A')], { allowsReentry });

    await submit();
    await wait(1);
    await submit();

    expect(got(ANA)).toEqual(expected);
  });

  test('that also adds the trigger tag enrolls once', async () => {
    const { business, submit } = await startWithForm([email('A')], ON_VIP, { tags: ['vip'] });

    await submit();

    expect(await business.list('enrollments')).toHaveLength(1);
  });

  test("cannot be taken from a teammate's sequence on a teammate's page", async () => {
    const { business, pageId } = await startWithForm([email('A')]);
    await saveSequence({ ...business, owner: business.member }, {}, 'mine');

    const taking = business.member.call('linkForm', { pageId, sequenceId: 'mine' });

    await expect(taking).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

test('a tag starts its sequence however it is typed', async () => {
  const { world, business, got } = await startSequence([email('A')], ON_VIP);

  const tagged = await business.addContact({ tags: [' #VIP '] });
  await world.deliver();

  expect(got(tagged)).toEqual(['A']);
});

describe('an event', () => {
  async function startWithEvent(contentFor, form = {}) {
    const running = await startSequence([email('A', 1)]);
    const { world, business, contact } = running;
    const { eventId, url } = await publishEvent(business, {}, registrationPage('Open day', form));
    await running.republish(contentFor({ kind: 'registered', eventId }));
    async function register() {
      await world.postForm(url, { name: contact.name, email: contact.email });
      await world.deliver();
    }
    return { ...running, register };
  }

  const seeYouThere = (rule) => ({
    triggers: [rule],
    steps: [email('A', 0, { subject: '{{event_title}} is {{event_place}}' })],
  });

  test("fills the event's fields for someone who registers", async () => {
    const { register, got } = await startWithEvent(seeYouThere);

    await register();

    expect(got()).toContain('Open day is Online');
  });

  test('is not spoken of to someone who has no registration', async () => {
    const { enroll, enrollment } = await startWithEvent(seeYouThere);

    await enroll();

    expect((await enrollment()).history).toMatchObject([
      { skipReason: 'Not registered for an event' },
    ]);
  });

  test('ends the invitations for someone who registers', async () => {
    const { enroll, register, enrollment } = await startWithEvent((rule) => ({ goals: [rule] }));
    await enroll();

    await register();

    expect(await enrollment()).toMatchObject({ stopReason: 'goal' });
  });

  test('whose form adds the tag that starts its invitations invites nobody who registers', async () => {
    const invitations = (rule) => ({ ...ON_VIP, goals: [rule] });
    const { register, enrollments } = await startWithEvent(invitations, { tags: ['vip'] });

    await register();

    expect(await enrollments()).toEqual([]);
  });

  test('keeps someone who has a seat out of its invitations, until it is over', async () => {
    const { world, enroll, register, enrollments } = await startWithEvent((rule) => ({
      goals: [rule],
    }));
    await register();

    await expect(enroll()).rejects.toThrow('has already reached its goal');

    world.clock.advance(30 * DAY);
    await enroll();
    expect(await enrollments()).toHaveLength(1);
  });
});

describe('enrolling by hand', () => {
  test('five times at once makes one enrollment', async () => {
    const { enroll, enrollments, count } = await startSequence([email('A'), email('B', 1)]);

    await Promise.allSettled(Array.from({ length: 5 }, () => enroll()));

    expect(await enrollments()).toHaveLength(1);
    expect(await count('active')).toBe(1);
  });

  test('is refused for someone who is in the sequence', async () => {
    const { enroll } = await startEnrolled([email('A', 1)]);

    await expect(enroll()).rejects.toThrow('Maya Chen is already in this sequence');
  });

  test('is refused for someone who has reached its goal', async () => {
    const { business, enroll } = await startSequence([email('A')], { goals: ON_VIP.triggers });

    await expect(enroll(await business.addContact({ tags: ['vip'] }))).rejects.toThrow(
      'reached its goal',
    );
  });

  test('takes someone who has finished through it again', async () => {
    const { enroll, wait, got } = await startEnrolled([email('A')]);

    await enroll();
    await wait(0);

    expect(got()).toEqual(['A', 'A']);
  });
});

describe('enrolling a group', () => {
  const LEADS = { requestId: 'leads', group: { kind: 'stage', stage: 'lead' } } as const;

  test('reaches each of its members once, across pages, and nobody else', async () => {
    const { world, business, sequenceId, count } = await startSequence([email('A', 24)]);
    const createdAt = world.clock.now();
    await fillContacts(await business.tenant(), 112, (index) => ({
      createdAt,
      tags: index < 110 ? ['vip'] : [],
      deletedAt: index === 0 ? createdAt : null,
    }));

    await business.member.call('enrollGroup', {
      requestId: 'vips',
      sequenceId,
      group: ON_VIP.triggers[0],
    });
    world.clock.advance(MINUTE);
    await world.runMinuteJobs();

    expect(await count('active')).toBe(109);
  });

  test('is not held up by one bad record', async () => {
    const { business, contact, sequenceId, count } = await startSequence([email('A')]);
    await business.put('contacts', { ...contact, id: 'has-no-conversation' });

    await business.member.call('enrollGroup', { ...LEADS, sequenceId });

    expect(await count('active')).toBe(1);
  });

  test('starts at the chosen time', async () => {
    const { world, business, sequenceId, wait, got } = await startSequence([email('A')]);

    await business.member.call('enrollGroup', {
      ...LEADS,
      sequenceId,
      startsAt: world.clock.now() + 2 * HOUR,
    });
    await wait(1);
    expect(got()).toEqual([]);

    await wait(1);
    expect(got()).toEqual(['A']);
  });

  test('leaves out whoever has been through the sequence', async () => {
    const { business, sequenceId, enrollments } = await startEnrolled([email('A')]);

    await business.member.call('enrollGroup', { ...LEADS, sequenceId });

    expect(await enrollments()).toHaveLength(1);
  });

  test('is refused for a time in the past', async () => {
    const { world, business, sequenceId } = await startSequence([email('A')]);

    const request = business.member.call('enrollGroup', {
      ...LEADS,
      sequenceId,
      startsAt: world.clock.now() - DAY,
    });

    await expect(request).rejects.toMatchObject({ details: { field: 'startsAt' } });
  });
});
