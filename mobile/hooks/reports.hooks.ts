import { previewedReport } from '@/services/previews/report';
import { reportsApi, type Dates } from '@/services/reports.api';
import { useFormat } from './account.hooks';
import { useRead } from './read.hooks';
import { useVehicles } from './vehicles.hooks';

export function useReport(dates: Dates) {
  const format = useFormat();
  const fleet = useVehicles().data?.items ?? [];
  const { data, writes, ...read } = useRead(reportsApi.summary(dates));
  return { ...read, data: data && previewedReport(writes, data, { ...dates, fleet, format }) };
}

export const useShareSpreadsheet = () => reportsApi.share;
