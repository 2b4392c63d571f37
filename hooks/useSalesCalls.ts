import { useState } from 'react';

import { bookingSchema, outcomeSchema } from '@/domain/calendar/callables';
import { suggestedStart } from '@/domain/calendar/slots';
import type { SalesCall } from '@/domain/calendar/types';
import { dayOf, type Day } from '@/domain/core/time';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useFormat, useNow } from './core/useFormat';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useCalendarDay } from './useCalendar';

export function useSalesCall(salesCallId: string) {
  return useDocument('salesCalls', salesCallId);
}

/** A call stays with a member who leaves, since anyone who took it over might be busy then. */
export function useHasMemberLeft({ memberId }: SalesCall): boolean {
  const member = useDocument('members', memberId).value;
  return member === null || member?.status === 'removed';
}

export interface BookingStart {
  /** The call to move. Without one, the form books a new call. */
  booked?: SalesCall;
  contactId?: string;
  day?: Day;
}

export function useBookingForm({ booked, contactId = '', day }: BookingStart) {
  const call = useServer();
  const format = useFormat();
  const navigator = useNavigator();
  const now = useNow();
  const { workspace, member } = useSession();
  const { setDay } = useCalendarDay();
  const [salesCallId] = useState(() => booked?.id ?? newId());
  const initial = booked ?? {
    contactId,
    memberId: member.id,
    startAt: suggestedStart(day, workspace.timezone, now),
    durationMin: 30,
    notes: '',
  };
  return useSchemaForm(
    bookingSchema,
    initial,
    async (booking) => {
      await call(booked ? 'moveSalesCall' : 'bookSalesCall', { salesCallId, ...booking });
      setDay(dayOf(booking.startAt, workspace.timezone));
      navigator.back();
      showDone(`Call ${booked ? 'saved' : 'booked'}: ${format.dateTime(booking.startAt)}`);
    },
    { followsInitial: Boolean(booked) },
  );
}

export function useOutcomeForm({ id: salesCallId, outcome, notes }: SalesCall) {
  const call = useServer();
  const navigator = useNavigator();
  const initial = { outcome: outcome === 'scheduled' ? 'completed' : outcome, notes } as const;
  return useSchemaForm(
    outcomeSchema,
    initial,
    async (result) => {
      await call('setSalesCallOutcome', { salesCallId, ...result });
      navigator.back();
      showDone('Outcome saved');
    },
    { followsInitial: true },
  );
}

export function useRemoveSalesCall({ id: salesCallId, contactName }: SalesCall) {
  const call = useServer();
  const navigator = useNavigator();
  const question = {
    title: 'Remove this call?',
    message: `No message is sent, so let ${contactName} know yourself.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  };
  return useConfirmedAction(question, async () => {
    await call('removeSalesCall', { salesCallId });
    navigator.back();
    showDone('Call removed');
  });
}
