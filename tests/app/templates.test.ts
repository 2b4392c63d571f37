import { screen, waitFor } from '@testing-library/react-native';

import { expectText, openApp, openSection, tap, typeInto } from './support/app';
import { createBusiness } from './support/business';

async function openTemplates() {
  const business = await createBusiness({ hasNumber: false });
  await openApp(business.owner);
  await openSection('Templates');
  return business;
}

async function copyAnEmail() {
  const business = await openTemplates();
  await tap('Email');
  await tap('After a quote');
  await tap('Use');
  await expectText('Copied to your templates');
  return business;
}

test('"Use" turns a funnel into a page and a sequence of your own, linked', async () => {
  const business = await openTemplates();

  await tap('Book consultations');
  await tap('Use');

  await expectText(/are yours/);
  const [page] = await business.list('pages', { ownerId: business.owner.uid });
  const [sequence] = await business.list('sequences', { ownerId: business.owner.uid });
  expect(await business.get('formLinks', page.id)).toMatchObject({ sequenceId: sequence.id });
});

test("a funnel's page warns that its sequence is a draft, and leads to it", async () => {
  await openTemplates();
  await tap('Book consultations');
  await tap('Use');

  await tap(/It sends nothing until it is activated/);

  await expectText('Draft · 4 steps over 8 days');
});

test('"Use" copies an email into your own templates, where it can be edited', async () => {
  const business = await copyAnEmail();

  await tap('Edit');
  await typeInto('Template name', 'Nudge');
  await tap('Save template');

  await waitFor(async () =>
    expect(await business.list('templates')).toMatchObject([
      { name: 'Nudge', ownerId: business.owner.uid },
    ]),
  );
});

test('an open form follows a change made elsewhere, except in the fields that were typed in', async () => {
  const business = await copyAnEmail();
  const [{ id }] = await business.list('templates');
  await tap('Edit');
  await typeInto('Template name', 'Nudge');

  await business.put('templates', id, { name: 'Renamed', subject: 'Still thinking?' });

  expect(await screen.findByDisplayValue('Still thinking?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nudge')).toBeOnTheScreen();
});

test('a deleted template comes back with Undo', async () => {
  const business = await copyAnEmail();
  await tap('Delete template');
  await expectText('Template deleted');
  expect(await business.list('templates')).toEqual([]);

  await tap('Undo');

  await expectText('Yours');
});
