import { create } from 'zustand';

/** Whether changes arrive as they happen. While they do not, the app polls. */
export const useLiveStore = create<{ live: boolean }>(() => ({ live: false }));
