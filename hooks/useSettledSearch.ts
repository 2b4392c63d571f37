import { useEffect, useState } from 'react';

const TYPING_PAUSE = 250;

/** A search once typing pauses, so that a word costs one query and not one a letter. */
export function useSettledSearch(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typed ? TYPING_PAUSE : 0);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
