import type { Point } from '@tallyrun/contract';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useColors, useScheme } from '@/hooks/theme.hooks';
import { boundsOf, pointOf, zoomShowing, type Camera, type Size } from './camera';
import { MarkerBadge } from './MarkerBadge';
import { PlainSurface } from './PlainSurface';
import { ROUTE_STROKE, type PlacedMarker, type SurfaceProps } from './surface';

const MIDDLE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function regionOf(camera: Camera, size: Size): Region {
  const [west, south, east, north] = boundsOf(camera, size);
  return {
    ...toLatLng(camera),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 359),
  };
}

/** Google's map ends the app when the build has no key. Expo Go brings its own. */
export const useHasStreets = () =>
  Platform.OS !== 'android' ||
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
  Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

function PhoneMarker({ marker, order }: { marker: PlacedMarker; order: number }) {
  return (
    <Marker
      accessibilityLabel={marker.name}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      coordinate={toLatLng(marker.point)}
      anchor={MIDDLE}
      zIndex={order}
      stopPropagation
      onPress={() => marker.onPress?.()}
      draggable={marker.onDrag !== undefined}
      onDragEnd={({ nativeEvent }) => marker.onDrag?.(toPoint(nativeEvent.coordinate))}
    >
      <MarkerBadge marker={marker} />
    </Marker>
  );
}

function PhoneMap({ size, camera, panned, markers, route, onPan, onTap }: SurfaceProps) {
  const scheme = useScheme();
  const colors = useColors();
  const map = useRef<MapView>(null);
  // Apple's map does not say whether a move was the user's.
  const touched = useRef(false);
  const [ready, setReady] = useState(false);

  const { lat, lng, zoom } = camera;
  useEffect(() => {
    if (!ready || panned) return;
    touched.current = false;
    map.current?.animateToRegion(regionOf({ lat, lng, zoom }, size));
  }, [ready, panned, lat, lng, zoom, size]);

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={() => (touched.current = true)}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(camera, size)}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setReady(true)}
        onPress={({ nativeEvent }) => onTap?.(toPoint(nativeEvent.coordinate))}
        onPoiClick={({ nativeEvent }) => onTap?.(toPoint(nativeEvent.coordinate))}
        onRegionChangeComplete={(region, { isGesture }) => {
          if (Platform.OS === 'ios' ? touched.current : isGesture)
            onPan({ ...toPoint(region), zoom: zoomShowing(region.longitudeDelta, size) });
        }}
      >
        {route && (
          <Polyline
            coordinates={route.line.map(pointOf).map(toLatLng)}
            strokeColor={colors.action}
            strokeWidth={ROUTE_STROKE.width}
            lineDashPattern={route.approximate ? ROUTE_STROKE.dashes : undefined}
          />
        )}
        {markers.map((marker, order) => (
          <PhoneMarker key={marker.id} marker={marker} order={order} />
        ))}
      </MapView>
    </View>
  );
}

export function MapSurface(props: SurfaceProps) {
  // Android reads the scheme only as the map is made, hence the key.
  const scheme = useScheme();
  return useHasStreets() ? (
    <PhoneMap key={scheme} {...props} />
  ) : (
    <PlainSurface {...props} reason="device" />
  );
}
