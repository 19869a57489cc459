import i18next from 'i18next';
import '@/locales/i18n';
import { createFormat } from '@/utils/format';

const formatFor = (settings) =>
  createFormat({
    locale: 'en-US',
    currency: 'EUR',
    timezone: 'Europe/Berlin',
    companyDate: '2027-04-03',
    t: i18next.t,
    ...settings,
  });

test('money is written as its currency is', () => {
  expect(formatFor({}).money(-1234.5)).toBe('−€1,234.50');
  expect(formatFor({ currency: 'JPY' }).money(500)).toBe('¥500');
});

test('an amount field puts the currency sign where shown amounts have it', () => {
  expect(formatFor({})).toMatchObject({ currencySign: '€', signComesLast: false });
  expect(formatFor({ locale: 'es-ES' })).toMatchObject({ currencySign: '€', signComesLast: true });
  expect(formatFor({ locale: 'es-MX', currency: 'MXN' })).toMatchObject({
    currencySign: '$',
    signComesLast: false,
  });
});

test('a rate is typed with its cents, and keeps its further decimals', () => {
  const { typedRate } = formatFor({ locale: 'es-ES' });
  expect([0.2, 0.25, 0.125, 12].map(typedRate)).toEqual(['0,20', '0,25', '0,1250', '12']);
});

test("an instant falls on the company's date, not the phone's", () => {
  expect(formatFor({ timezone: 'Pacific/Auckland' }).dateOf('2027-04-03T11:30:00.000Z')).toBe(
    '2027-04-04',
  );
});

test('in a sentence a minus is joined to its amount, and other text stays as typed', () => {
  const amount = formatFor({}).money(-5);
  expect(i18next.t('debts.willOwe', { name: '<A&B>', amount })).toBe(
    '<A&B> will owe −\u2060€5.00.',
  );
});

test('a phone that knows a timezone only by its former name still tells the time there', () => {
  const { DateTimeFormat } = Intl;
  const older = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  const { time } = formatFor({ locale: 'en-GB', timezone: 'Europe/Kyiv' });
  older.mockRestore();
  expect(time('2027-04-03T09:00:00Z')).toBe('12:00');
});
