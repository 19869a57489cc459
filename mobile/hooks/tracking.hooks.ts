import { useEffect } from 'react';
import { startTracking, stopTracking, superviseTracking } from '@/services/tracking/tracking';
import { useWorkplace } from './account.hooks';
import { useOpenShift } from './author.hooks';
import { useOnline } from './read.hooks';

/** Tracks the worker for exactly as long as they have a shift, queued or not. */
export function useShiftTracking(): void {
  const memberId = useWorkplace().member.id;
  const shift = useOpenShift();
  const shiftId = shift ? shift.id : shift;
  // Pings are lost until the server is in reach and has the shift, so one follows when both hold.
  const isHeard = useOnline() && !shift?.pending;

  useEffect(() => superviseTracking(), []);
  useEffect(() => {
    if (shiftId) startTracking(memberId);
    else if (shiftId === null) stopTracking();
  }, [memberId, shiftId, isHeard]);
}
