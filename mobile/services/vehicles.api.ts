import { readWhole } from './reads';

export const vehiclesApi = {
  list: (archived: boolean) => readWhole('listVehicles', { query: { archived } }),
};
