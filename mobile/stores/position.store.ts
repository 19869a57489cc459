import type { Point } from '@tallyrun/contract';
import { create } from 'zustand';

/** Where the worker is. Null between shifts, and while location is off. */
export const usePositionStore = create<{ position: Point | null }>(() => ({ position: null }));
