import { useTranslation } from 'react-i18next';
import { Icon, Row, RowGroup } from '@/components/ui';
import { useShareSpreadsheet } from '@/hooks/reports.hooks';
import type { Dates } from '@/services/reports.api';

const SHEETS = [
  { sheet: 'orders', icon: 'package' },
  { sheet: 'ledger', icon: 'book-open' },
  { sheet: 'handoffs', icon: 'briefcase' },
  { sheet: 'debts', icon: 'users' },
] as const;

export function ExportRows({ dates }: { dates: Dates }) {
  const { t } = useTranslation();
  const share = useShareSpreadsheet();
  return (
    <RowGroup>
      {SHEETS.map(({ sheet, icon }) => (
        <Row
          key={sheet}
          icon={icon}
          tone="neutral"
          title={t(`reports.sheets.${sheet}`)}
          detail={t(`reports.sheetDetails.${sheet}`)}
          mark={<Icon name="download" color="brand" />}
          onPress={() => share(sheet, dates)}
        />
      ))}
    </RowGroup>
  );
}
