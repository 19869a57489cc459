import type { MoneyRow } from '@tallyrun/contract';
import type { ReactNode } from 'react';
import type { EmptyStateProps } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat } from '@/hooks/account.hooks';
import type { LoadableList } from '@/hooks/read.hooks';
import type { Shown } from '@/services/outbox/preview';
import { MoneyRowItem } from './MoneyRowItem';

interface StatementListProps<Data> {
  list: LoadableList<Data>;
  /** The worker or customer whose balance it is. The rows do not repeat their name. */
  holderId?: string;
  above: (data: Data) => ReactNode;
  sectionOf?: (row: MoneyRow) => string;
  empty: EmptyStateProps;
}

/** A balance above the rows behind it, by day. */
export function StatementList<Data extends { items: Shown<MoneyRow>[] }>({
  holderId,
  ...list
}: StatementListProps<Data>) {
  const format = useFormat();
  return (
    <PagedList
      as="rows"
      sectionOf={(row) => format.day(row.occurredAt)}
      renderItem={(row) => <MoneyRowItem row={row} change={row.amount} holderId={holderId} />}
      {...list}
    />
  );
}
