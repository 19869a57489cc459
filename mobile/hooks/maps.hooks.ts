import { metersBetween, type Point } from '@tallyrun/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { mapsApi } from '@/services/maps.api';
import { useSettled } from './clock.hooks';
import { useRead } from './read.hooks';

const REROUTE_AFTER_METERS = 120;
const SHORTEST_SEARCH = 3;

export function useMapSource() {
  const { data } = useRead(mapsApi.source());
  if (!data) return undefined;
  const { tiles, styleUrl } = data;
  return { styleUrl, tiles: tiles && { ...tiles, template: mapsApi.tileTemplate(tiles.version) } };
}

const isElsewhere = (position: Point | null, former: Point | null) =>
  position && former ? metersBetween(position, former) > REROUTE_AFTER_METERS : position !== former;

/** The way to an order. It is asked for again only once the worker has come some way. */
export function useOrderRoute(
  orderId: string,
  pin: Point,
  position: Point | null,
  wanted: boolean,
) {
  const { data, refetch } = useQuery({ ...mapsApi.route(orderId, pin, position), enabled: wanted });
  const outrun = wanted && data && isElsewhere(position, data.askedFrom) ? data : null;
  useEffect(() => {
    if (outrun) void refetch();
  }, [outrun, refetch]);
  return wanted && data?.route.from ? data.route : undefined;
}

/** While the next answer loads the last one stays, so the list does not flicker: see `current`. */
export function useAddressMatches(typed: string) {
  const text = typed.trim();
  const asked = useSettled(text);
  const enabled = Math.min(text.length, asked.length) >= SHORTEST_SEARCH;
  const { data, isPlaceholderData } = useQuery({
    ...mapsApi.matches(asked),
    enabled,
    placeholderData: keepPreviousData,
  });
  const matches = enabled ? data?.value.items : undefined;
  return {
    matches: matches ?? [],
    current: matches !== undefined && asked === text && !isPlaceholderData,
  };
}
