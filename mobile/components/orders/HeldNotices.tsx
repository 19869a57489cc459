import type { ListedHeldDelivery } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { HeldNotice } from './HeldNotice';

/** The owner is led to each proof. A worker is told here, as the order may no longer open for them. */
export function HeldNotices({ deliveries }: { deliveries: ListedHeldDelivery[] }) {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  if (!isOwner) return deliveries.map((held) => <HeldNotice key={held.id} delivery={held} />);
  return (
    <RowGroup>
      {deliveries.map(({ id, orderId, address, memberName: name }) => (
        <Row
          key={id}
          icon="pause-circle"
          tone="warning"
          title={t('held.review', { name })}
          detail={address}
          onPress={() => router.push(`/order/${orderId}`)}
        />
      ))}
    </RowGroup>
  );
}
