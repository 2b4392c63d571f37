import { formPage, PHONE_BROWSER } from '@/dev/server/pages';
import { question } from '@/domain/pages/templates/parts';

import { ANN, startWithPage } from '../support/pages';

const PHONE = '+14155550132';

async function customerSubmitsPhone() {
  const { business, submit } = await startWithPage();
  const { id: contactId } = await business.addContact({ ...ANN, phone: null });
  await business.owner.call('setContactStage', { contactId, stage: 'customer' });
  await submit({ phone: PHONE, smsConsent: 'on' });
  const [submission] = await business.list('submissions');
  return {
    business,
    contact: () => business.get('contacts', contactId),
    accept: () =>
      business.member.call('acceptSubmittedAddress', {
        submissionId: submission?.id,
        field: 'phone',
      }),
  };
}

test("a view counts in all, on the business's day and for its source, with no cookie", async () => {
  const { world, business, url } = await startWithPage();
  world.clock.set(Date.parse('2030-01-16T03:00Z'));

  const headers = { ...PHONE_BROWSER, referer: 'https://www.google.com/' };
  const response = await world.fetch(url, { headers });

  expect(response.headers.get('set-cookie')).toBeNull();
  expect(await business.list('pageStats')).toMatchObject([{ views: 1, signUps: 0 }]);
  expect(await business.list('pageDays')).toMatchObject([{ views: 1, day: '2030-01-15' }]);
  expect(await business.list('pageSources')).toMatchObject([{ views: 1, source: 'google.com' }]);
});

test('bots, link previews, prefetches and the team are not views', async () => {
  const { world, business, url } = await startWithPage();

  await world.fetch(url, { headers: { 'user-agent': 'Googlebot/2.1' } });
  await world.fetch(url, { headers: { 'user-agent': 'facebookexternalhit/1.1' } });
  await world.fetch(url, { headers: { ...PHONE_BROWSER, purpose: 'prefetch' } });
  await world.fetch(`${url}?preview`, { headers: PHONE_BROWSER });

  expect(await business.list('pageStats')).toEqual([]);
});

test('a crowd of views is counted exactly', async () => {
  const { world, business, url } = await startWithPage();

  await Promise.all(Array.from({ length: 20 }, () => world.fetch(url, { headers: PHONE_BROWSER })));

  expect(await business.list('pageStats')).toMatchObject([{ views: 20 }]);
});

test('a crowd of sign-ups is counted exactly', async () => {
  const { business, submit } = await startWithPage();

  await Promise.all(Array.from({ length: 30 }, (_, n) => submit({ email: `${n}@example.com` })));

  expect(await business.list('pageStats')).toMatchObject([{ signUps: 30 }]);
});

test('the export has a column for each question, and no cell that a spreadsheet would run', async () => {
  const form = formPage({ questions: [question('long', 'Plans')] });
  const { business, pageId, submit } = await startWithPage(form);
  await submit({ name: '=1+1', 'question-plans': 'A "big" patio,\r\nsoon' });

  const csv = await business.member.call('exportSubmissions', { pageId });

  expect(csv.trim().split('\r\n')).toEqual([
    '"Submitted","Name","Email","Phone","Source","Text consent","Consent wording","Plans"',
    `"2030-01-15 10:00","'=1+1","ann@example.com",,"Direct",,,"A ""big"" patio,\nsoon"`,
  ]);
});

test("a customer's new phone waits until a member accepts it, and brings its consent", async () => {
  const { contact, accept } = await customerSubmitsPhone();
  expect(await contact()).toMatchObject({ phone: null });

  await accept();

  expect(await contact()).toMatchObject({ phone: PHONE, smsConsent: 'given' });
});

test('a phone that another contact has cannot be accepted', async () => {
  const { business, accept } = await customerSubmitsPhone();
  await business.addContact({ phone: PHONE });

  await expect(accept()).rejects.toThrow('Another contact already has this phone');
});
