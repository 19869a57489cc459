import { TILE_ZOOMS, type TileKinds, type TileSet } from '@tallyrun/contract';
import type {
  ExpressionSpecification as Expression,
  FillLayerSpecification as FillLayer,
  LineLayerSpecification as LineLayer,
  StyleSpecification,
  SymbolLayerSpecification as SymbolLayer,
} from 'maplibre-gl';
import { FONTS, MAP_PALETTES } from '@/constants/theme';
import type { Scheme } from '@/hooks/theme.hooks';
import { ZOOM } from '../camera';

export type OwnTiles = TileSet & { template: string };
type Paper = (typeof MAP_PALETTES)[Scheme];

export const STREETS = 'streets';

/** A size in pixels at the zoom of a region, of a district and of a doorstep. */
type Sizes = readonly [region: number, district: number, doorstep: number];

const growing = ([region, district, doorstep]: Sizes): Expression => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  10,
  region,
  14,
  district,
  18,
  doorstep,
];

/** Drawn in this order, so greater roads cover lesser ones. */
const ROADS = [
  { kind: 'service', widths: [0, 0.8, 9], fill: 'road', edge: 'roadEdge' },
  { kind: 'street', widths: [0.1, 3, 24], fill: 'road', edge: 'roadEdge' },
  { kind: 'through', widths: [0.6, 4.5, 28], fill: 'road', edge: 'roadEdge' },
  { kind: 'main', widths: [1.2, 6, 32], fill: 'mainRoad', edge: 'mainRoadEdge' },
  { kind: 'highway', widths: [1.8, 6, 32], fill: 'highway', edge: 'mainRoadEdge' },
] as const;

function select<Layer extends keyof TileKinds>(layer: Layer, ...kinds: TileKinds[Layer][]) {
  const filter: Expression = ['in', ['get', 'kind'], ['literal', kinds]];
  return (role: string) => ({
    id: [layer, ...kinds, role].join('-'),
    source: STREETS,
    'source-layer': layer,
    filter,
  });
}
type Selection = ReturnType<typeof select>;

const fill = (selection: Selection, color: string, edge = color): FillLayer => ({
  ...selection('fill'),
  type: 'fill',
  paint: { 'fill-color': color, 'fill-outline-color': edge },
});

const line = (
  selection: Selection,
  color: string,
  widths: Sizes,
  dashes?: number[],
): LineLayer => ({
  ...selection(dashes ? 'dashes' : 'line'),
  type: 'line',
  layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
  paint: {
    'line-color': color,
    'line-width': growing(widths),
    ...(dashes && { 'line-dasharray': dashes }),
  },
});

const kerbs = (selection: Selection, color: string, widths: Sizes): LineLayer => ({
  ...selection('kerbs'),
  type: 'line',
  layout: { 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-gap-width': growing(widths),
    'line-width': growing([0.3, 0.7, 1.2]),
  },
});

const ground = (paper: Paper) => [
  ...(['built', 'field', 'park', 'wood', 'square'] as const).map((kind) =>
    fill(select('land', kind), paper[kind]),
  ),
  line(select('water', 'stream'), paper.water, [0.3, 1.2, 5]),
  line(select('water', 'river'), paper.water, [1.2, 4, 20]),
  fill(select('water', 'area'), paper.water),
  fill(select('buildings', 'building'), paper.building, paper.buildingEdge),
];

const roads = (paper: Paper) => [
  line(select('roads', 'path'), paper.path, [0, 0.7, 2.2], [2, 1.5]),
  ...ROADS.map((road) => kerbs(select('roads', road.kind), paper[road.edge], road.widths)),
  ...ROADS.map((road) => line(select('roads', road.kind), paper[road.fill], road.widths)),
  line(select('roads', 'rail'), paper.rail, [0.6, 1.8, 5]),
  line(select('roads', 'rail'), paper.land, [0, 0.9, 3], [5, 5]),
];

function names(paper: Paper): SymbolLayer[] {
  const label = (
    selection: Selection,
    [minzoom, maxzoom = 24]: [number, number?],
    color: string,
    layout: SymbolLayer['layout'],
  ): SymbolLayer => ({
    ...selection('name'),
    type: 'symbol',
    minzoom,
    maxzoom,
    // With no `glyphs` in the style, MapLibre draws text in the page's own fonts.
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [FONTS.bold],
      'text-size': 11,
      'text-max-width': 7,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': paper.halo, 'text-halo-width': 1.2 },
  });
  const along = { 'symbol-placement': 'line', 'text-size': growing([9, 10.5, 14]) } as const;
  // Where two collide, the later one stays.
  return [
    label(select('labels', 'number'), [ZOOM.street], paper.faintName, {
      'text-font': [FONTS.medium],
      'text-size': growing([8, 8, 12]),
    }),
    label(select('water', 'river'), [12], paper.waterName, along),
    label(select('roads', 'path', 'service'), [16], paper.faintName, along),
    label(select('roads', 'street'), [14], paper.name, along),
    label(select('labels', 'park'), [13.5], paper.parkName, {}),
    label(select('labels', 'square'), [14.5], paper.name, {}),
    label(select('roads', 'through', 'main', 'highway'), [12.5], paper.name, along),
    label(select('labels', 'district'), [11, 14.5], paper.faintName, {
      'text-size': 10,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
    }),
    label(select('labels', 'town'), [0, 13], paper.townName, { 'text-size': 15 }),
  ];
}

export function streetStyle({ template, bounds }: OwnTiles, scheme: Scheme): StyleSpecification {
  const paper = MAP_PALETTES[scheme];
  return {
    version: 8,
    // The rest of the screen turns light or dark at once.
    transition: { duration: 0 },
    sources: {
      [STREETS]: {
        type: 'vector',
        // Tiles load in a worker, which has no page to resolve a path against.
        tiles: [decodeURI(new URL(template, location.href).href)],
        bounds,
        minzoom: TILE_ZOOMS.first,
        maxzoom: TILE_ZOOMS.last,
      },
    },
    layers: [
      { id: 'paper', type: 'background', paint: { 'background-color': paper.land } },
      ...ground(paper),
      ...roads(paper),
      ...names(paper),
    ],
  };
}
