import { useDeferredValue, useMemo, useState } from 'react';

import { countOf } from '@/domain/core/text';
import {
  doorGuestOf,
  MAX_DOOR_LIST,
  searchDoorList,
  type DoorGuest,
} from '@/domain/events/attendance';
import { doorQuery, guestSearchQuery } from '@/domain/events/queries';
import type { GuestStatus, LiveEvent, Registration } from '@/domain/events/types';
import { newId } from '@/services/ids';
import { showDone, showProblem } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirm } from './core/useConfirm';
import { useKeptState, useKeptText } from './core/useKeptState';
import { useList } from './core/useList';
import { useOutbox } from './core/useOutbox';
import { useServer, useServerAnswer } from './core/useServer';
import { useIsOnline } from './core/useStore';

const statusAfter = (isPresent: boolean): GuestStatus => (isPresent ? 'attended' : 'going');

function withStatusFrom(statuses: Record<string, GuestStatus>, guest: DoorGuest): DoorGuest {
  return { ...guest, status: statuses[guest.id] ?? guest.status };
}

/** This event's check-ins that the server has not taken yet. */
function useCheckInOutbox(eventId: string) {
  const { calls, queue, discard } = useOutbox('setAttendance');
  const ours = calls.filter(({ input }) => input.eventId === eventId);
  const waiting = ours.filter(({ refusal }) => refusal === null).map(({ input }) => input);
  return {
    unsent: Object.fromEntries(
      waiting.map((one) => [one.registrationId, statusAfter(one.isPresent)]),
    ),
    unsentCount: waiting.length,
    refused: ours.flatMap(({ id, refusal }) => (refusal ? { id, refusal } : [])),
    dismiss: discard,
    add(registrationId: string, isPresent: boolean) {
      const input = { eventId, registrationId, isPresent, at: Date.now() };
      queue({ id: newId(), lane: `door ${eventId}`, input });
    },
  };
}

/** Every guest in brief. It costs a read for each, so it is fetched only when asked for. */
function useWholeList(eventId: string) {
  const [keptEventId, setKeptEventId] = useKeptText('door.keptEvent');
  const isKept = keptEventId === eventId;
  const { value, error } = useServerAnswer('getDoorList', isKept ? { eventId } : null);
  return {
    guests: value,
    error,
    isKept,
    keep: (isOn: boolean) => setKeptEventId(isOn ? eventId : ''),
  };
}

/** What this device knows of each guest, for when the server can't be asked. */
function useKnownGuests(wholeList?: DoorGuest[], loadedRows?: Registration[]) {
  const [markedHere, setMarkedHere] = useState<Record<string, GuestStatus>>({});
  const byId = useMemo(() => {
    const guests = [...(wholeList ?? []), ...(loadedRows ?? []).map(doorGuestOf)];
    return new Map(guests.map((guest) => [guest.id, guest]));
  }, [wholeList, loadedRows]);
  return {
    search: (typed: string) =>
      searchDoorList([...byId.values()], typed).map((guest) => withStatusFrom(markedHere, guest)),
    nameOf: (id: string) => byId.get(id)?.name ?? null,
    statusOf: (id: string) => markedHere[id] ?? byId.get(id)?.status,
    mark: (id: string, isPresent: boolean) =>
      setMarkedHere((statuses) => ({ ...statuses, [id]: statusAfter(isPresent) })),
  };
}

/** The guests at the door, with this device's check-ins shown before the server has them. */
export function useDoor(eventId: string) {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const outbox = useCheckInOutbox(eventId);
  const wholeList = useWholeList(eventId);
  const [search, setSearch] = useKeptState(`door.search ${eventId}`, '');
  const searchQuery = guestSearchQuery(eventId, useDeferredValue(search));
  const seated = useList(doorQuery(eventId));
  const found = useList(searchQuery);
  const known = useKnownGuests(wholeList.guests, seated.value);

  const list = searchQuery ? found : seated;
  // With a poor signal the device counts as online, but a search gets no answer.
  const answersItself = isOnline
    ? !list.value && wholeList.guests
    : (wholeList.guests ?? seated.value);
  const rows = answersItself ? known.search(search) : list.value?.map(doorGuestOf);
  const guests = { ...list, value: rows?.map((guest) => withStatusFrom(outbox.unsent, guest)) };

  function setPresent(id: string, isPresent: boolean) {
    outbox.add(id, isPresent);
    known.mark(id, isPresent);
  }

  // Another device may have checked them in a moment before the tap, so undoing asks first.
  async function toggle({ id, name, status }: DoorGuest) {
    if (status !== 'attended') return setPresent(id, true);
    const title = `${name} is already checked in`;
    if (await confirm({ title, confirmLabel: 'Undo check-in', cancelLabel: 'Keep it' })) {
      setPresent(id, false);
    }
  }

  const knowsEveryone = isOnline || (wholeList.guests?.length ?? Infinity) < MAX_DOOR_LIST;
  return {
    eventId,
    guests,
    search,
    setSearch,
    outbox,
    wholeList,
    known,
    knowsEveryone,
    setPresent,
    toggle,
  };
}

export type Door = ReturnType<typeof useDoor>;

function consequencesOfFinishing({ counts, endAt, format }: LiveEvent): string {
  const sentences = [
    Date.now() < endAt && 'The event is still on, and this closes its sign-ups.',
    counts.going === 0
      ? 'Nobody is left to check in.'
      : `${countOf(counts.going, 'guest')} will be marked as no-show, which starts any follow-up for those who stayed away.`,
    format === 'inPerson' && 'Make sure that every device at the door has sent its check-ins.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useFinishAttendance(event: LiveEvent) {
  const eventId = event.id;
  const call = useServer();
  const confirm = useConfirm();
  const { unsentCount } = useCheckInOutbox(eventId);
  return useAction(async () => {
    if (unsentCount > 0) {
      return showProblem(`${countOf(unsentCount, 'check-in')} on this device must be sent first`);
    }
    const isSure = await confirm({
      title: 'Finish attendance?',
      message: consequencesOfFinishing(event),
      confirmLabel: 'Finish',
      cancelLabel: 'Not yet',
    });
    if (!isSure) return;
    await call('finishAttendance', { eventId });
    showDone('Attendance is finished');
  });
}
