import type { PillProps } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Instant } from '@/domain/core/time';
import { awaitsAttendance } from '@/domain/events/attendance';
import { availabilityOf, isOn, type Availability } from '@/domain/events/seats';
import { GUEST_STATUS_LABELS, type GuestStatus, type LiveEvent } from '@/domain/events/types';

export const GUEST_TONES: Record<GuestStatus, Tone> = {
  going: 'blue',
  waiting: 'amber',
  attended: 'green',
  noShow: 'red',
  cancelled: 'grey',
};

const AVAILABILITY_PILLS: Record<Availability, PillProps> = {
  open: { label: 'Open', tone: 'green' },
  waitlist: { label: 'Full', tone: 'amber' },
  full: { label: 'Full', tone: 'amber' },
  closed: { label: 'Closed', tone: 'grey' },
  past: { label: 'Ended', tone: 'grey' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

export function guestPill(status: GuestStatus): PillProps {
  return { label: GUEST_STATUS_LABELS[status], tone: GUEST_TONES[status] };
}

export function eventPill(event: LiveEvent | null, now: Instant): PillProps {
  if (!event) return { label: 'Draft', tone: 'grey' };
  if (awaitsAttendance(event, now)) return { label: 'Who came?', tone: 'amber' };
  if (isOn(event, now) && now >= event.startAt) return { label: 'On now', tone: 'blue' };
  return AVAILABILITY_PILLS[availabilityOf(event, now)];
}
