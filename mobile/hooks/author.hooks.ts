import type { Shift } from '@tallyrun/contract';
import type { Author } from '@/services/author';
import { previewedList, type Shown } from '@/services/outbox/preview';
import { todayApi } from '@/services/today.api';
import { useWorkplace } from './account.hooks';
import { useRead } from './read.hooks';

/** The worker's open shift, counting queued starts and ends. Undefined until it is known. */
export function useOpenShift(): Shown<Shift> | null | undefined {
  const { isOwner } = useWorkplace();
  const { data: today, writes } = useRead({ ...todayApi.today(), enabled: !isOwner });
  if (isOwner) return null;
  const shifts = previewedList(writes, 'shift', today?.shift ? [today.shift] : []);
  return shifts.find((shift) => shift.status === 'open') ?? (today && null);
}

function useAuthor(): Author {
  const { member, format } = useWorkplace();
  return { member, format, shift: useOpenShift() ?? null };
}

/** Gives a domain's write its author, so that a screen passes only what the user chose. */
export function useWrite<Input extends unknown[], Result>(
  write: (author: Author, ...input: Input) => Result,
) {
  const author = useAuthor();
  return (...input: Input) => write(author, ...input);
}
