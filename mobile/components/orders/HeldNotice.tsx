import type { HeldDelivery } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { sentences } from '@/utils/format';

interface HeldNoticeProps {
  /** With its address where the screen is not that order's own. */
  delivery: HeldDelivery & { address?: string };
}

/** Why a delivery was held, where its money is, and what happens next. */
export function HeldNotice({ delivery }: HeldNoticeProps) {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const { address, cause, collectedAmount, memberName: name } = delivery;
  const state = delivery.status === 'waiting' ? 'waiting' : 'dismissed';
  const message = sentences(
    t(`held.causes.${cause}`),
    collectedAmount > 0 && t('held.booked', { amount: format.money(collectedAmount) }),
    t(`held.${state}.${member.role}`, { name }),
  );
  return (
    <Notice
      tone={state === 'waiting' ? 'warning' : 'neutral'}
      icon="pause-circle"
      lead={address ? t(`held.${state}.leadAt`, { address }) : t(`held.${state}.lead`)}
      message={message}
    />
  );
}
