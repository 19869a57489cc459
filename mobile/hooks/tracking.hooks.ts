import { useEffect } from 'react';
import {
  repeatLostPing,
  startTracking,
  stopTracking,
  superviseTracking,
} from '@/services/tracking/tracking';
import { useWorkplace } from './account.hooks';
import { useOpenShift } from './author.hooks';
import { useOnline } from './read.hooks';

/** Tracks the worker for exactly as long as they have a shift, queued or not. */
export function useShiftTracking(): void {
  const memberId = useWorkplace().member.id;
  const shift = useOpenShift();
  const shiftId = shift ? shift.id : shift;
  const isHeard = useOnline() && !shift?.pending;

  useEffect(() => superviseTracking(), []);
  useEffect(() => {
    if (isHeard) repeatLostPing();
  }, [isHeard]);
  useEffect(() => {
    if (shiftId) startTracking(memberId);
    else if (shiftId === null) stopTracking();
  }, [memberId, shiftId]);
}
