import { reportsApi, type Dates } from '@/services/reports.api';
import { useRead } from './read.hooks';

export const useReport = (dates: Dates) => useRead(reportsApi.summary(dates));
export const useShareSpreadsheet = () => reportsApi.share;
