import { read } from './reads';

export const commandApi = {
  centre: () => read('getCommandCentre', {}),
  presences: () => read('listPresences', {}),
};
