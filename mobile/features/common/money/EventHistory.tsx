import type { MoneyRow } from '@tallyrun/contract';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRow } from '@/components/money/describe-row';
import { RowPill } from '@/components/money/MoneyRowItem';
import { Row, RowGroup, SectionTitle } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { Shown } from '@/services/outbox/preview';
import { dotted } from '@/utils/format';

type Booking = [Shown<MoneyRow>, ...Shown<MoneyRow>[]];

/** Rows that were written together: the original, then each edit or correction. */
function bookingsOf(rows: Shown<MoneyRow>[]): Booking[] {
  const bookings: Booking[] = [];
  for (const row of rows) {
    const last = bookings.at(-1);
    if (last?.[0].cause === row.cause && last[0].recordedAt === row.recordedAt) last.push(row);
    else bookings.push([row]);
  }
  return bookings;
}

export function EventHistory({ rows }: { rows: Shown<MoneyRow>[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return bookingsOf(rows).map((booking) => {
    const [{ id, cause, reason, occurredAt, recordedAt }] = booking;
    // An edit keeps the date of its entry, so only the time of recording says when it was made.
    const when = format.moment(cause === 'edit' ? recordedAt : occurredAt);
    return (
      <Fragment key={id}>
        <SectionTitle>{dotted(t(`money.${cause}`), when)}</SectionTitle>
        <RowGroup>
          {booking.map((row) => {
            const look = describeRow(t, row);
            const isRemarkable = row.pending === true || row.late || row.reversesId !== null;
            return (
              <Row
                key={row.id}
                {...look}
                tone={row.reversesId ? 'neutral' : look.tone}
                detail={dotted(row.method && t(`money.methods.${row.method}`), row.note)}
                value={format.money(row.amount)}
                pill={isRemarkable && <RowPill row={row} />}
              />
            );
          })}
          {reason ? (
            <Row icon="edit-3" tone="info" title={t('money.reason')} detail={reason} />
          ) : null}
        </RowGroup>
      </Fragment>
    );
  });
}
