import i18next from 'i18next';
import '@/locales/i18n';
import { createFormat } from '@/utils/format';

const formatFor = (settings) =>
  createFormat({
    locale: 'en-US',
    currency: 'EUR',
    timezone: 'Europe/Berlin',
    t: i18next.t,
    ...settings,
  });

test('money is written as its currency is', () => {
  expect(formatFor({}).money(-1234.5)).toBe('−€1,234.50');
  expect(formatFor({ currency: 'JPY' }).money(500)).toBe('¥500');
});

test("an instant falls on the company's date, not the phone's", () => {
  expect(formatFor({ timezone: 'Pacific/Auckland' }).dateOf('2027-04-03T11:30:00.000Z')).toBe(
    '2027-04-04',
  );
});
