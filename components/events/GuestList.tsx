import { useState } from 'react';

import { ContactPicker } from '@/components/contacts/ContactField';
import {
  Avatar,
  Chip,
  ChipRow,
  Column,
  IconButton,
  ListCard,
  PagedList,
  Row,
  SearchField,
} from '@/components/ui';
import { tidyLine, truncate } from '@/domain/core/text';
import {
  GUEST_STATUS_LABELS,
  GUEST_STATUSES,
  type GuestStatus,
  type LiveEvent,
  type Registration,
} from '@/domain/events/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useGuestList, useGuestListActions } from '@/hooks/useGuests';

import { GuestSheet } from './GuestSheet';
import { GUEST_TONES, guestPill } from './pills';

const ANSWERS_LENGTH = 80;

const EMPTY_GROUPS: Record<GuestStatus, { title: string; text: string }> = {
  going: {
    title: 'Nobody is expected',
    text: "Share the event's link, or add a contact yourself.",
  },
  waiting: {
    title: 'Nobody is waiting',
    text: 'With the waitlist on, people line up here once it is full.',
  },
  attended: {
    title: 'Nobody has checked in',
    text: 'Guests move here at the door, or when they join online.',
  },
  noShow: {
    title: 'No no-shows',
    text: 'Guests who stayed away move here when you finish attendance.',
  },
  cancelled: { title: 'Nobody has cancelled', text: 'Guests can cancel from their ticket.' },
};

function GuestRow({ guest, onPress }: { guest: Registration; onPress: () => void }) {
  const format = useFormat();
  const answers = tidyLine(guest.answers.map(({ answer }) => answer).join(' · '));
  return (
    <ListCard
      leading={<Avatar name={guest.contactName} />}
      title={guest.contactName}
      subtitle={guest.email ?? (guest.phone && format.phone(guest.phone))}
      status={guestPill(guest.status)}
      details={[
        answers && { icon: 'chatbox-ellipses-outline', text: truncate(answers, ANSWERS_LENGTH) },
      ]}
      onPress={onPress}
    />
  );
}

export function GuestList({ event }: { event: LiveEvent }) {
  const { guests, group, setGroup, search, setSearch, isSearching } = useGuestList(event);
  const { addContact, exportCsv } = useGuestListActions(event);
  const [shownGuest, setShownGuest] = useState<Registration | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const takesGuests = event.cancelledAt === null;
  const add = { label: 'Add a contact', onPress: () => setIsPicking(true) };

  const header = (
    <Column gap="xs">
      <Row gap="xs">
        <Column fill>
          <SearchField label="Search guests" value={search} onChange={setSearch} />
        </Column>
        {takesGuests && <IconButton icon="person-add-outline" {...add} />}
        <IconButton
          icon="download-outline"
          label="Export CSV"
          disabled={exportCsv.isRunning}
          onPress={exportCsv.run}
        />
      </Row>
      <ChipRow>
        {GUEST_STATUSES.map((status) => (
          <Chip
            key={status}
            label={GUEST_STATUS_LABELS[status]}
            tone={GUEST_TONES[status]}
            count={event.counts[status]}
            selected={status === group && !isSearching}
            onPress={() => {
              setGroup(status);
              setSearch('');
            }}
          />
        ))}
      </ChipRow>
    </Column>
  );

  return (
    <>
      <PagedList
        list={guests}
        header={header}
        empty={
          isSearching
            ? { icon: 'search-outline', title: 'No guests match' }
            : {
                icon: 'people-outline',
                ...EMPTY_GROUPS[group],
                action: takesGuests && group === 'going' && add,
              }
        }
        renderRow={(guest) => <GuestRow guest={guest} onPress={() => setShownGuest(guest)} />}
      />
      {shownGuest && (
        <GuestSheet event={event} guest={shownGuest} onClose={() => setShownGuest(null)} />
      )}
      {isPicking && (
        <ContactPicker
          title={add.label}
          onPick={addContact.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
