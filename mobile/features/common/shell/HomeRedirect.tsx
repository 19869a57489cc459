import { Redirect } from 'expo-router';
import { TABS } from '@/components/navigation/tabs';
import { useWorkplace } from '@/hooks/account.hooks';

export function HomeRedirect() {
  const [home] = TABS[useWorkplace().member.role];
  return <Redirect href={`/${home.route}`} />;
}
