import type { LedgerEntry } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Row, RowGroup } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import type { Shown } from '@/services/outbox/preview';

/** What an entry says of itself, and the records that it belongs to. */
export function EntryLinks({ entry }: { entry: Shown<LedgerEntry> }) {
  const { t } = useTranslation();
  const { member } = useWorkplace();
  const { memberId, memberName, shiftId, orderId, orderNumber, note, reason } = entry;
  return (
    <RowGroup>
      {note && <Row icon="message-square" title={note} detail={t('common.note')} />}
      {reason && <Row icon="edit-3" tone="info" title={reason} detail={t('money.correction')} />}
      {memberId !== member.id && (
        <Row
          picture={<Avatar name={memberName} />}
          title={memberName}
          onPress={() => router.push(`/member/${memberId}`)}
        />
      )}
      {orderId && orderNumber !== null ? (
        <Row
          icon="package"
          title={t('orders.order', { number: orderNumber })}
          detail={entry.customerName}
          onPress={() => router.push(`/order/${orderId}`)}
        />
      ) : (
        entry.customerName && <Row icon="user" title={entry.customerName} />
      )}
      {shiftId && (
        <Row
          icon="clock"
          title={t('shifts.summary')}
          onPress={() => router.push(`/shift/${shiftId}`)}
        />
      )}
      {entry.pending ? (
        <Row
          icon="upload-cloud"
          tone="neutral"
          title={t('ledger.waiting')}
          detail={t('ledger.waitingDetail')}
          onPress={() => router.push('/outbox')}
        />
      ) : (
        <Row
          icon="list"
          title={t('ledger.history')}
          detail={entry.cause === 'edit' ? t('money.edit') : null}
          onPress={() => router.push(`/money-event/${entry.eventId}`)}
        />
      )}
    </RowGroup>
  );
}
