import type { Contact } from '@/domain/contacts/types';
import { tidyLine, truncate } from '@/domain/core/text';
import { MAX_TASK_TITLE_LENGTH } from '@/domain/tasks/types';

import type { Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';
import { firstActiveOrOwner } from '../workspaces/members';

interface SequenceTask {
  /** From the enrollment and step, so that staging it twice conflicts. */
  id: string;
  title: string;
  /** Null for the contact's member in charge. */
  assigneeId: string | null;
  contact: Contact;
  sequenceName: string;
}

/** Stages a sequence's task, due today. If its assignee has left, someone else still gets it. */
export async function stageTask(tenant: Tenant, changes: Changes, task: SequenceTask) {
  const { id, contact, sequenceName } = task;
  const assignee = await firstActiveOrOwner(tenant, [task.assigneeId, contact.ownerMemberId]);
  const now = tenant.now();
  changes.create(doc(tenant, 'tasks', id), {
    id,
    title: truncate(tidyLine(task.title), MAX_TASK_TITLE_LENGTH),
    assigneeId: assignee.id,
    ownerId: assignee.id,
    authorId: null,
    sequenceName,
    contactId: contact.id,
    contactName: contact.name,
    dueAt: now,
    priority: 'normal',
    done: false,
    createdAt: now,
  });
}
