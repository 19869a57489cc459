import type { Answer } from '@tallyrun/contract';
import { useDraftStore } from '@/stores/drafts.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { queryClient } from './query-client';
import type { Snapshot } from './reads';

/** The account's company, as the phone last heard. */
export const knownCompanyId = () =>
  queryClient.getQueryData<Snapshot<Answer<'getMe'>>>(['getMe', {}])?.value.company?.id;

function forgetCompany(): void {
  const predicate = ({ queryKey }: { queryKey: readonly unknown[] }) => queryKey[0] !== 'getMe';
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A screen would go on showing a read that was only removed.
  void queryClient.resetQueries({ predicate });
  useDraftStore.setState({ drafts: {} });
  useOutboxStore.getState().outbox?.forgetSentUpTo(Infinity).catch(console.error);
}

/** Wipes the phone's copy of a company once the account is out of it, until the function it gives is called. */
export function followCompany(): () => void {
  let known = knownCompanyId();
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const former = known;
    known = knownCompanyId();
    if (former !== undefined && former !== known) forgetCompany();
  });
}
