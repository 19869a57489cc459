import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function WorkerTabs() {
  return <RoleTabs role="worker" />;
}
