import { pinOf, type Point } from '@tallyrun/contract';
import { accountApi } from '@/services/account.api';
import { send } from '@/services/api';
import type { LocationSource, TakeReading } from '@/services/device';
import { queryClient } from '@/services/query-client';
import { todayApi } from '@/services/today.api';
import { stepsAlong } from '../server/demo/live/way';

const STEP_MS = 2500;
const STEP_METERS = 10;

interface Journey {
  position: Point | null;
  orderId?: string;
  steps: Point[];
}

const activeOrder = () => queryClient.getQueryData(todayApi.today().queryKey)?.value.activeOrder;

async function startingPoint(): Promise<Point | null> {
  const me = queryClient.getQueryData(accountApi.me().queryKey)?.value;
  if (!me?.member) return null;
  const { lastLocation } = await send('getMember', { params: { id: me.member.id } });
  return pinOf(lastLocation ?? me.company?.base ?? activeOrder() ?? {});
}

async function advance(journey: Journey): Promise<void> {
  journey.position ??= await startingPoint();
  const id = activeOrder()?.id;
  if (id && id !== journey.orderId && journey.position) {
    const { line } = await send('getOrderRoute', { params: { id }, query: journey.position });
    journey.steps = stepsAlong(line, STEP_METERS);
    journey.orderId = id;
  }
  journey.position = journey.steps.shift() ?? journey.position;
}

/** A courier who sets out from where they were last seen, and takes the road to the active order. */
export function simulatedLocation(take: TakeReading): LocationSource {
  let timer: ReturnType<typeof setInterval> | undefined;

  async function move(journey: Journey): Promise<void> {
    // With no signal there is no way to ask for, so the courier waits.
    await advance(journey).catch(() => undefined);
    if (timer) await take(journey.position ?? 'on');
  }

  return {
    watch() {
      if (timer) return;
      const journey = { position: null, steps: [] };
      timer = setInterval(() => void move(journey), STEP_MS);
      void move(journey);
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
