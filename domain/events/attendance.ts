import { isId } from '@/domain/core/fields';
import { fold, tidyLine } from '@/domain/core/text';
import { MINUTE, type Instant } from '@/domain/core/time';

import { holdsSeat } from './seats';

import type { GuestStatus, LiveEvent, Registration } from './types';

const TICKET_PREFIX = 'tendril-ticket';
const EARLIEST_JOIN = 30 * MINUTE;

export const MAX_DOOR_LIST = 2500;

type Ticket = Pick<Registration, 'id' | 'eventId'>;

/** What a ticket's QR code holds. It is not the personal link, so a photo of it cancels nothing. */
export function ticketCodeOf({ eventId, id }: Ticket): string {
  return [TICKET_PREFIX, eventId, id].join(':');
}

export function parseTicketCode(code: string): Ticket | null {
  const [prefix, eventId = '', id = ''] = code.trim().split(':');
  return prefix === TICKET_PREFIX && isId(eventId) && isId(id) ? { eventId, id } : null;
}

/** As little as the door needs of a guest, so that thousands fit in the saved copy. */
export interface DoorGuest {
  id: string;
  name: string;
  status: GuestStatus;
}

export function doorGuestOf(guest: Pick<Registration, 'id' | 'contactName' | 'status'>): DoorGuest {
  return { id: guest.id, name: guest.contactName, status: guest.status };
}

/** Stands in for the server's lists without a connection: the seated, or whoever matches. */
export function searchDoorList(guests: DoorGuest[], typed: string): DoorGuest[] {
  const wanted = fold(tidyLine(typed));
  return guests
    .map((guest) => ({ guest, key: fold(guest.name) }))
    .filter(({ guest, key }) => (wanted ? key.includes(wanted) : holdsSeat(guest.status)))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ guest }) => guest);
}

export type Verdict =
  | 'welcome'
  | 'alreadyIn'
  | 'waiting'
  | 'cancelled'
  | 'otherEvent'
  | 'unknown'
  /** For this event, but the device is offline and does not have the guest. */
  | 'unconfirmed';

export interface Scan {
  verdict: Verdict;
  name: string | null;
  /** When they were checked in before. */
  attendedAt: Instant | null;
}

/** What the door makes of a guest who arrives with this status. */
export const VERDICTS: Record<GuestStatus, Verdict> = {
  going: 'welcome',
  noShow: 'welcome',
  attended: 'alreadyIn',
  waiting: 'waiting',
  cancelled: 'cancelled',
};

/** Whether pressing Join now counts as having come. */
export function isJoiningTime({ startAt, endAt }: LiveEvent, now: Instant): boolean {
  return now >= startAt - EARLIEST_JOIN && now < endAt;
}

export function mayFinishAttendance(event: LiveEvent, now: Instant): boolean {
  return event.cancelledAt === null && event.attendanceFinishedAt === null && now >= event.startAt;
}

/** Whether the event is over, and nobody has yet said who stayed away. */
export function awaitsAttendance(event: LiveEvent, now: Instant): boolean {
  return mayFinishAttendance(event, now) && now >= event.endAt && event.counts.going > 0;
}
