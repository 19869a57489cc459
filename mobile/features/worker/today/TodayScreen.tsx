import { Loaded, Screen, ScrollBody } from '@/components/ui';
import { useOrdersInHand } from '@/hooks/orders.hooks';
import { useMoneyKeptOffline, useToday } from '@/hooks/today.hooks';
import { ActiveOrder } from './ActiveOrder';
import { DayFigures } from './DayFigures';
import { InHand } from './InHand';
import { NextStep } from './NextStep';
import { StandingNotice } from './StandingNotice';
import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  const today = useToday();
  const orders = useOrdersInHand();
  const [next, ...later] = orders.data?.active ?? [];
  useMoneyKeptOffline();
  return (
    <Screen header={<TodayHeader />}>
      <Loaded read={today}>
        {(day) => (
          <ScrollBody onRefresh={() => Promise.all([today.refetch(), orders.refetch()])}>
            <StandingNotice />
            <DayFigures day={day} />
            <NextStep idle={orders.data !== undefined && !next} />
            {next && <ActiveOrder order={next} more={later.length} />}
            <InHand cash={day.cashInHand} goods={orders.data?.goods.length} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
