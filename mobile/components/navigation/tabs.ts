import type { Role } from '@tallyrun/contract';
import type { IconName } from '@/components/ui';
import type * as en from '@/locales/en';

export interface Tab {
  route: string;
  title: keyof typeof en.tabs;
  icon: IconName;
}

/** The first tab of each role is its home. */
export const TABS: Record<Role, [Tab, ...Tab[]]> = {
  worker: [
    { route: 'today', title: 'today', icon: 'sun' },
    { route: 'pool', title: 'pool', icon: 'inbox' },
    { route: 'my-orders', title: 'orders', icon: 'package' },
    { route: 'my-money', title: 'money', icon: 'credit-card' },
    { route: 'me', title: 'me', icon: 'user' },
  ],
  owner: [
    { route: 'command', title: 'command', icon: 'activity' },
    { route: 'orders', title: 'orders', icon: 'package' },
    { route: 'money', title: 'money', icon: 'credit-card' },
    { route: 'team', title: 'team', icon: 'users' },
    { route: 'more', title: 'more', icon: 'grid' },
  ],
};
