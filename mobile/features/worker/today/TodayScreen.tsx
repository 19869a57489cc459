import { HeldNotices } from '@/components/orders/HeldNotices';
import { Loaded, Screen, ScrollBody } from '@/components/ui';
import { useLaterScreens } from '@/features/later/later';
import { useOpenShift } from '@/hooks/author.hooks';
import { useHeldDeliveries, useOrdersInHand } from '@/hooks/orders.hooks';
import { useToday } from '@/hooks/today.hooks';
import { ActiveOrder } from './ActiveOrder';
import { DayFigures } from './DayFigures';
import { InHand } from './InHand';
import { NextStep } from './NextStep';
import { QuickEntries } from './QuickEntries';
import { StandingNotice } from './StandingNotice';
import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  const today = useToday();
  const orders = useOrdersInHand();
  const held = useHeldDeliveries();
  const shift = useOpenShift();
  const taxi = shift?.transport === 'taxi';
  const [next, ...later] = orders.data?.active ?? [];
  useLaterScreens([today, orders].every(({ data, error }) => data ?? error));
  return (
    <Screen header={<TodayHeader />}>
      <Loaded read={today}>
        {(day) => (
          <ScrollBody onRefresh={() => Promise.all([today.refetch(), orders.refetch()])}>
            <StandingNotice />
            <HeldNotices deliveries={held} />
            <DayFigures day={day} />
            {taxi && <QuickEntries taxi />}
            <NextStep idle={orders.data !== undefined && !next} />
            {next && <ActiveOrder order={next} more={later.length} />}
            <InHand cash={day.cashInHand} goods={orders.data?.goods.length} />
            {shift && !taxi && <QuickEntries />}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
