import type { Role } from '@tallyrun/contract';
import { Redirect, Tabs } from 'expo-router';
import { useWorkplace } from '@/hooks/account.hooks';
import { useIsWide } from '@/hooks/theme.hooks';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

/** A role's tabs. Anyone of the other role is sent to their own. */
export function RoleTabs({ role }: { role: Role }) {
  const { member } = useWorkplace();
  const wide = useIsWide();
  if (member.role !== role) return <Redirect href="/" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => !wide && <TabBar {...bar} tabs={TABS[role]} />}
    >
      {TABS[role].map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
