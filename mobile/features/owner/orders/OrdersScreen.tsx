import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/ui';
import { RunsList } from '../runs/RunsList';
import { AllOrders } from './AllOrders';
import { OrdersHeader } from './OrdersHeader';

export function OrdersScreen() {
  const { side } = useLocalSearchParams<{ side?: string }>();
  if (side !== 'runs') return <AllOrders />;
  return (
    <Screen header={<OrdersHeader side="runs" />}>
      <RunsList />
    </Screen>
  );
}
