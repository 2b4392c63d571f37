import { tidyLine } from './text';

export const MAX_LINK_LENGTH = 2000;

/** A web address as people type it ("example.com/prices"), or null unless it is http or https. */
export function parseWebLink(typed: string): string | null {
  const line = tidyLine(typed);
  if (line.length > MAX_LINK_LENGTH) return null;
  const hasScheme = /^[a-z][a-z0-9+.-]*:(?!\d)/i.test(line);
  try {
    const url = new URL(hasScheme ? line : `https://${line}`);
    const isWeb = url.protocol === 'https:' || url.protocol === 'http:';
    const hasHost = /^[^.]+(\.[^.]+)+$/.test(url.hostname) && url.username === '';
    return isWeb && hasHost ? url.href : null;
  } catch {
    return null;
  }
}

// Punctuation that ends the sentence is not part of the link before it.
const LINK_IN_TEXT = /(https?:\/\/[^\s<>"“”]*[^\s<>"“”.,;:!?'’)\]])/i;

/** Text in its order, cut into the web addresses in it and the stretches between them. */
export function splitAtLinks(text: string): { text: string; isLink: boolean }[] {
  return text.split(LINK_IN_TEXT).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
