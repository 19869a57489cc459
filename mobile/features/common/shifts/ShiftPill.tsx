import { useTranslation } from 'react-i18next';
import { PendingPill, Pill } from '@/components/ui';
import type { ShownShift } from '@/services/previews/shifts';

export function ShiftPill({ shift }: { shift: ShownShift }) {
  const { t } = useTranslation();
  if (shift.pending) return <PendingPill />;
  if (shift.status === 'open') return <Pill tone="success" label={t('shifts.open')} />;
  return shift.correction && <Pill tone="info" label={t('shifts.corrected')} />;
}
