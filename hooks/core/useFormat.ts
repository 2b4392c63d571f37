import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { formatPhone } from '@/domain/core/phone';
import {
  formatDate,
  formatNearDateTime,
  formatNearDay,
  formatRecent,
  formatTime,
  SECOND,
  type Instant,
} from '@/domain/core/time';

import { useSession } from './useSession';

const TICK = 30 * SECOND;

/** The time, renewed twice a minute and on returning from the background. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}

/** Phones in the workspace's country, and times in its zone. */
export function useFormat() {
  const { timezone, country } = useSession().workspace;
  const now = useNow();
  return {
    phone: (e164: string) => formatPhone(e164, country),
    time: (instant: Instant) => formatTime(instant, timezone),
    date: (instant: Instant) => formatDate(instant, timezone),
    nearDay: (instant: Instant) => formatNearDay(instant, timezone, now),
    dateTime: (instant: Instant) => formatNearDateTime(instant, timezone, now),
    recent: (instant: Instant) => formatRecent(instant, timezone, now),
  };
}
