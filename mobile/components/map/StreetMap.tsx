import type { Point } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FILL, Text } from '@/components/ui';
import { MAP_PALETTES, RADIUS } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { useMapSource } from '@/hooks/maps.hooks';
import { themedStyles, useIsWide, useScheme } from '@/hooks/theme.hooks';
import { framing, pointOf, ZOOM, zoomedBy, type Camera, type Size } from './camera';
import { clusterIndexOf, clustersInView, fannedOut } from './clusters';
import { MapButton, useFloatingStyles } from './MapButton';
import { MapSurface } from './MapSurface';
import type { MapMarker, MapRoute, PlacedMarker } from './surface';

/** More than this cannot be told apart, and would slow the map down. */
const MOST_SINGLE_MARKERS = 100;

interface StreetMapProps {
  /** What a screen reader calls the map. */
  label: string;
  markers?: MapMarker[];
  clustered?: boolean;
  route?: MapRoute;
  ownPosition?: Point | null;
  /** A pin that a drag or a tap moves. Until it is set, the map looks at `near`. */
  pin?: { point: Point | null; near?: Point; onMove: (to: Point) => void };
  /** The map follows its content until the user moves it, and again once this changes. */
  subject?: string;
  caption?: string;
  height?: number | 'fill';
}

/** Where a map with nothing on it looks. */
function useHomeView(): Camera {
  const { base } = useWorkplace().company;
  const town = useMapSource()?.tiles?.centre;
  const home = base ?? town;
  return home
    ? { lat: home.lat, lng: home.lng, zoom: ZOOM.town }
    : { lat: 25, lng: 0, zoom: ZOOM.world };
}

const toDoorstep = (degrees: number) => Number(degrees.toFixed(6));

function MapContent(props: StreetMapProps & { size: Size }) {
  const { markers = [], clustered = false, ownPosition, pin, subject, size } = props;
  const route = props.route && props.route.line.length > 1 ? props.route : undefined;
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const home = useHomeView();
  const [chosen, choose] = useState<{ camera: Camera; panned: boolean; subject?: string }>();
  const view = chosen?.subject === subject ? chosen : undefined;

  const content = [
    ...markers.map(({ point }) => point),
    ...(route?.line.map(pointOf) ?? []),
    ...[ownPosition, pin?.point ?? pin?.near].flatMap((point) => point ?? []),
  ];
  const camera =
    view?.camera ?? framing(content, size, wide || props.caption !== undefined) ?? home;
  const lookAt = (to: Camera) => choose({ camera: to, panned: false, subject });
  const movePin = ({ lat, lng }: Point) => {
    lookAt(camera);
    pin?.onMove({ lat: toDoorstep(lat), lng: toDoorstep(lng) });
  };

  const index = clustered || markers.length > MOST_SINGLE_MARKERS ? clusterIndexOf(markers) : null;
  const you: PlacedMarker[] = ownPosition
    ? [{ id: 'you', point: ownPosition, name: t('map.you'), icon: 'navigation', tone: 'here' }]
    : [];
  const movable = pin?.point
    ? [{ id: 'pin', point: pin.point, name: t('map.pin'), onDrag: movePin }]
    : [];
  const placed = fannedOut(
    index ? clustersInView(index, camera, size, lookAt) : markers,
    camera.zoom,
  );

  return (
    <>
      <MapSurface
        size={size}
        camera={camera}
        panned={view?.panned ?? false}
        embedded={props.height !== 'fill'}
        markers={[...you, ...placed, ...movable]}
        route={route}
        onPan={(to) => choose({ camera: to, panned: true, subject })}
        onTap={pin && movePin}
      />
      <View style={styles.buttons}>
        {wide && (
          <>
            <MapButton
              icon="plus"
              label={t('map.zoomIn')}
              onPress={() => lookAt(zoomedBy(camera, 1))}
            />
            <MapButton
              icon="minus"
              label={t('map.zoomOut')}
              onPress={() => lookAt(zoomedBy(camera, -1))}
            />
          </>
        )}
        {view && (
          <MapButton icon="maximize" label={t('map.recentre')} onPress={() => choose(undefined)} />
        )}
      </View>
    </>
  );
}

/** The app's one map: the phone's own, or MapLibre in a browser. */
export function StreetMap(props: StreetMapProps) {
  const { label, caption, height = 250 } = props;
  const styles = useStyles();
  const { floating } = useFloatingStyles();
  const backgroundColor = MAP_PALETTES[useScheme()].land;
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, { backgroundColor }, height === 'fill' ? FILL : { height }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen has no size in a browser, and its map must keep its view.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MapContent {...props} size={size} />}
      {caption ? (
        <View style={[floating, styles.caption]}>
          <Text variant="label" color="strong">
            {caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  buttons: { position: 'absolute', top: 2, right: 2, flexDirection: 'row-reverse' },
  caption: {
    position: 'absolute',
    top: 9,
    left: 9,
    maxWidth: '78%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    pointerEvents: 'none',
  },
}));
