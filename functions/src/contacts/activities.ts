import { randomUUID } from 'node:crypto';

import type { Activity } from '@/domain/contacts/types';

import type { Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';

type NewActivity = Pick<Activity, 'contactId' | 'kind' | 'title'> & Partial<Activity>;

/** Adds an entry to a contact's timeline. */
export function logActivity(tenant: Tenant, changes: Changes, entry: NewActivity) {
  const activity = {
    id: randomUUID(),
    detail: '',
    targetId: null,
    createdAt: tenant.now(),
    ...entry,
  };
  changes.set(doc(tenant, 'activities', activity.id), activity);
}
