import { useDeferredValue, useState } from 'react';

import { countOf } from '@/domain/core/text';
import { guestSearchQuery, guestsQuery } from '@/domain/events/queries';
import { groupMessageSchema, walkInSchema } from '@/domain/events/schemas';
import type { GuestStatus, LiveEvent, Registration } from '@/domain/events/types';
import { copyText } from '@/services/clipboard';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirm } from './core/useConfirm';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useKeptState } from './core/useKeptState';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useCsvExport } from './useCsvExport';

export function useRegistration(registrationId: string) {
  return useDocument('registrations', registrationId);
}

/** The group that the guest list shows, which is also the one that a message starts out for. */
export function useGuestGroup({ id, isPast, counts }: LiveEvent) {
  const firstGroup = isPast && counts.going === 0 ? 'attended' : 'going';
  return useKeptState<GuestStatus>(`guests.group ${id}`, firstGroup);
}

export function useGuestList(event: LiveEvent) {
  const eventId = event.id;
  const [group, setGroup] = useGuestGroup(event);
  const [search, setSearch] = useKeptState(`guests.search ${eventId}`, '');
  const searchQuery = guestSearchQuery(eventId, useDeferredValue(search));
  const guests = useList(searchQuery ?? guestsQuery(eventId, group));
  return { guests, group, setGroup, search, setSearch, isSearching: searchQuery !== null };
}

export function useGuestListActions({ id: eventId, title }: LiveEvent) {
  const call = useServer();
  return {
    exportCsv: useCsvExport(`${title} guests`, () => call('exportGuests', { eventId })),
    addContact: useAction(async (contactId: string) => {
      const { status } = await call('addGuest', { eventId, contactId });
      showDone(
        status === 'waiting' ? "Event full: they're on the waitlist" : "They're on the guest list",
      );
    }),
  };
}

export function useGuestActions({ id: registrationId, contactName, status }: Registration) {
  const call = useServer();
  return {
    copyTicketLink: useAction(async () => {
      copyText('Ticket link', await call('getTicketLink', { registrationId }));
    }),
    cancel: useConfirmedAction(
      {
        title: `Cancel ${contactName}'s registration?`,
        message:
          status === 'waiting'
            ? 'They are told, and lose their place in line.'
            : 'They are told, and their seat can go to someone else.',
        confirmLabel: 'Cancel it',
        cancelLabel: 'Keep it',
        isDestructive: true,
      },
      () => call('cancelGuest', { registrationId }),
    ),
  };
}

export function useWalkInForm(eventId: string) {
  const call = useServer();
  const navigator = useNavigator();
  return useSchemaForm(walkInSchema, { name: '', phone: '', email: '' }, async (person) => {
    await call('addWalkIn', { eventId, ...person });
    showDone(`${person.name} is checked in`);
    navigator.back();
  });
}

export function useGroupMessageForm({ id: eventId, counts }: LiveEvent, group: GuestStatus) {
  const call = useServer();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const [messageId] = useState(newId);
  const initial = { group, channel: 'email', subject: '', body: '' } as const;
  return useSchemaForm(groupMessageSchema, initial, async (message) => {
    const title = `Send this to ${countOf(counts[message.group], 'guest')}?`;
    if (!(await confirm({ title, confirmLabel: 'Send' }))) return;
    await call('messageGuests', { eventId, messageId, ...message });
    showDone('Your message is on its way');
    navigator.back();
  });
}
