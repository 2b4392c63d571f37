import fc from 'fast-check';

import { afterTyping } from '@/domain/calls/dialing';
import { afterProgress, newCall } from '@/domain/calls/progress';
import { formatElapsed, summarizeCall } from '@/domain/calls/wording';

const RINGING = newCall({
  id: 'call',
  workspaceId: 'workspace',
  contactId: 'maya',
  contactName: 'Maya Chen',
  direction: 'in',
  from: '+14155550132',
  to: '+12125550100',
  placedByMemberId: null,
  createdAt: 0,
});

const ANSWERED = [{ answeredAt: 5_000, answeredByMemberId: 'alex' }, { endedAt: 95_000 }];
const VOICEMAIL = [
  { endedAt: 50_000 },
  { recording: { id: 'recording', seconds: 14 } },
  { transcript: 'Call me back' },
];

function repeatedAndShuffled(news) {
  return fc.shuffledSubarray([...news, ...news], { minLength: 2 * news.length });
}

describe('news of a call, repeated and in any order', () => {
  it.each([
    [ANSWERED, { status: 'answered', durationSeconds: 90, answeredByMemberId: 'alex' }],
    [VOICEMAIL, { status: 'voicemail', durationSeconds: 14, transcript: 'Call me back' }],
  ])('always ends in the same record (%#)', (news, expected) => {
    const property = fc.property(repeatedAndShuffled(news), (arrivals) => {
      expect(arrivals.reduce(afterProgress, RINGING)).toMatchObject(expected);
    });

    fc.assert(property, { seed: 6 });
  });
});

describe('the dialer', () => {
  it.each(['4155550132', '415.555.0132', 'Office: 415-555-0132 ext. 12', '４１５５５５０１３２'])(
    'takes the number out of "%s"',
    (pasted) => {
      expect(afterTyping('', pasted, 'US')).toBe('(415) 555-0132');
    },
  );

  it('deletes a digit together with the bracket after it', () => {
    expect(afterTyping('(415)', '(415', 'US')).toBe('41');
  });
});

describe('a call in words', () => {
  it('does not call an unanswered outgoing call a missed one', () => {
    const call = afterProgress({ ...RINGING, direction: 'out' }, { endedAt: 30_000 });

    expect(summarizeCall(call)).toBe('Called, no answer');
  });

  it.each([
    [0, '0:00'],
    [7.9, '0:07'],
    [750, '12:30'],
    [3723, '1:02:03'],
  ])('writes %d seconds as %s', (seconds, text) => {
    expect(formatElapsed(seconds)).toBe(text);
  });
});
