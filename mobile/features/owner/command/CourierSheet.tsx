import type { Member } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Row, Sheet, Tiles } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { whereaboutsOf } from './whereabouts';

interface CourierSheetProps {
  worker: Member;
  now: string;
  onClose: () => void;
}

/** The worker behind a marker, without leaving the map. */
export function CourierSheet({ worker, now, onClose }: CourierSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, online } = worker;
  const opening = (link: string) => () => {
    onClose();
    router.navigate(link);
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <Row
        picture={<Avatar name={name} online={online} />}
        title={t(online ? 'team.online' : 'team.offline')}
        detail={whereaboutsOf(worker, now, format, t)}
      />
      <Tiles
        tiles={[
          {
            label: t('card.activeOrders'),
            figure: format.number(worker.activeOrders),
            tone: 'brand',
            onPress: opening(`/order?view=active&assigneeId=${id}`),
          },
          {
            label: t('money.cashInHand'),
            figure: format.money(worker.cashInHand),
            tone: 'warning',
            onPress: opening(`/cash/${id}`),
          },
        ]}
      />
      <Button icon="user" label={t('command.courierCard')} onPress={opening(`/member/${id}`)} />
    </Sheet>
  );
}
