import type { Shift } from '@tallyrun/contract';
import { Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { laterOf } from '../platform/durations';
import { mustSee } from '../platform/must-see';
import { findOpenShift, findShift, findShiftStartedBy } from './shifts.repository';

/** What a phone says about a piece of work. Only queued work has `occurredAt`. */
export interface WorkClaim {
  occurredAt?: string;
  shiftId?: string;
}

/** Where a piece of work stands in the books. */
export interface FieldWork {
  occurredAt: string;
  shiftId: string | null;
  /** Its shift had closed by the time it arrived. */
  late: boolean;
}

/** A phone cannot know that someone else closed its shift, so it goes on working in it. */
export const wasClosedUnawares = (shift: Shift) =>
  shift.status === 'closed' && shift.closedBy !== shift.memberId;

function takesWork(shift: Shift, occurredAt: string | undefined): boolean {
  if (shift.endedAt === null) return true;
  return occurredAt !== undefined && (occurredAt <= shift.endedAt || wasClosedUnawares(shift));
}

/** The shift that a worker's piece of work belongs to, if there is one that can take it. */
export async function shiftOfWork(
  caller: Caller,
  { occurredAt, shiftId }: WorkClaim,
): Promise<Shift | undefined> {
  if (caller.isOwner) {
    await mustSee(caller, { shiftId });
    return undefined;
  }
  const { db, member } = caller;
  if (shiftId !== undefined) {
    const named = visible(await findShift(db, shiftId));
    caller.mustBeOwnerOr(named.memberId);
    if (!takesWork(named, occurredAt)) throw new Refusal('shift_closed');
    return named;
  }
  const running =
    occurredAt && (await findShiftStartedBy(db, member.id, caller.timeOf(occurredAt)));
  return running && takesWork(running, occurredAt) ? running : findOpenShift(db, member.id);
}

/** Workers need a shift to deliver and to record money. The owner needs none. */
export async function requireShift(caller: Caller, claim: WorkClaim): Promise<Shift | undefined> {
  const shift = await shiftOfWork(caller, claim);
  if (!shift && !caller.isOwner) throw new Refusal('no_shift');
  return shift;
}

/** A suspended worker takes on nothing new, but what their phone had queued still syncs. */
export function refuseIfSuspended({ member }: Caller, { occurredAt }: WorkClaim): void {
  if (member.status !== 'active' && occurredAt === undefined) throw new Refusal('suspended');
}

/** Dates work by the phone's time, but never in the future or before its shift began. */
export function fieldWork(
  caller: Caller,
  { occurredAt }: WorkClaim,
  shift: Shift | undefined,
): FieldWork {
  return {
    occurredAt: laterOf(caller.timeOf(occurredAt), shift?.startedAt ?? ''),
    shiftId: shift?.id ?? null,
    late: shift?.status === 'closed',
  };
}
