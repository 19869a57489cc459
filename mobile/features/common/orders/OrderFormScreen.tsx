import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { orderName } from '@/components/orders/describe-order';
import { DetailHeader, Loaded, Screen } from '@/components/ui';
import { useOrder } from '@/hooks/orders.hooks';
import type { ShownOrder } from '@/services/previews/orders';
import { dotted } from '@/utils/format';

interface OrderFormScreenProps {
  title: string;
  children: (order: ShownOrder) => ReactNode;
}

/** The frame of a form about the order that the link names. */
export function OrderFormScreen({ title, children }: OrderFormScreenProps) {
  const { t } = useTranslation();
  const read = useOrder(useLocalSearchParams<{ id: string }>().id);
  const subtitle = read.data && dotted(orderName(t, read.data), read.data.customer?.name);
  return (
    <Screen header={<DetailHeader title={title} subtitle={subtitle} />}>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}
