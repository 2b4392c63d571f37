import { formatTime, instantAt } from '@/domain/core/time';

const JULY_NOON = Date.parse('2030-07-01T12:00Z');

function forgetZone(name: string) {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === name) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => vi.restoreAllMocks());

test('a time is shown on a device that knows its zone only by an older name', () => {
  forgetZone('Europe/Kyiv');
  expect(formatTime(JULY_NOON, 'Europe/Kyiv')).toBe('3:00 PM');
});

test('a time is picked on a device that knows its zone only by an older name', () => {
  forgetZone('Asia/Yangon');
  expect(instantAt('2030-07-01', 'Asia/Yangon', '18:30')).toBe(JULY_NOON);
});

test('a zone newer than the device follows one with the same clocks', () => {
  forgetZone('America/Ciudad_Juarez');
  expect(formatTime(JULY_NOON, 'America/Ciudad_Juarez')).toBe('6:00 AM');
});
