import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { orderName } from '@/components/orders/describe-order';
import { Row, RowGroup, SectionTitle, type IconName } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import type { ShownEvent } from '@/hooks/corrections.hooks';

const link = (icon: IconName, title: string, href: string) => ({ icon, title, href });

/** The records that a money event belongs to, as far as the reader may open them. */
export function EventLinks({ event: { latest, takenBack } }: { event: ShownEvent }) {
  const { t } = useTranslation();
  const { isOwner, member } = useWorkplace();
  const openShift = useOpenShift();
  const { eventId, eventKind, orderId, orderNumber, customerId, customerName, shiftId, memberId } =
    latest;
  const seesCustomer = isOwner || shiftId === openShift?.id;
  const links = [
    orderId !== null &&
      orderNumber !== null &&
      link('package', orderName(t, { number: orderNumber }), `/order/${orderId}`),
    eventKind === 'entry' &&
      !takenBack &&
      link('book-open', t('moneyEvent.entry'), `/entry/${eventId}`),
    eventKind === 'handoff' && link('briefcase', t('handoff.title'), `/handoff/${eventId}`),
    seesCustomer &&
      customerId !== null &&
      customerName !== null &&
      link('user', customerName, `/customer/${customerId}`),
    shiftId !== null && link('clock', t('moneyEvent.shift'), `/shift/${shiftId}`),
    memberId !== member.id && link('truck', latest.memberName, `/member/${memberId}`),
  ].filter((candidate) => candidate !== false);
  if (links.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('moneyEvent.belongsTo')}</SectionTitle>
      <RowGroup>
        {links.map(({ href, ...row }) => (
          <Row key={href} {...row} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
    </>
  );
}
