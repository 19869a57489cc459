import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function OwnerTabs() {
  return <RoleTabs role="owner" />;
}
