import type { Role } from '@tallyrun/contract';
import type { ComponentType } from 'react';
import { AccessDenied, DetailHeader, Screen } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';

/** Guards a screen of the stack. Its link shows "Access denied" to the other role. */
export function onlyFor(role: Role, Guarded: ComponentType): ComponentType {
  return function RoleGuard() {
    const { member, company } = useWorkplace();
    if (member.role === role) return <Guarded />;
    return (
      <Screen header={<DetailHeader title={company.name} />}>
        <AccessDenied />
      </Screen>
    );
  };
}
