// Amounts travel as decimals, and all arithmetic on them is done in whole cents.
const toCents = (amount: number) => Math.round(amount * 100);

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((cents, item) => cents + toCents(amountOf(item)), 0) / 100;
}

export const add = (...amounts: number[]) => sumOf(amounts, (amount) => amount);

export const subtract = (from: number, ...amounts: number[]) => add(from, -add(...amounts));

export const negate = (amount: number) => subtract(0, amount);

export const times = (amount: number, count: number) => (toCents(amount) * count) / 100;

// Not asked of Intl: phones, browsers and versions of Node disagree, and a cost must round alike on all.
const WHOLE_UNITS =
  'AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL SOS SYP UGX VND VUV XAF XOF XPF YER';
const THOUSANDTHS = 'BHD JOD KWD LYD OMR TND';

/** The decimals that a currency is written with: 2 for the euro, 0 for the yen. */
export function currencyDecimals(currency: string): number {
  if (WHOLE_UNITS.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** Kilometres times the rate, rounded half up once, to the cent or the currency's whole unit. */
export function mileageCost(km: number, costPerKm: number, currency: string): number {
  const decimals = Math.min(currencyDecimals(currency), 2);
  const hundredThousandths = BigInt(Math.round(km * 10)) * BigInt(Math.round(costPerKm * 10_000));
  const step = BigInt(10 ** (5 - decimals));
  return Number((hundredThousandths + step / 2n) / step) / 10 ** decimals;
}
