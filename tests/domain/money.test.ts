import fc from 'fast-check';

import { currencyChoices, currencyDecimals } from '@/domain/core/currencies';
import { formatMoney, parseAmount } from '@/domain/payments/money';

describe('an amount as people type it', () => {
  it.each([
    ['120', 'USD', 12_000],
    ['19.99', 'USD', 1999],
    ['19,99', 'EUR', 1999],
    ['19.9', 'USD', 1990],
    ['.5', 'USD', 50],
    ['20.', 'USD', 2000],
    [' $1,200.50 ', 'USD', 120_050],
    ['1,200', 'USD', 120_000],
    ['1.200,50 €', 'EUR', 120_050],
    ['1\u202F200,50', 'EUR', 120_050],
    ['CHF 1’200.50', 'CHF', 120_050],
    ['₹1,20,000', 'INR', 12_000_000],
    ['$45 usd', 'USD', 4500],
    ['C$45', 'CAD', 4500],
    ['80', 'JPY', 80],
    ['80.00', 'JPY', 80],
    ['￥１，２００', 'JPY', 1200],
    ['1.250', 'KWD', 1250],
    ['999,999.99', 'USD', 99_999_999],
  ])('reads "%s" in %s as %i minor units', (typed, currency, amountMinor) => {
    expect(parseAmount(typed, currency)).toEqual({ amountMinor, currency });
  });

  it.each([
    ['80.50', 'JPY', 'An amount in JPY has no decimals'],
    ['0.505', 'USD', 'An amount in USD has at most 2 decimals'],
    ['1.200', 'EUR', '1.200 can be read two ways. Type 1200 or 1.20'],
    ['1.200', 'JPY', '1.200 can be read two ways. Type 1200 or 1'],
    ['1,250', 'KWD', '1,250 can be read two ways. Type 1250 or 1.250'],
    ['0.49', 'USD', 'Enter an amount from $0.50 to $999,999.99'],
    ['1,000,000', 'USD', 'Enter an amount from $0.50 to $999,999.99'],
    ['0', 'JPY', 'Enter an amount from ¥1 to ¥999,999'],
  ])('refuses "%s" in %s: %s', (typed, currency, problem) => {
    expect(parseAmount(typed, currency)).toEqual({ problem });
  });

  it.each(['', 'ten', '-5', '(5)', '€50', '5k', '1e3', '10-20', '12 50', '1,2,3', '1.2.3'])(
    'does not guess what "%s" comes to in dollars',
    (typed) => {
      expect(parseAmount(typed, 'USD')).toEqual({
        problem: 'Enter an amount in USD, like 1250.00',
      });
    },
  );

  it('reads back whatever Tendril itself writes, in every currency', () => {
    const money = fc.constantFrom(...currencyChoices()).chain(({ value: currency }) => {
      const unit = 10 ** currencyDecimals(currency);
      const amounts = fc.integer({ min: unit, max: 999_999 * unit });
      return amounts.map((amountMinor) => ({ amountMinor, currency }));
    });
    fc.assert(
      fc.property(money, (written) => {
        expect(parseAmount(formatMoney(written), written.currency)).toEqual(written);
      }),
      { seed: 7, numRuns: 600 },
    );
  });
});

it('writes an amount with a plain space, which keeps a text in the cheap alphabet', () => {
  expect(formatMoney({ amountMinor: 1250, currency: 'KWD' })).toBe('KWD 1.250');
});
