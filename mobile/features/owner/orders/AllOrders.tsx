import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FILL, IconButton, Inline, Screen, SearchBox } from '@/components/ui';
import { useBackButton } from '@/hooks/back-button.hooks';
import { useSettled } from '@/hooks/clock.hooks';
import { OrderFilters, useLinkedView } from './OrderFilters';
import { OrderList } from './OrderList';
import { OrdersHeader } from './OrdersHeader';

export function AllOrders() {
  const { t } = useTranslation();
  const view = useLinkedView();
  const [typed, setTyped] = useState('');
  const [selecting, setSelecting] = useState(false);
  const q = useSettled(typed.trim()) || undefined;
  const stopSelecting = () => setSelecting(false);
  useBackButton(selecting ? stopSelecting : undefined);

  return (
    <Screen
      header={
        <OrdersHeader side="orders" onDone={selecting ? stopSelecting : undefined}>
          <Inline gap={4}>
            <View style={FILL}>
              <SearchBox label={t('orderList.search')} value={typed} onChange={setTyped} />
            </View>
            {!selecting && (
              <IconButton
                icon="check-square"
                label={t('orderList.select')}
                onPress={() => setSelecting(true)}
              />
            )}
          </Inline>
          <OrderFilters view={view} />
        </OrdersHeader>
      }
    >
      <OrderList
        // A selection ends with its list, and one filter's results never stand in for another's.
        key={[view, selecting].join()}
        query={{ status: view === 'all' ? undefined : view, q }}
        selecting={selecting}
        onActed={stopSelecting}
      />
    </Screen>
  );
}
