import type { Rights } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';

function lackOf({ status, canClaim, canHandleCash }: Rights) {
  if (status !== 'active') return 'suspended';
  if (!canHandleCash) return canClaim ? 'cash' : 'both';
  return canClaim ? null : 'claim';
}

/** What a new or suspended worker is waiting for, and what they can do meanwhile. */
export function StandingNotice() {
  const { t } = useTranslation();
  const lack = lackOf(useWorkplace().member);
  if (!lack) return null;
  return (
    <Notice
      tone={lack === 'suspended' ? 'warning' : 'info'}
      icon={lack === 'suspended' ? 'pause-circle' : 'clock'}
      lead={t(`today.lacks.${lack}.lead`)}
      message={t(`today.lacks.${lack}.message`)}
    />
  );
}
