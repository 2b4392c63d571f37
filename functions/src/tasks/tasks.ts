import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { mayEditTask } from '@/domain/tasks/rules';
import type { Task } from '@/domain/tasks/types';

import { readContact } from '../contacts/records';
import { atomically } from '../core/changes';
import { doc, exists, read } from '../core/documents';
import type { Caller } from '../core/server';
import { readActiveMember } from '../workspaces/members';

async function readTaskToEdit(caller: Caller, taskId: string) {
  const seen = await read(doc(caller, 'tasks', taskId));
  const task = seen.data();
  if (task && !mayEditTask(task, caller.member)) {
    const message = 'Only its assignee, its author or the Owner can change this task';
    throw new Refusal('permission-denied', message);
  }
  return seen;
}

/** A task that is already about a deleted contact can still be edited. */
async function contactNameFor(caller: Caller, contactId: string | null, before?: Task) {
  if (!contactId) return null;
  if (contactId === before?.contactId) return before.contactName;
  return (await readContact(caller, contactId)).data().name;
}

export function saveTask(caller: Caller, { taskId, ...fields }: InputOf<'saveTask'>) {
  return atomically(caller, async (changes) => {
    const seen = await readTaskToEdit(caller, taskId);
    const [contactName, assignee] = await Promise.all([
      contactNameFor(caller, fields.contactId, seen.data()),
      readActiveMember(caller, fields.assigneeId),
    ]);
    changes.setSeen(seen, {
      id: taskId,
      authorId: caller.member.id,
      sequenceName: null,
      done: false,
      createdAt: caller.now(),
      ...seen.data(),
      ...fields,
      contactName,
      ownerId: assignee.id,
    });
  });
}

export function deleteTask(caller: Caller, { taskId }: InputOf<'deleteTask'>) {
  return atomically(caller, async (changes) => {
    const seen = await readTaskToEdit(caller, taskId);
    if (exists(seen)) changes.deleteSeen(seen);
  });
}
