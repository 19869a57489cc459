import { read, readWhole } from './reads';

export const membersApi = {
  workers: () => readWhole('listMembers', { query: { role: 'worker' } }),
  one: (id: string) => read('getMember', { params: { id } }),
};
