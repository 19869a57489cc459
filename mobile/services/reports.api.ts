import type { Query } from '@tallyrun/contract';
import { getLocales } from 'expo-localization';
import { shareDownload } from './media.api';
import { read } from './reads';

export type Dates = Query<'getReport'>;

const EXPORTS = {
  orders: 'exportOrders',
  ledger: 'exportLedger',
  handoffs: 'exportHandoffs',
  debts: 'exportDebts',
} as const;
type Spreadsheet = keyof typeof EXPORTS;

export const reportsApi = {
  summary: (dates: Dates) => read('getReport', { query: dates }),

  share(sheet: Spreadsheet, dates: Dates): Promise<void> {
    // Excel reads a CSV by the device's region, whatever language the app is in.
    const query = { ...dates, decimalComma: getLocales()[0].decimalSeparator === ',' };
    return shareDownload(
      EXPORTS[sheet],
      { query },
      `tallyrun-${sheet}-${dates.from}-${dates.to}.csv`,
      'text/csv',
    );
  },
};
