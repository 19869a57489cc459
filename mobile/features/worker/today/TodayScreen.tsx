import { Loaded, Screen, ScrollBody } from '@/components/ui';
import { useToday } from '@/hooks/today.hooks';
import { DayFigures } from './DayFigures';
import { InHand } from './InHand';
import { NextStep } from './NextStep';
import { StandingNotice } from './StandingNotice';
import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  const today = useToday();
  return (
    <Screen header={<TodayHeader />}>
      <Loaded read={today}>
        {(day) => (
          <ScrollBody onRefresh={today.refetch}>
            <StandingNotice />
            <DayFigures day={day} />
            <NextStep />
            <InHand cash={day.cashInHand} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
