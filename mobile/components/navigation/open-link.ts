import { router } from 'expo-router';
import { TABS } from './tabs';

const TAB_PATHS = [...TABS.worker, ...TABS.owner].map(({ route }) => `/${route}`);

/** A link to a tab closes the screens above the tabs. Navigating would stack a second set on them. */
export function openLink(link: string): void {
  const [path = ''] = link.split('?');
  if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(link);
  else router.navigate(link);
}
