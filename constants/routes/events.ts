import type { GuestStatus } from '@/domain/events/types';

export type EventRoutes = {
  EventDetail: { eventId: string };
  /** With `copyOf`, a new event starts as a repeat of that one. */
  NewEvent: { copyOf?: string };
  EditEvent: { eventId: string };
  CheckIn: { eventId: string };
  WalkIn: { eventId: string };
  MessageGuests: { eventId: string; group: GuestStatus };
};
