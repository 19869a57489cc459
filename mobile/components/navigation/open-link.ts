import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { router, useNavigationContainerRef } from 'expo-router';
import { TABS } from './tabs';

const TAB_PATHS = [...TABS.worker, ...TABS.owner].map(({ route }) => `/${route}`);

/** A link to a tab closes the screens above the tabs. Navigating would stack a second set on them. */
export function useOpenLink(): (link: string) => void {
  const navigation = useNavigationContainerRef() as NavigationContainerRef<ParamListBase>;
  return (link) => {
    const [path = ''] = link.split('?');
    const isOnTab = TAB_PATHS.includes(`/${navigation.getCurrentRoute()?.name}`);
    if (TAB_PATHS.includes(path) && !isOnTab) router.dismissTo(link);
    else router.navigate(link);
  };
}
