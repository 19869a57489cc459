import type { PreviewRow } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Pill, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { dotted } from '@/utils/format';
import { NumberBadge } from '../NumberBadge';
import { MARK_TONES, needsALook, reasonFor } from './marks';

export function PreviewLine({ row, onPress }: { row: PreviewRow; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = MARK_TONES[row.mark];
  return (
    <Row
      picture={<NumberBadge number={row.line} tone={needsALook(row) ? tone : 'neutral'} />}
      title={row.address || t('importing.noAddress')}
      detail={dotted(row.customerName, row.items)}
      value={row.amountToCollect === null ? undefined : format.money(row.amountToCollect)}
      valueColor={row.mark === 'left_out' || row.problem ? 'muted' : 'strong'}
      pill={<Pill tone={tone} label={t(`importing.marks.${row.mark}`)} />}
      chevron={false}
      onPress={onPress}
    >
      {needsALook(row) && (
        <Text variant="small" color={tone}>
          {reasonFor(t, row)}
        </Text>
      )}
    </Row>
  );
}
