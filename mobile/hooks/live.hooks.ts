import { useEffect } from 'react';
import { followChanges } from '@/services/live/follow-changes';
import { useSessionStore } from '@/stores/session.store';

export function useLiveChanges(): void {
  const token = useSessionStore(({ session }) => session?.token);
  useEffect(() => (token ? followChanges(token) : undefined), [token]);
}
