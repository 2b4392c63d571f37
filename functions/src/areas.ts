import type { Callables } from '@/domain/callables';

import { calendarArea } from './calendar/area';
import { callsArea } from './calls/area';
import { contactsArea } from './contacts/area';
import type { Handlers } from './core/area';
import { draftsArea } from './drafts/area';
import { eventsArea } from './events/area';
import { messagesArea } from './messages/area';
import { pagesArea } from './pages/area';
import { paymentsArea } from './payments/area';
import { reviewsArea } from './reviews/area';
import { sequencesArea } from './sequences/area';
import { socialArea } from './social/area';
import { tasksArea } from './tasks/area';
import { teamArea } from './team/area';
import { templatesArea } from './templates/area';
import { workspacesArea } from './workspaces/area';

/** Pages come last, since `/{workspace}/{page}` would match other areas' addresses. */
export const areas = [
  calendarArea,
  callsArea,
  contactsArea,
  draftsArea,
  eventsArea,
  messagesArea,
  paymentsArea,
  reviewsArea,
  sequencesArea,
  socialArea,
  tasksArea,
  teamArea,
  templatesArea,
  workspacesArea,
  pagesArea,
];

export const handlers: Handlers<Callables> = Object.assign(
  {},
  ...areas.map((area) => area.handlers),
);
