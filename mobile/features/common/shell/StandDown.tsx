import { useEffect } from 'react';
import { clearNotifications } from '@/services/notifications';
import { stopTracking } from '@/services/tracking/tracking';

/** Ends what `Background` set going on the device, for someone who has signed out or left. */
export function StandDown() {
  useEffect(() => {
    stopTracking();
    void clearNotifications();
  }, []);
  return null;
}
