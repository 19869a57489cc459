import { metersBetween, pinOf, type Point } from '@tallyrun/contract';
import { accountApi } from '@/services/account.api';
import type { LocationSource, TakeReading } from '@/services/device';
import { queryClient } from '@/services/query-client';
import { todayApi } from '@/services/today.api';

const STEP_MS = 2500;
const STEP_METERS = 30;

function companyBase(): Point | null {
  const me = queryClient.getQueryData(accountApi.me().queryKey)?.value;
  return pinOf(me?.company?.base ?? {});
}

function activeOrderPin(): Point | null {
  const today = queryClient.getQueryData(todayApi.today().queryKey)?.value;
  return pinOf(today?.activeOrder ?? {});
}

function stepToward(from: Point, to: Point): Point {
  const share = Math.min(1, STEP_METERS / metersBetween(from, to));
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

/** A courier who sets out from the company's base and heads straight for the active order. */
export function simulatedLocation(take: TakeReading): LocationSource {
  let position: Point | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function move(): void {
    const goal = activeOrderPin();
    position = position ? stepToward(position, goal ?? position) : (companyBase() ?? goal);
    void take(position ?? 'on');
  }

  return {
    watch() {
      timer ??= setInterval(move, STEP_MS);
      move();
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
      position = null;
    },
  };
}
