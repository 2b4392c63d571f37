import { screen } from '@testing-library/react-native';

import { DAY } from '@/domain/core/time';

import { expectText, openApp, openSection, pickDate, tap, typeInto } from './support/app';
import { createBusiness } from './support/business';

test('a task is listed under its due date until it is ticked off', async () => {
  const business = await createBusiness({ hasNumber: false });
  await openApp(await business.addMember());
  await openSection('Tasks');

  await tap('New task');
  await typeInto('Title', 'Send the quote');
  await pickDate('Due date', Date.now() - 2 * DAY);
  await tap('Save task');
  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();

  await tap('Done: Send the quote');

  await expectText('Task done');
  await expectText('Nothing to do');
  expect(await business.list('tasks')).toMatchObject([{ done: true }]);
});

test("saving a task keeps a teammate's change to a field that was left alone", async () => {
  const business = await createBusiness({ hasNumber: false });
  const member = await business.addMember();
  const task = { taskId: 'quote', assigneeId: member.uid, dueAt: Date.now() };
  await business.owner.call('saveTask', { ...task, title: 'Send the quote' });
  await openApp(member);
  await openSection('Tasks');
  await tap('Send the quote');
  await tap('High');
  await business.owner.call('saveTask', { ...task, title: 'Send the new quote' });
  await expectText('Send the new quote');

  await tap('Save task');

  await expectText('Task saved');
  expect(await business.get('tasks', 'quote')).toMatchObject({
    title: 'Send the new quote',
    priority: 'high',
  });
});
