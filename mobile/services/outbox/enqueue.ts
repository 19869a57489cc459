import type { Payload, WriteName } from '@tallyrun/contract';
import { useOutboxStore } from '@/stores/outbox.store';
import { ApiError } from '../api-error';
import { knownCompanyId } from '../company';
import { readClock, serverNow } from '../server-clock';
import type { WriteDetails } from './outbox-item';

/** The way that every write leaves the app. It resolves as soon as the write is safe on the phone. */
export async function enqueue<N extends WriteName>(
  op: N,
  payload: Payload<N>,
  details: WriteDetails,
): Promise<void> {
  const { outbox } = useOutboxStore.getState();
  if (!outbox) throw new ApiError('no_session');
  const made = { madeAt: serverNow(), clock: readClock(), companyId: knownCompanyId() };
  await outbox.add({ ...details, ...made, op, payload });
}
