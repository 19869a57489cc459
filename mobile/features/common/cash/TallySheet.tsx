import { sumOf, times } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, FILL, IconButton, Inline, InputBox, Sheet, SumLine, Text } from '@/components/ui';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';
import { clamp } from '@/utils/clamp';
import { denominationsOf } from '@/utils/denominations';

const MOST_PIECES = 9999;

interface TallySheetProps {
  /** How many there are of each of the currency's denominations, in their order. */
  tally: number[];
  expected: number;
  onChange: (tally: number[], total: number) => void;
  onClose: () => void;
}

/** Counts cash by its notes and coins. */
export function TallySheet({ tally, expected, onChange, onClose }: TallySheetProps) {
  const { t } = useTranslation();
  const { format, company } = useWorkplace();
  const piles = denominationsOf(company.currency).map((value, index) => ({
    value,
    pieces: tally[index] ?? 0,
  }));

  function recount(value: number, pieces: number) {
    const after = piles.map((pile) => (pile.value === value ? { value, pieces } : pile));
    onChange(
      after.map((pile) => pile.pieces),
      sumOf(after, worthOf),
    );
  }

  return (
    <Sheet title={t('tally.title')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {piles.map((pile) => (
          <PileCounter
            key={pile.value}
            {...pile}
            onChange={(pieces) => recount(pile.value, pieces)}
          />
        ))}
      </ScrollView>
      <SumLine
        total
        label={t('tally.total', { amount: format.money(expected) })}
        value={format.money(sumOf(piles, worthOf))}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

interface Pile {
  value: number;
  pieces: number;
}

const worthOf = ({ value, pieces }: Pile) => times(value, pieces);

function PileCounter({ value, pieces, onChange }: Pile & { onChange: (pieces: number) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = format.money(value);
  const step = (by: number) => onChange(clamp(pieces + by, 0, MOST_PIECES));
  return (
    <Inline gap={4} style={styles.pile}>
      <View style={FILL}>
        <Text variant="cardTitle" color="strong" figures>
          {amount}
        </Text>
        {pieces > 0 && (
          <Text variant="tag" color="brand" figures>
            {`× ${pieces} = ${format.money(worthOf({ value, pieces }))}`}
          </Text>
        )}
      </View>
      <IconButton icon="minus" label={t('tally.fewer', { amount })} onPress={() => step(-1)} />
      <View style={styles.box}>
        <InputBox
          aria-label={t('tally.howMany', { amount })}
          inputMode="numeric"
          placeholder="0"
          selectTextOnFocus
          maxLength={String(MOST_PIECES).length}
          value={pieces === 0 ? '' : String(pieces)}
          onChangeText={(typed) => onChange(/^\d*$/.test(typed) ? Number(typed) : pieces)}
          style={styles.pieces}
        />
      </View>
      <IconButton
        icon="plus"
        color="brand"
        label={t('tally.more', { amount })}
        onPress={() => step(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  pile: { paddingVertical: 3 },
  box: { width: 76 },
  pieces: { textAlign: 'center' },
});
