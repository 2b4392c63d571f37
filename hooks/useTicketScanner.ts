import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { Refusal } from '@/domain/core/refusal';
import { SECOND } from '@/domain/core/time';
import { parseTicketCode, VERDICTS, type Scan, type Verdict } from '@/domain/events/attendance';
import { buzz } from '@/services/haptics';

import { useAction } from './core/useAction';
import { useServer } from './core/useServer';
import { useIsOnline } from './core/useStore';
import type { Door } from './useDoor';

/** The camera reports a code many times a second. It counts again once it was away this long. */
const RESCAN_PAUSE = 3 * SECOND;
/** A queue at the door can't wait for a poor connection. */
const PATIENCE = 4 * SECOND;

/** A welcome fades, lest it be taken for the next guest's. */
const WELCOME_TIME = 6 * SECOND;

const nameless = (verdict: Verdict): Scan => ({ verdict, name: null, attendedAt: null });

const letsIn = ({ verdict }: Scan) => verdict === 'welcome' || verdict === 'unconfirmed';

/** Asks when first used, and looks again when the person comes back from the system's settings. */
export function useCameraAccess() {
  const [permission, request, refresh] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refresh());
    return () => subscription.remove();
  }, [refresh]);
  return { permission, request };
}

export function useTicketScanner(door: Door) {
  const call = useServer();
  const isOnline = useIsOnline();
  const lastSeen = useRef({ code: '', at: 0 });
  const [scan, setScan] = useState<Scan | null>(null);

  useEffect(() => {
    if (!scan || !letsIn(scan)) return;
    const timer = setTimeout(() => setScan(null), WELCOME_TIME);
    return () => clearTimeout(timer);
  }, [scan]);

  /** Null if the server can't be reached in time. */
  async function askServer(registrationId: string): Promise<Scan | null> {
    const asking = call('scanTicket', { eventId: door.eventId, registrationId, at: Date.now() });
    const givingUp = new Promise<null>((resolve) => setTimeout(() => resolve(null), PATIENCE));
    try {
      return await Promise.race([asking, givingUp]);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      return null;
    }
  }

  function decideHere(registrationId: string): Scan {
    const status = door.outbox.unsent[registrationId] ?? door.known.statusOf(registrationId);
    const verdict = status ? VERDICTS[status] : 'unconfirmed';
    const result = { ...nameless(verdict), name: door.known.nameOf(registrationId) };
    if (letsIn(result)) door.setPresent(registrationId, true);
    return result;
  }

  async function judge(code: string): Promise<Scan> {
    const ticket = parseTicketCode(code);
    if (ticket?.eventId !== door.eventId) return nameless(ticket ? 'otherEvent' : 'unknown');
    const answer = isOnline && !door.outbox.unsent[ticket.id] ? await askServer(ticket.id) : null;
    if (answer?.verdict === 'welcome') door.known.mark(ticket.id, true);
    return answer ?? decideHere(ticket.id);
  }

  const check = useAction(async (code: string) => {
    setScan(null);
    const result = await judge(code);
    setScan(result);
    buzz(letsIn(result));
  });

  function onCode(code: string) {
    const isStillInView =
      code === lastSeen.current.code && Date.now() - lastSeen.current.at < RESCAN_PAUSE;
    if (check.isRunning && !isStillInView) return;
    lastSeen.current = { code, at: Date.now() };
    if (!isStillInView) void check.run(code);
  }

  return { scan, isChecking: check.isRunning, onCode };
}
