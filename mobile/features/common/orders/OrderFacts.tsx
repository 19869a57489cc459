import type { OrderDetail } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '@/components/ContactButtons';
import { reasonOf } from '@/components/orders/describe-order';
import { IconButton, Row, RowGroup } from '@/components/ui';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';
import { navigateTo } from '@/utils/reach';

/** Where it goes, to whom, what it is, and what it is linked to. */
export function OrderFacts({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const {
    customer,
    items,
    pickedUpAt,
    assigneeId,
    assigneeName,
    runId,
    runName,
    copyId,
    copyOfId,
  } = order;
  return (
    <RowGroup>
      <Row
        icon="map-pin"
        title={order.address}
        detail={order.note}
        control={
          <IconButton
            icon="navigation"
            label={t('order.navigate')}
            onPress={() => navigateTo(order)}
          />
        }
      />
      {customer && <CustomerRow order={order} customer={customer} />}
      {items !== '' && (
        <Row
          icon="package"
          title={items}
          detail={pickedUpAt && t('order.pickedUpAt', { time: format.moment(pickedUpAt) })}
        />
      )}
      {order.reasonCode && (
        <Row
          icon="alert-circle"
          tone="warning"
          title={reasonOf(t, order)}
          detail={t('order.whyNot')}
        />
      )}
      {isOwner && assigneeId && assigneeName && (
        <Row
          icon="truck"
          title={assigneeName}
          detail={t('common.courier')}
          onPress={() => router.push(`/member/${assigneeId}`)}
        />
      )}
      {isOwner && runId && runName && (
        <Row
          icon="map"
          title={runName}
          detail={t('runs.run')}
          onPress={() => router.push(`/run/${runId}`)}
        />
      )}
      {copyOfId && (
        <Row
          icon="repeat"
          title={t('order.earlierTry')}
          onPress={() => router.push(`/order/${copyOfId}`)}
        />
      )}
      {copyId && (
        <Row
          icon="repeat"
          title={t('order.nextTry')}
          onPress={() => router.push(`/order/${copyId}`)}
        />
      )}
    </RowGroup>
  );
}

interface CustomerRowProps {
  order: OrderDetail;
  customer: NonNullable<OrderDetail['customer']>;
}

function CustomerRow({ order, customer: { id, name, phone } }: CustomerRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = order.customerBalance;

  function standing() {
    if (!balance) return phone;
    const amount = format.money(Math.abs(balance));
    if (balance < 0) return t('order.inCredit', { amount });
    return t(order.status === 'delivered' ? 'order.owesInAll' : 'order.owesFromEarlier', {
      amount,
    });
  }

  return (
    <Row
      icon="user"
      title={name === order.address ? t('common.customer') : name}
      detail={standing()}
      onPress={balance === null ? undefined : () => router.push(`/customer/${id}`)}
      chevron={balance !== null && !phone}
      control={phone ? <ContactButtons name={name} phone={phone} /> : null}
    />
  );
}
