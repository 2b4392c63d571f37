import { HOUR, MINUTE, startOfNextDay, type Instant } from '@/domain/core/time';

import { daysLater } from './schedule';
import type { EventDetails, ReminderKind } from './types';

export const REMINDER_LABELS: Record<ReminderKind, string> = {
  day: 'A day before',
  hour: 'An hour before',
};

export const DEFAULT_REMINDERS: EventDetails['reminders'] = {
  day: {
    isOn: true,
    message: 'Hi {{first_name|there}}, {{event_title}} is tomorrow. We look forward to seeing you.',
  },
  hour: { isOn: true, message: 'Hi {{first_name|there}}, {{event_title}} starts in an hour.' },
};

type Start = Pick<EventDetails, 'startAt' | 'timezone'>;

export function reminderDueAt(kind: ReminderKind, { startAt, timezone }: Start): Instant {
  return kind === 'day' ? daysLater(startAt, timezone, -1) : startAt - HOUR;
}

/** From this moment on, "tomorrow" or "in an hour" would be wrong. */
export function reminderStaleAt(kind: ReminderKind, event: Start): Instant {
  const dueAt = reminderDueAt(kind, event);
  return kind === 'day' ? startOfNextDay(dueAt, event.timezone) : dueAt + 15 * MINUTE;
}
