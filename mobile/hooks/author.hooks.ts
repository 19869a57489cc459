import type { Answer, Shift } from '@tallyrun/contract';
import type { Author } from '@/services/author';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import { previewedList, type Shown } from '@/services/outbox/preview';
import { queryClient } from '@/services/query-client';
import { todayApi } from '@/services/today.api';
import { useWorkplace } from './account.hooks';
import { useRead } from './read.hooks';
import { companyWritesAfter } from './writes.hooks';

function openShiftOf(today: Answer<'getToday'> | undefined, writes: readonly OutboxItem[]) {
  const shifts = previewedList(writes, 'shift', today?.shift ? [today.shift] : []);
  return shifts.find((shift) => shift.status === 'open') ?? (today && null);
}

/** The worker's open shift, counting queued starts and ends. Undefined until it is known. */
export function useOpenShift(): Shown<Shift> | null | undefined {
  const { isOwner } = useWorkplace();
  const { data: today, writes } = useRead({ ...todayApi.today(), enabled: !isOwner });
  return isOwner ? null : openShiftOf(today, writes);
}

/** Today is in the worker's offline set, so a write need not keep a read of its own. */
function openShiftNow(): Shift | null {
  const today = queryClient.getQueryData(todayApi.today().queryKey);
  return openShiftOf(today?.value, companyWritesAfter(today?.sentUpTo)) ?? null;
}

/** Gives a domain's write its author, so that a screen passes only what the user chose. */
export function useWrite<Input extends unknown[], Result>(
  write: (author: Author, ...input: Input) => Result,
) {
  const { member, format, isOwner } = useWorkplace();
  return (...input: Input) =>
    write({ member, format, shift: isOwner ? null : openShiftNow() }, ...input);
}
