import type { Alert, AlertKind, AlertValues } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import { documentName } from '@/utils/document-name';
import { dotted, type Format } from '@/utils/format';

interface Wording {
  title: string;
  detail: string;
}

/** An alert in plain words, for its row and for its notification. */
export function describeAlert(alert: Alert, format: Format, t: TFunction): Wording {
  const { money } = format;
  const say = (key: Exclude<AlertKind, Deadline>, values: object = {}): Wording => {
    const all = { name: alert.memberName, plate: alert.vehiclePlate, ...values };
    return { title: t(`alertTitles.${key}`, all), detail: t(`alertDetails.${key}`, all) };
  };

  switch (alert.kind) {
    case 'member_joined':
    case 'shift_clash':
    case 'vehicle_clash':
      return say(alert.kind);
    case 'orders_assigned':
    case 'orders_taken_back':
    case 'orders_cancelled':
      return say(alert.kind, alert.values);
    case 'cash_limit': {
      const { cashInHand, cashLimit } = alert.values;
      return say(alert.kind, { cash: money(cashInHand), limit: money(cashLimit) });
    }
    case 'handoff_pending':
      return say(alert.kind, { amount: money(alert.values.expected) });
    case 'held_delivery':
      return say(alert.kind, { ...alert.values, amount: money(alert.values.collectedAmount) });
    case 'long_shift':
      return say(alert.kind, { when: format.moment(alert.values.startedAt) });
    case 'odometer_gap': {
      const { km } = alert.values;
      return say(alert.kind, { km: format.km(Math.abs(km)), context: km < 0 ? 'below' : '' });
    }
    case 'odometer_dispute':
      return say(alert.kind, { reading: format.km(alert.values.reported) });
    case 'rights_changed':
      return say(alert.kind, { context: rightsContext(alert.values) });
    case 'handoff_confirmed': {
      const { counted, difference } = alert.values;
      return say(alert.kind, {
        amount: money(counted),
        difference: money(Math.abs(difference)),
        context: ['short', '', 'over'][Math.sign(difference) + 1],
      });
    }
    case 'insurance_due':
    case 'service_due':
    case 'document_expiring':
      return describeDeadline(alert, format, t);
  }
}

type Deadline = 'insurance_due' | 'service_due' | 'document_expiring';

function tenseOf(left: number) {
  if (left === 0) return 'now';
  return left > 0 ? 'ahead' : 'past';
}

function describeDeadline(alert: Alert & { kind: Deadline }, format: Format, t: TFunction) {
  const { date } = alert.values;
  const kmLeft = alert.kind === 'service_due' ? alert.values.kmLeft : null;
  const limits = [];
  if (date !== null) {
    const left = format.daysUntil(date);
    limits.push({ left, span: t('units.days', { count: Math.abs(left) }) });
  }
  if (kmLeft !== null) limits.push({ left: kmLeft, span: format.km(Math.abs(kmLeft)) });

  const [title = '', other] = limits
    .sort((a, b) => Math.sign(a.left) - Math.sign(b.left))
    .map(({ left, span }) => t(`deadlines.${alert.kind}.${tenseOf(left)}`, { span }));
  const whose =
    alert.kind === 'document_expiring'
      ? dotted(alert.memberName, documentName(t, alert.values.documentKind))
      : alert.vehiclePlate;
  return { title, detail: dotted(whose, other ?? (date && format.date(date))) };
}

function rightsContext({ canClaim, canHandleCash, suspended }: AlertValues['rights_changed']) {
  if (suspended) return 'suspended';
  if (canClaim) return canHandleCash ? 'both' : 'claim';
  return canHandleCash ? 'cash' : '';
}
