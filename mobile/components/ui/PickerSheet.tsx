import { foldText } from '@tallyrun/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useColors } from '@/hooks/theme.hooks';
import { Icon } from './Icon';
import type { ChooserProps } from './option';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 9;
/** By default 21 are, and each key would draw them all again. */
const SCREENFULS_DRAWN = 5;

const Divider = () => <View style={{ height: 1, backgroundColor: useColors().divider }} />;

/** One choice from a list, or a menu of actions. A long list gets a search box. */
export function PickerSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChooserProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  // Folded once and not at every key, since a run offers thousands of places.
  const texts = useMemo(
    () => options.map((option) => foldText(`${option.label} ${option.detail ?? ''}`)),
    [options],
  );
  const wanted = foldText(typed);
  const found = options.filter((_, index) => texts[index]?.includes(wanted));

  function choose(chosen: Value) {
    onClose();
    return onChange(chosen);
  }

  return (
    <Sheet title={label} onClose={onClose} tall={searchable}>
      {searchable && <SearchBox label={t('common.search')} value={typed} onChange={setTyped} />}
      <FlatList
        data={found}
        windowSize={SCREENFULS_DRAWN}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="muted" center>
            {t('common.nothingFound')}
          </Text>
        }
        renderItem={({ item }) => (
          <Row
            title={item.label}
            detail={item.detail}
            icon={item.icon}
            picture={item.picture}
            mark={
              item.disabled ? (
                <Icon name="lock" />
              ) : (
                item.value === value && <Icon name="check" color="action" />
              )
            }
            onPress={item.disabled ? undefined : () => choose(item.value)}
          />
        )}
      />
    </Sheet>
  );
}
