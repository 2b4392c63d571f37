import { keywordIn } from '@/domain/messages/keywords';

test.each([
  'STOP',
  'Stop',
  ' stop. ',
  'STOP!!',
  'stopall',
  'Quit',
  'END',
  'revoke',
  'Opt-out',
  'optout',
  'cancel',
  'Unsubscribe',
  'Please stop',
  'Please stop texting me',
  'Don’t text me again',
  'take me off your list',
])('"%s" opts out', (text) => expect(keywordIn(text)).toBe('stop'));

test.each([
  'Can I stop by at five?',
  'I need to cancel my booking',
  "Don't text me before nine",
  'Yes',
  'When do we start?',
  'I need help with my lawn',
])('"%s" is an ordinary message', (text) => expect(keywordIn(text)).toBeNull());

test.each(['START', 'unstop'])('"%s" opts back in', (text) =>
  expect(keywordIn(text)).toBe('start'),
);

test.each(['Help?', 'INFO'])('"%s" asks for help', (text) => expect(keywordIn(text)).toBe('help'));
