import type { Order } from '@tallyrun/contract';
import { OrderRouteCard, StreetMap } from '@/components/map';

/** The way to the door or, for a flagged draft, the place that its address may have meant. */
export function OrderMap({ order }: { order: Order }) {
  const { flag, suggestion } = order;
  if (!flag || !suggestion) return <OrderRouteCard order={order} />;
  const { label } = suggestion;
  return (
    <StreetMap
      label={label}
      markers={[{ id: 'suggestion', point: suggestion, name: label, label: '?', tone: 'warning' }]}
    />
  );
}
