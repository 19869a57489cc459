import { departuresApi } from '@/services/departures.api';
import { settingsApi } from '@/services/settings.api';
import { useWrite } from './author.hooks';
import { useRead } from './read.hooks';

export const useCurrencyIsFree = () => useRead(settingsApi.company()).data?.currencyFixed === false;
export const useUpdateCompany = () => useWrite(settingsApi.updateCompany);
export const useReplaceInviteCode = () => useWrite(settingsApi.replaceInviteCode);
export const useUpdateProfile = () => useWrite(settingsApi.updateProfile);
export const useDepartures = () => departuresApi;
