import type { Alert, AlertKind } from '@tallyrun/contract';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

interface AlertLook {
  icon: IconName;
  tone: Tone;
  /** The screen behind the alert. */
  link: (alert: Alert) => string;
}

const ACTIVE_ORDERS = '/my-orders?view=active';

const subjectAt = (path: string) => (alert: Alert) => `${path}/${alert.subjectId}`;
const member = ({ memberId }: Alert) => (memberId ? `/member/${memberId}` : '/team');
const vehicle = ({ vehicleId }: Alert) => (vehicleId ? `/vehicle/${vehicleId}` : '/vehicles');
const order = ({ orderId, values }: Alert) =>
  !orderId || ('count' in values && values.count !== 1) ? ACTIVE_ORDERS : `/order/${orderId}`;

export const ALERT_LOOKS: Record<AlertKind, AlertLook> = {
  member_joined: { icon: 'user-plus', tone: 'brand', link: member },
  cash_limit: { icon: 'alert-triangle', tone: 'danger', link: subjectAt('/cash') },
  handoff_pending: { icon: 'briefcase', tone: 'info', link: subjectAt('/handoff') },
  held_delivery: { icon: 'pause-circle', tone: 'danger', link: order },
  long_shift: { icon: 'clock', tone: 'warning', link: subjectAt('/shift') },
  shift_clash: { icon: 'copy', tone: 'warning', link: subjectAt('/shift') },
  vehicle_clash: { icon: 'truck', tone: 'warning', link: subjectAt('/shift') },
  odometer_gap: { icon: 'activity', tone: 'warning', link: subjectAt('/shift') },
  odometer_dispute: { icon: 'activity', tone: 'warning', link: subjectAt('/shift') },
  insurance_due: { icon: 'shield', tone: 'warning', link: vehicle },
  service_due: { icon: 'settings', tone: 'warning', link: vehicle },
  document_expiring: { icon: 'file-text', tone: 'warning', link: member },
  orders_assigned: { icon: 'package', tone: 'brand', link: order },
  // The order is no longer theirs to open.
  orders_taken_back: { icon: 'corner-up-left', tone: 'warning', link: () => ACTIVE_ORDERS },
  orders_cancelled: { icon: 'x-circle', tone: 'danger', link: order },
  rights_changed: { icon: 'key', tone: 'info', link: () => '/today' },
  handoff_confirmed: { icon: 'check-circle', tone: 'success', link: subjectAt('/handoff') },
};
