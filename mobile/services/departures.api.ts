import type { Body } from '@tallyrun/contract';
import { accountApi } from './account.api';
import { send } from './api';
import { refreshTopics } from './query-client';

/** These need the server's answer, since what follows is to wipe the phone's copy. */
export const departuresApi = {
  async leaveCompany(): Promise<void> {
    await send('leaveCompany', {});
    await refreshTopics(['company']);
  },

  async deleteAccount(): Promise<void> {
    await send('deleteAccount', {});
    await accountApi.forgetAccount();
  },

  async closeCompany(body: Body<'closeCompany'>): Promise<void> {
    await send('closeCompany', { body }, { timeout: 300_000 });
    await accountApi.forgetAccount();
  },
};
