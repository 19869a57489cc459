import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ClockState {
  /** What to add to the phone's clock. */
  offset: number;
  /** A time that is known to have passed. */
  notBefore: number;
}

export const useClockStore = create(
  persist((): ClockState => ({ offset: 0, notBefore: 0 }), {
    name: 'clock',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
