import { fold } from '@/domain/core/text';

export type Keyword = 'stop' | 'start' | 'help';

const STOP_WORD =
  /^(please |pls )?(stop( stop)*|stop ?all|quit|end|revoke|opt ?out|cancel|unsubscribe|remove me)( now)?( please| pls| thanks| thank you)?$/;

// Plain-language requests count too, but "stop by at five" and "cancel my booking" do not.
const STOP_REQUEST = new RegExp(
  [
    '(stop|quit) (texting|messaging|contacting)',
    'stop (sending( me)? )?(these |the |all |your )?(texts|messages)',
    '(dont|do not|never) (text|message|contact) (me|this number)( again| any ?more| please|$)',
    'no more (texts|messages)',
    '(take|remove) (me|my number) (off|off of|from) (your|this|the) (\\w+ )?list',
    '(want|like) to (unsubscribe|opt out)',
    'unsubscribe me',
    'opt me out',
  ]
    .map((phrase) => `\\b${phrase}`)
    .join('|'),
);

/** What a text asks for, whatever its case and punctuation, or null for an ordinary message. */
export function keywordIn(text: string): Keyword | null {
  const words = fold(text)
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  if (STOP_WORD.test(words) || STOP_REQUEST.test(words)) return 'stop';
  if (words === 'start' || words === 'unstop') return 'start';
  if (words === 'help' || words === 'info') return 'help';
  return null;
}
