import { create } from 'zustand';

export interface TappedNotification {
  memberId: string;
  link: string;
}

/** A tap can start the app, and then waits here until there are screens to open. */
export const useNotificationStore = create<{ tapped: TappedNotification | null }>(() => ({
  tapped: null,
}));

export function openFromNotification(tapped: TappedNotification): void {
  useNotificationStore.setState({ tapped });
}
