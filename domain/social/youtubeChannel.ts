import { tidyLine } from '@/domain/core/text';

/** One of the filters of YouTube's `channels` list. */
export type ChannelFilter = { id: string } | { forHandle: string } | { forUsername: string };

const SITE = /^(https?:\/\/)?((www|m|studio)\.)?youtube\.com\//i;
const CHANNEL_ID = /^UC[\w-]{22}$/;
const HANDLE = /^@?[\p{L}\p{M}\p{N}_.·-]{1,30}$/u;

function decoded(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return '';
  }
}

function idOrHandle(word: string): ChannelFilter | null {
  if (CHANNEL_ID.test(word)) return { id: word };
  return HANDLE.test(word) ? { forHandle: `@${word.replace('@', '')}` } : null;
}

/** A channel as people give it: its handle, with or without the "@", its id, or its address. */
export function parseChannel(typed: string): ChannelFilter | null {
  const line = tidyLine(typed);
  if (!SITE.test(line)) return idOrHandle(line);

  const [first = '', second = ''] = line.replace(SITE, '').split(/[/?#]/).map(decoded);
  if (first === 'user' && second) return { forUsername: second };
  if (first === 'channel') return CHANNEL_ID.test(second) ? { id: second } : null;
  return first.startsWith('@') ? idOrHandle(first) : null;
}
