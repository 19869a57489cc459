import { create } from 'zustand';
import type { Outbox } from '@/services/outbox/outbox';
import type { OutboxItem } from '@/services/outbox/outbox-item';

interface OutboxState {
  /** The signed-in account's. */
  outbox: Outbox | null;
  items: readonly OutboxItem[];
  /** The Outbox screen is in front, so a refusal needs no dialog. */
  isShowing: boolean;
}

export const useOutboxStore = create<OutboxState>(() => ({
  outbox: null,
  items: [],
  isShowing: false,
}));
