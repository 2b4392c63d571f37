import { data as isoCurrencies } from 'currency-codes';

// ISO 4217 also lists metals, funds and test codes, which nobody is paid in.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const currencies = new Map(
  isoCurrencies.filter(({ code }) => !NOT_MONEY.test(code)).map((entry) => [entry.code, entry]),
);

export function isCurrency(code: string): boolean {
  return currencies.has(code);
}

/** 2 for USD, 0 for JPY, 3 for KWD. */
export function currencyDecimals(code: string): number {
  const currency = currencies.get(code);
  if (!currency) throw new Error(`Unknown currency ${code}`);
  return currency.digits;
}

export function currencyChoices() {
  return [...currencies.values()].map(({ code, currency }) => ({
    value: code,
    label: `${currency} (${code})`,
  }));
}
