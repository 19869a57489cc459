import { read } from './reads';

export const todayApi = {
  today: () => read('getToday', {}),
};
