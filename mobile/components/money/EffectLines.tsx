import { effectOf, withProfit, type MoneyLine } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, SumLine, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';

const FIGURES = [
  'cash',
  'desk',
  'debt',
  'owed',
  'income',
  'expenses',
  'differences',
  'profit',
] as const;

/** Every balance and total that these lines move. `otherwise` is said when they move none. */
export function EffectLines({
  lines,
  otherwise,
}: {
  lines: readonly MoneyLine[];
  otherwise: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const effect = withProfit(effectOf(lines));
  const moved = FIGURES.filter((figure) => effect[figure] !== 0);
  if (moved.length === 0) {
    return (
      <Card>
        <Text color="muted">{otherwise}</Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {moved.map((figure) => (
        <SumLine
          key={figure}
          label={t(`money.effects.${figure}`)}
          value={format.signedMoney(effect[figure])}
        />
      ))}
    </RowGroup>
  );
}
