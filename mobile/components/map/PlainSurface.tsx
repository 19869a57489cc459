import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { MAP_PALETTES, SIZE } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/theme.hooks';
import { pixelOf, pointOf, type Size } from './camera';
import { Footnote } from './Footnote';
import { MarkerControl } from './MarkerBadge';
import { ROUTE_STROKE, type SurfaceProps } from './surface';

const GRID = 32;

function gridOver({ width, height }: Size): string {
  const steps = (length: number) =>
    Array.from({ length: length / GRID }, (_, index) => (index + 1) * GRID);
  const columns = steps(width).map((x) => `M${x} 0V${height}`);
  const rows = steps(height).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}

interface PlainSurfaceProps extends SurfaceProps {
  /** Why there are no streets. Absent while they load. */
  reason?: 'noMap' | 'offline' | 'device';
}

/** Markers and the route in their true places on squared paper, for when streets cannot be drawn. */
export function PlainSurface({ size, camera, markers, route, reason }: PlainSurfaceProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const paper = MAP_PALETTES[useScheme()];
  const corners = route?.line.map((position) => pixelOf(pointOf(position), camera, size));
  const inView = markers
    .map((marker) => ({ marker, ...pixelOf(marker.point, camera, size) }))
    .filter(({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width={size.width} height={size.height}>
        <Path d={gridOver(size)} stroke={paper.building} />
        {corners && (
          <Polyline
            points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.action}
            strokeWidth={ROUTE_STROKE.width}
            strokeLinejoin="round"
            strokeDasharray={route?.approximate ? ROUTE_STROKE.dashes : undefined}
          />
        )}
      </Svg>
      {inView.map(({ marker, x, y }) => (
        <View key={marker.id} style={[styles.marker, { left: x, top: y }]}>
          <MarkerControl marker={marker} />
        </View>
      ))}
      {reason && <Footnote text={t(`map.noStreets.${reason}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', margin: -SIZE.touch / 2 } });
