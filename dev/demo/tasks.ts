import type { Priority } from '@/domain/tasks/types';
import { idFrom } from '@/functions/src/core/tokens';

import { contactIdOf, type Demo } from './core/demo';
import type { DemoName } from './core/people';

interface DemoTask {
  title: string;
  /** Counted from today. */
  day: number;
  contact?: DemoName;
  priority?: Priority;
  done?: boolean;
}

const OWNER_TASKS: DemoTask[] = [
  { title: 'Renew the van insurance', day: -6, done: true },
  { title: 'Measure the balcony', day: -4, contact: 'Elena Petrova', done: true },
  { title: 'Send the revised rooftop estimate', day: -1, contact: 'Priya Nair', priority: 'high' },
  { title: 'Sketch two options for the backyard', day: 0, contact: 'Maya Chen', priority: 'high' },
  { title: 'Confirm the planter sizes', day: 0, contact: 'Sofia Moreno' },
  { title: 'Order bluestone samples', day: 2, contact: 'Daniel Kim' },
  { title: 'Choose photos for the spring newsletter', day: 9, priority: 'low' },
];

const MEMBER_TASKS: DemoTask[] = [
  { title: 'Drop off the care guide', day: -3, contact: 'Tom Becker', done: true },
  { title: 'Call back about a site visit', day: -2, contact: 'Omar Haddad', priority: 'high' },
  { title: 'Email the native plant list', day: 0, contact: 'Hannah Walsh' },
  { title: 'Book the next pruning visit', day: 1, contact: 'Grace Okafor' },
  { title: 'Have the mower serviced', day: 6, priority: 'low' },
];

async function addTask(demo: Demo, assigneeId: string, task: DemoTask) {
  const taskId = idFrom('demo', task.title);
  await demo.owner.call('saveTask', {
    taskId,
    assigneeId,
    title: task.title,
    dueAt: demo.day(task.day),
    contactId: task.contact ? contactIdOf(task.contact) : null,
    priority: task.priority ?? 'normal',
  });
  if (task.done) await demo.put('tasks', { ...(await demo.get('tasks', taskId)), done: true });
}

/** The sequences have been making tasks for weeks, and a real team would have done the old ones. */
async function finishOldTasks(demo: Demo) {
  const old = (await demo.list('tasks')).filter(({ dueAt }) => dueAt < demo.day(-2));
  for (const task of old) await demo.put('tasks', { ...task, done: true });
}

export async function seedTasks(demo: Demo) {
  await finishOldTasks(demo);
  await demo.goTo(demo.day(-7));
  for (const task of OWNER_TASKS) await addTask(demo, demo.owner.uid, task);
  for (const task of MEMBER_TASKS) await addTask(demo, demo.member.uid, task);
}
