import type { Vehicle } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { categoryIcon } from '@/components/money/describe-row';
import { TransportBadge } from '@/components/TransportIcon';
import {
  Button,
  Card,
  Chips,
  DetailHeader,
  FILL,
  Icon,
  Inline,
  Screen,
  Text,
  Tiles,
  type IconName,
} from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { SPACE, type ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { useVehicles } from '@/hooks/vehicles.hooks';
import { dotted } from '@/utils/format';
import { describeDues } from './describe-due';
import { VehiclePill } from './VehiclePill';

const VIEWS = ['fleet', 'archived'] as const;

export function VehiclesScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('fleet');
  const add = { icon: 'plus', onPress: () => router.push('/vehicle/new') } as const;
  const header = (
    <DetailHeader
      title={t('vehicles.title')}
      end={<Button compact {...add} label={t('common.add')} />}
    >
      <Chips
        label={t('vehicles.title')}
        options={VIEWS.map((value) => ({ value, label: t(`vehicles.views.${value}.name`) }))}
        value={view}
        onChange={setView}
      />
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        list={useVehicles(view === 'archived')}
        as="cards"
        above={({ items }) => view === 'fleet' && items.length > 0 && <FleetTiles fleet={items} />}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} />}
        empty={{
          icon: view === 'fleet' ? 'truck' : 'archive',
          title: t(`vehicles.views.${view}.emptyTitle`),
          message: t(`vehicles.views.${view}.empty`),
          action: view === 'fleet' && { ...add, label: t('vehicles.add') },
        }}
      />
    </Screen>
  );
}

function FleetTiles({ fleet }: { fleet: Vehicle[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const taken = fleet.filter((vehicle) => vehicle.taken).length;
  const due = fleet.filter((vehicle) => describeDues(t, format, vehicle).length > 0).length;
  return (
    <Tiles
      tiles={[
        { label: t('vehicles.taken'), figure: format.number(taken), tone: 'info' },
        {
          label: t('vehicles.freeOnes'),
          figure: format.number(fleet.length - taken),
          tone: 'success',
        },
        {
          label: t('vehicles.dueOnes'),
          figure: format.number(due),
          tone: due ? 'warning' : 'neutral',
        },
      ]}
    />
  );
}

function VehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, plate, mileage, driver, garage } = vehicle;
  return (
    <Card onPress={() => router.push(`/vehicle/${vehicle.id}`)}>
      <Inline gap={SPACE.gap}>
        <TransportBadge transport={type} />
        <View style={FILL}>
          <Text variant="cardTitle" color="strong">
            {plate}
          </Text>
          <Text color="muted">{dotted(t(`transports.${type}`), format.km(mileage))}</Text>
        </View>
        <VehiclePill vehicle={vehicle} />
      </Inline>
      {driver && <CardLine icon="user" text={t('vehicles.with', { name: driver.name })} />}
      {!driver && garage !== '' && <CardLine icon="home" text={garage} />}
      {describeDues(t, format, vehicle).map(({ kind, when, tone }) => (
        <CardLine
          key={kind}
          icon={categoryIcon(kind)}
          color={tone}
          text={dotted(t(`money.categories.${kind}`), when)}
        />
      ))}
    </Card>
  );
}

function CardLine({ icon, text, color }: { icon: IconName; text: string; color?: ColorName }) {
  return (
    <Inline>
      <Icon name={icon} size={16} color={color} />
      <Text variant={color ? 'label' : 'body'} color={color ?? 'muted'} style={FILL}>
        {text}
      </Text>
    </Inline>
  );
}
