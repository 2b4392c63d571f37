import { useDeferredValue, useMemo, useState } from 'react';

import { countOf } from '@/domain/core/text';
import { doorGuestOf, searchDoorList, type DoorGuest } from '@/domain/events/attendance';
import { doorQuery, guestSearchQuery } from '@/domain/events/queries';
import type { GuestStatus, LiveEvent } from '@/domain/events/types';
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

/** This event's check-ins that the server has not taken yet. */
function useCheckInOutbox(eventId: string) {
  const { calls, queue, discard } = useOutbox('setAttendance');
  const ours = calls.filter(({ input }) => input.eventId === eventId);
  return {
    unsent: ours.filter(({ refusal }) => refusal === null).map(({ input }) => input),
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

/** The guests as this device knows them, with its own check-ins shown at once. */
export function useDoor(eventId: string) {
  const isOnline = useIsOnline();
  const outbox = useCheckInOutbox(eventId);
  const wholeList = useWholeList(eventId);
  const [search, setSearch] = useKeptState(`door.search ${eventId}`, '');
  const list = useList(guestSearchQuery(eventId, useDeferredValue(search)) ?? doorQuery(eventId));
  const savedRows = useList(isOnline ? null : doorQuery(eventId)).value;
  // What was sent from here is newer than any copy, should the connection drop.
  const [marked, setMarked] = useState<Record<string, GuestStatus>>({});

  const copy = useMemo(() => {
    const guests = [
      ...(wholeList.guests ?? []),
      ...(savedRows ?? list.value ?? []).map(doorGuestOf),
    ];
    return new Map(
      guests.map((guest) => [guest.id, { ...guest, status: marked[guest.id] ?? guest.status }]),
    );
  }, [wholeList.guests, savedRows, list.value, marked]);

  const unsent = new Map(
    outbox.unsent.map((call) => [call.registrationId, statusAfter(call.isPresent)]),
  );
  const withUnsent = (guest: DoorGuest) => ({
    ...guest,
    status: unsent.get(guest.id) ?? guest.status,
  });
  const rows =
    isOnline || copy.size === 0
      ? list.value?.map(doorGuestOf)
      : searchDoorList([...copy.values()], search);

  function remember(id: string, isPresent: boolean) {
    setMarked((statuses) => ({ ...statuses, [id]: statusAfter(isPresent) }));
  }

  return {
    eventId,
    guests: { ...list, value: rows?.map(withUnsent) },
    search,
    setSearch,
    outbox,
    wholeList,
    remember,
    nameOf: (id: string) => copy.get(id)?.name ?? null,
    statusOf: (id: string) => unsent.get(id) ?? marked[id] ?? copy.get(id)?.status,
    isUnsent: (id: string) => unsent.has(id),
    setPresent(id: string, isPresent: boolean) {
      outbox.add(id, isPresent);
      remember(id, isPresent);
    },
  };
}

export type Door = ReturnType<typeof useDoor>;

export function useFinishAttendance({ id: eventId, counts }: LiveEvent) {
  const call = useServer();
  const confirm = useConfirm();
  const { unsent } = useCheckInOutbox(eventId);
  return useAction(async () => {
    if (unsent.length > 0) {
      return showProblem(`${countOf(unsent.length, 'check-in')} on this device must be sent first`);
    }
    const isSure = await confirm({
      title: 'Finish attendance?',
      message: `${countOf(counts.going, 'guest')} will be marked as no-show, and get the follow-up for those who stayed away. Make sure that every device at the door has sent its check-ins.`,
      confirmLabel: 'Finish',
      cancelLabel: 'Not yet',
    });
    if (!isSure) return;
    await call('finishAttendance', { eventId });
    showDone('Attendance is finished');
  });
}
