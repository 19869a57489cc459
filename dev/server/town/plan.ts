import { encloses } from '@tallyrun/server/maps/street-map/shapes';
import type { Tags } from './osm-file';
import { beside, closed, curve, rectangle, Spots, type Spot } from './plane';

/** What is drawn by hand. Side streets and houses grow around it. */
export interface Shape {
  spots: Spot[];
  tags: Tags;
}

export const TOWN = 'Wrenford';

const shape = (points: string, tags: Tags): Shape => ({ spots: curve(points), tags });
const road = (highway: string, name: string, points: string) => shape(points, { highway, name });

const OUTLINE = shape(
  '1120,60 930,560 480,860 -120,900 -720,740 -1090,250 -1020,-380 -600,-850 40,-960 700,-780 1060,-360 1120,30',
  { landuse: 'residential' },
);
const RIVER = shape(
  '-2200,-60 -1500,-330 -950,-180 -500,-330 -80,-230 300,-330 700,-250 1150,-520 1600,-470 2200,-800',
  { waterway: 'river', name: 'River Wren' },
);
const RAILWAY = shape('-2200,700 -1100,820 -300,960 600,920 1300,640 2200,560', {
  railway: 'rail',
});
const RING = road(
  'secondary',
  'Orchard Ring',
  '600,40 480,380 60,530 -400,430 -640,60 -600,-200 -520,-480 -60,-610 400,-540 560,-270 600,30',
);

export const MAIN_ROADS: Shape[] = [
  { ...RING, spots: closed(RING.spots) },
  road(
    'primary',
    'High Street',
    '-1900,330 -1100,130 -600,150 -200,20 150,-10 600,150 1100,190 1900,20',
  ),
  road(
    'primary',
    'Bridge Road',
    '-330,-1600 -60,-950 110,-560 100,-250 60,0 -90,320 -120,700 60,1500',
  ),
  road('tertiary', 'Station Road', '300,35 300,230 420,480 470,700 560,860'),
  road('tertiary', 'Abbey Road', '-330,60 -330,260 -520,520 -760,650'),
  road('tertiary', 'Meadow Way', '-1000,-420 -720,-640 -300,-790 200,-790 640,-650 930,-560'),
];

const PARKS: Shape[] = [
  shape('90,180 220,170 240,300 170,410 20,400 10,280 80,190', {
    leisure: 'park',
    name: 'Jubilee Gardens',
  }),
  shape('-900,260 -720,250 -630,370 -700,500 -880,470 -940,350 -905,270', {
    leisure: 'park',
    name: 'Abbey Park',
  }),
  shape('-400,-390 -200,-330 0,-310 20,-430 -150,-500 -350,-480 -400,-400', {
    leisure: 'park',
    name: 'Wren Meadows',
  }),
  shape('700,-150 860,-200 950,-90 880,30 720,0 690,-135', {
    leisure: 'park',
    name: 'Cricket Green',
  }),
];
const SQUARE: Shape = {
  spots: rectangle([-35, -65], -0.08, 130, 85),
  tags: { place: 'square', name: 'Market Square' },
};

export const AREAS: Shape[] = [
  OUTLINE,
  SQUARE,
  ...PARKS,
  {
    spots: [...beside(RIVER.spots, 20), ...beside(RIVER.spots, -20).reverse()],
    tags: { natural: 'water' },
  },
  shape('-850,370 -790,390 -770,440 -830,440 -860,385', { natural: 'water' }),
  shape('-1750,-600 -1250,-520 -950,-760 -700,-1100 -1200,-1300 -1700,-1000 -1760,-620', {
    natural: 'wood',
    name: 'Fox Wood',
  }),
  shape('1230,280 1600,230 1850,380 1600,520 1200,540 1220,300', { natural: 'wood' }),
  shape('500,-1000 950,-800 1400,-850 1300,-1250 700,-1350 490,-1020', { landuse: 'meadow' }),
];

export const LINES: Shape[] = [RIVER, RAILWAY];

export const FOOTPATHS: Shape[] = [
  { spots: beside(RIVER.spots, 32).slice(80, 235), tags: { highway: 'footway', name: 'Towpath' } },
  shape('-90,300 60,310 160,260 310,250', { highway: 'footway' }),
  shape('-820,120 -790,290 -700,420 -570,570', { highway: 'footway' }),
  shape('-540,-450 -300,-420 -100,-400 125,-390', { highway: 'footway' }),
];

export const PLACES: { spot: Spot; tags: Tags }[] = [
  { spot: [0, 90], tags: { place: 'town', name: TOWN } },
  { spot: [-480, 640], tags: { place: 'suburb', name: 'Abbeyfield' } },
  { spot: [760, 430], tags: { place: 'suburb', name: 'Eastgate' } },
  { spot: [330, -690], tags: { place: 'suburb', name: 'Southbank' } },
  { spot: [-850, -20], tags: { place: 'suburb', name: 'Millside' } },
];

const river = new Spots().add(RIVER.spots);
const railway = new Spots().add(RAILWAY.spots);

export const isOverRiver = (spot: Spot) => river.nearest(spot, 30) !== undefined;

export const isBuildable = (spot: Spot) =>
  !river.nearest(spot, 52) &&
  !railway.nearest(spot, 30) &&
  encloses(OUTLINE.spots, spot) &&
  ![SQUARE, ...PARKS].some(({ spots }) => encloses(spots, spot));
