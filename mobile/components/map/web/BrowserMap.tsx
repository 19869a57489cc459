import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as LibreMap, type MapLibreEvent, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/read.hooks';
import { useScheme } from '@/hooks/theme.hooks';
import { ZOOM } from '../camera';
import { Footnote } from '../Footnote';
import type { SurfaceProps } from '../surface';
import { BrowserMarker } from './BrowserMarker';
import { withRoute } from './route-style';
import { STREETS, streetStyle, type OwnTiles } from './street-style';

interface BrowserMapProps extends SurfaceProps {
  /** Our own tiles, or the address of an outside style. */
  streets: OwnTiles | string;
  onNoWebGl: () => void;
}

function useLibreMap({ camera, embedded, streets, onPan, onTap, onNoWebGl }: BrowserMapProps) {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap>();
  const [drawn, setDrawn] = useState(false);

  const moved = useEffectEvent(({ target, originalEvent }: MapLibreEvent) => {
    const { lat, lng } = target.getCenter().wrap();
    if (originalEvent) onPan({ lat, lng, zoom: target.getZoom() });
  });
  const tapped = useEffectEvent(({ target, originalEvent, lngLat }: MapMouseEvent) => {
    if (originalEvent.target === target.getCanvas()) onTap?.(lngLat.wrap());
  });
  const open = useEffectEvent((element: HTMLElement) => {
    try {
      return new LibreMap({
        container: element,
        center: camera,
        zoom: camera.zoom,
        maxZoom: ZOOM.closest,
        maxPitch: 0,
        dragRotate: false,
        cooperativeGestures: embedded,
        attributionControl: typeof streets === 'string' && { compact: false },
        locale: {
          'Map.Title': t('map.streets'),
          'CooperativeGesturesHandler.WindowsHelpText': t('map.scrollWithCtrl'),
          'CooperativeGesturesHandler.MacHelpText': t('map.scrollWithCommand'),
          'CooperativeGesturesHandler.MobileHelpText': t('map.twoFingers'),
        },
      });
    } catch {
      onNoWebGl();
      return null;
    }
  });

  useEffect(() => {
    const opened = container.current && open(container.current);
    if (!opened) return;
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    // Told at the start too, so that new content cannot pull the map from under a finger.
    opened.on('movestart', (event) => moved(event));
    opened.on('moveend', (event) => moved(event));
    opened.on('click', (event) => tapped(event));
    opened.on('idle', () => setDrawn(true));
    // Tiles fail whenever the signal does, which the connection banner already says.
    opened.on('error', ({ error }) => console.warn(error));
    setMap(opened);
    return () => opened.remove();
  }, []);

  return { container, map, drawn };
}

export function BrowserMap(props: BrowserMapProps) {
  const { streets, route, markers, panned } = props;
  const { lat, lng, zoom } = props.camera;
  const { t } = useTranslation();
  const scheme = useScheme();
  const online = useOnline();
  const { container, map, drawn } = useLibreMap(props);

  useEffect(() => {
    // A style takes a frame to load, and a second one within that frame rebuilds the whole map.
    const frame = requestAnimationFrame(() => {
      map?.setStyle(typeof streets === 'string' ? streets : streetStyle(streets, scheme), {
        transformStyle: (_former, style) => withRoute(style, route, scheme),
      });
    });
    return () => cancelAnimationFrame(frame);
  }, [map, streets, route, scheme]);

  useEffect(() => {
    if (!panned) map?.easeTo({ center: [lng, lat], zoom });
  }, [map, panned, lat, lng, zoom]);

  const missedTiles = useRef(false);
  useEffect(() => {
    if (online && missedTiles.current && map?.getSource(STREETS)) map.refreshTiles(STREETS);
    missedTiles.current = !online;
  }, [map, online]);

  return (
    <>
      <div ref={container} aria-busy={!drawn} style={FILL_FRAME} />
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} marker={marker} />)}
      {typeof streets !== 'string' && <Footnote text={t('map.credit')} />}
    </>
  );
}

const FILL_FRAME = { position: 'absolute', inset: 0, zIndex: 0 } as const;
