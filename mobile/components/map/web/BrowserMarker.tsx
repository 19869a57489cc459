import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { MarkerControl } from '../MarkerBadge';
import type { PlacedMarker } from '../surface';

export function BrowserMarker({ map, marker }: { map: LibreMap; marker: PlacedMarker }) {
  const { onDrag } = marker;
  const { lat, lng } = marker.point;
  const [holder] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      draggable: onDrag !== undefined,
    }).setLngLat([lng, lat]),
  );

  useEffect(() => {
    holder.addTo(map);
    // MapLibre calls every marker a button, but the control inside has a role and a name of its own.
    for (const name of ['role', 'aria-label']) holder.getElement().removeAttribute(name);
    return () => void holder.remove();
  }, [holder, map]);

  useEffect(() => void holder.setLngLat([lng, lat]), [holder, lat, lng]);

  useEffect(() => {
    const drags = holder.on('dragend', () => onDrag?.(holder.getLngLat().wrap()));
    return () => drags.unsubscribe();
  }, [holder, onDrag]);

  return createPortal(<MarkerControl marker={marker} />, holder.getElement());
}
