import type { MoneyRow } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ZoomablePhoto } from '@/components/photo/ZoomablePhoto';
import { SectionTitle } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import type { Shown } from '@/services/outbox/preview';
import { receiptOf } from './receipt';

/** A row's receipt under its heading, if it has one. */
export function ReceiptSection({ row }: { row: Shown<MoneyRow> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const receipt = receiptOf(row);
  if (!receipt) return null;
  return (
    <>
      <SectionTitle>{t('ledger.receipt')}</SectionTitle>
      <ZoomablePhoto
        {...receipt}
        label={t('ledger.receipt')}
        contentFit="contain"
        style={styles.receipt}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  receipt: { height: 240, borderRadius: RADIUS.card, backgroundColor: colors.well },
}));
