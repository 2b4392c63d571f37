import { currencyDecimals } from '@/domain/core/currencies';
import { tidyLine } from '@/domain/core/text';

import type { Money } from './types';

type Problem = { problem: string };

const LEAST_HUNDREDTHS = 50;
const MOST_HUNDREDTHS = 99_999_999;

// Digits are grouped in threes (1,234,567), or as in India (12,34,567).
const WITH_DECIMAL_POINT = /^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/;
const WITH_DECIMAL_COMMA = /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

export function formatMoney({ amountMinor, currency }: Money): string {
  const decimals = currencyDecimals(currency);
  const format = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  // Intl's no-break space would more than double what a text with an amount in it costs.
  return tidyLine(format.format(amountMinor / 10 ** decimals));
}

function symbolOf(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const format = new Intl.NumberFormat('en-US', { style: 'currency', currency, currencyDisplay });
  return tidyLine(format.format(0).replace(/0[.0]*/, '')).toUpperCase();
}

/** Takes the currency's own marks, such as CAD, CA$, C$ and $, off both ends. Any other stays. */
function withoutCurrency(line: string, currency: string): string {
  // On Android, Hermes can give CA$ even when asked for the narrow symbol.
  const sign = symbolOf(currency, 'narrowSymbol').replace(/^[A-Z]+(?=[$¥])/, '');
  const prefixedSigns = [2, 1, 0].map((letters) => currency.slice(0, letters) + sign);
  let rest = line;
  for (const mark of [currency, symbolOf(currency, 'symbol'), ...prefixedSigns]) {
    if (rest.startsWith(mark)) rest = rest.slice(mark.length).trim();
    if (rest.endsWith(mark)) rest = rest.slice(0, -mark.length).trim();
  }
  return rest;
}

function notAnAmount(currency: string): Problem {
  const example = (1250).toFixed(currencyDecimals(currency));
  return { problem: `Enter an amount in ${currency}, like ${example}` };
}

/** "1,200" dollars and "1.200" dinars are as Tendril writes them. The other way round is unclear. */
function findAmbiguity(number: string, decimals: number): Problem | null {
  const [, before, separator, after = ''] = THOUSANDS_OR_DECIMALS.exec(number) ?? [];
  if (separator !== (decimals === 3 ? ',' : '.')) return null;
  const asDecimal = decimals === 0 ? before : `${before}.${after.slice(0, decimals)}`;
  return { problem: `${number} can be read two ways. Type ${before}${after} or ${asDecimal}` };
}

function readNumber(number: string, currency: string): Money | Problem {
  const decimals = currencyDecimals(currency);
  const ambiguity = findAmbiguity(number, decimals);
  if (ambiguity) return ambiguity;
  const parts = WITH_DECIMAL_POINT.exec(number) ?? WITH_DECIMAL_COMMA.exec(number);
  if (!parts || !/\d/.test(number)) return notAnAmount(currency);

  const [, whole = '', fraction = ''] = parts;
  if (Number(fraction.slice(decimals)) > 0) {
    const allowed = decimals === 0 ? 'no decimals' : `at most ${decimals} decimals`;
    return { problem: `An amount in ${currency} has ${allowed}` };
  }
  const digits = whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals);
  return { amountMinor: Number(digits), currency };
}

function findRangeProblem({ amountMinor, currency }: Money): Problem | null {
  const minorPerUnit = 10 ** currencyDecimals(currency);
  const least = Math.ceil((LEAST_HUNDREDTHS * minorPerUnit) / 100);
  const most = Math.floor((MOST_HUNDREDTHS * minorPerUnit) / 100);
  if (amountMinor >= least && amountMinor <= most) return null;
  const [from, to] = [least, most].map((limit) => formatMoney({ amountMinor: limit, currency }));
  return { problem: `Enter an amount from ${from} to ${to}` };
}

/** An amount to charge as people type it ("$1,200", "1.200,50 €"), or what is wrong with it. */
export function parseAmount(typed: string, currency: string): Money | Problem {
  const line = tidyLine(typed.normalize('NFKC')).replaceAll('’', "'").toUpperCase();
  const money = readNumber(withoutCurrency(line, currency), currency);
  return 'problem' in money ? money : (findRangeProblem(money) ?? money);
}
