import type { InputOf } from '@/domain/callables';
import { formatPhone } from '@/domain/core/phone';
import { Refusal } from '@/domain/core/refusal';
import { formatCount } from '@/domain/core/text';
import type { Instant } from '@/domain/core/time';
import { GUEST_STATUS_LABELS, type Registration } from '@/domain/events/types';

import { csvTime, toCsv } from '../core/csv';
import { pagesOf } from '../core/documents';
import type { Caller } from '../core/server';
import { readLiveEvent, registrationsOf } from './records';

const MAX_ROWS = 25_000;
const HEADINGS = ['Name', 'Email', 'Phone', 'Status', 'Registered', 'Checked in'];

export async function exportGuests(caller: Caller, { eventId }: InputOf<'exportGuests'>) {
  const { timezone, counts } = (await readLiveEvent(caller, eventId)).data();
  if (Object.values(counts).reduce((sum, count) => sum + count) > MAX_ROWS) {
    throw new Refusal('out-of-range', `An export holds at most ${formatCount(MAX_ROWS)} guests`);
  }
  const timeCell = (time: Instant | null) => time && csvTime(time, timezone);
  const rowOf = (guest: Registration) => ({
    cells: [
      guest.contactName,
      guest.email,
      guest.phone && formatPhone(guest.phone, caller.workspace.country),
      GUEST_STATUS_LABELS[guest.status],
      timeCell(guest.registeredAt),
      timeCell(guest.attendedAt),
    ],
    answers: new Map(guest.answers.map(({ question, answer }) => [question, answer])),
  });

  const rows = [];
  for await (const page of pagesOf(registrationsOf(caller, eventId).orderBy('place'))) {
    rows.push(...page.map((found) => rowOf(found.data())));
  }
  const questions = [...new Set(rows.flatMap(({ answers }) => [...answers.keys()]))];
  return toCsv([
    [...HEADINGS, ...questions],
    ...rows.map(({ cells, answers }) => [
      ...cells,
      ...questions.map((q) => answers.get(q) ?? null),
    ]),
  ]);
}
