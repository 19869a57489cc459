import { useEffect, useState } from 'react';
import { useMapSource } from '@/hooks/maps.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { PlainSurface } from './PlainSurface';
import type { SurfaceProps } from './surface';
import type * as Chunk from './web/BrowserMap';

function useStreets() {
  const source = useMapSource();
  return source && (source.styleUrl ?? source.tiles);
}

export const useHasStreets = () => Boolean(useStreets());

/** MapLibre is large, so it is fetched only once there are streets to draw. */
export function MapSurface(props: SurfaceProps) {
  const streets = useStreets();
  const online = useOnline();
  const [chunk, setChunk] = useState<typeof Chunk>();
  const [drawable, setDrawable] = useState(true);

  useEffect(() => {
    // A fetch that fails is tried again when the connection returns.
    if (streets) import('./web/BrowserMap').then(setChunk, () => undefined);
  }, [streets, online]);

  if (streets === null) return <PlainSurface {...props} reason="noMap" />;
  if (!drawable) return <PlainSurface {...props} reason="device" />;
  if (!streets || !chunk)
    return <PlainSurface {...props} reason={online ? undefined : 'offline'} />;
  return <chunk.BrowserMap {...props} streets={streets} onNoWebGl={() => setDrawable(false)} />;
}
