const SHORT = { name: 'short', tone: 'danger', icon: 'trending-down' } as const;
const OVER = { name: 'over', tone: 'info', icon: 'trending-up' } as const;
const EXACT = { name: 'exact', tone: 'success', icon: 'check-circle' } as const;

/** What counted minus expected is called, and how it looks. */
export function outcomeOf(difference: number) {
  if (difference === 0) return EXACT;
  return difference < 0 ? SHORT : OVER;
}
