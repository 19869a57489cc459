const light = {
  action: '#0F766E',
  onAction: '#FFFFFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#DBE5F0',
  divider: '#F1F5F9',
  outline: '#94A3B8',
  buttonEdge: '#CBD5E1',
  /** Behind segments and blocked actions. */
  well: '#E2E8F0',
  /** What stands out of a well. */
  raised: '#FFFFFF',
  strong: '#0F172A',
  text: '#1E293B',
  muted: '#64748B',
  alarm: '#DC2626',
  online: '#10B981',
  /** The user's own position on a map. */
  here: '#0284C7',
  inverse: '#1E293B',
  onInverse: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.06)',

  // Each tone is a text colour and the tint that it stands on.
  brand: '#0F766E',
  brandTint: '#EAF7F7',
  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#991B1B',
  dangerTint: '#FEE2E2',
  info: '#0C4A6E',
  infoTint: '#E0F2FE',
  neutral: '#475569',
  neutralTint: '#F1F5F9',

  // The same by day and by night.
  bright: '#39C6C6',
  deep: '#134E4A',
  deepEnd: '#0F766E',
  accent: '#FFB042',
  onDeep: '#FFFFFF',
  onDeepFaint: 'rgba(255, 255, 255, 0.22)',
  viewfinder: '#000000',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  action: '#39C6C6',
  onAction: '#042F2E',
  page: '#0B1220',
  card: '#151F32',
  border: '#27344B',
  divider: '#1E293B',
  outline: '#64748B',
  buttonEdge: '#4A5B78',
  well: '#27344B',
  raised: '#4A5B78',
  strong: '#F8FAFC',
  text: '#E2E8F0',
  muted: '#9AA9BF',
  alarm: '#F87171',
  online: '#34D399',
  inverse: '#334155',
  scrim: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.3)',

  brand: '#5EDBD6',
  brandTint: '#10363A',
  success: '#6EE7B7',
  successTint: '#0C3529',
  warning: '#FCD34D',
  warningTint: '#3D2C0D',
  danger: '#FCA5A5',
  dangerTint: '#451A1E',
  info: '#7DD3FC',
  infoTint: '#0E3049',
  neutral: '#CBD5E1',
  neutralTint: '#222E44',
};

export const PALETTES = { light, dark };

const mapByDay = {
  land: '#F1F2EC',
  built: '#F3F1EC',
  field: '#E8EFDC',
  park: '#D3E8C6',
  wood: '#C3DEB8',
  square: '#FBFAF7',
  water: '#AFD5EE',
  building: '#E3DFD7',
  buildingEdge: '#D5D0C6',
  road: '#FFFFFF',
  roadEdge: '#D9D5CC',
  mainRoad: '#FDECB8',
  mainRoadEdge: '#E8CF8E',
  highway: '#FBD793',
  path: '#BDB6A6',
  rail: '#A9AEB6',
  halo: '#FFFFFF',
  townName: '#1E293B',
  name: '#55606F',
  faintName: '#6B7280',
  parkName: '#3F6B3A',
  waterName: '#2B6289',
};

const mapByNight: typeof mapByDay = {
  land: '#101927',
  built: '#121B2C',
  field: '#122026',
  park: '#14302C',
  wood: '#122B27',
  square: '#202C42',
  water: '#0E3350',
  building: '#1C2739',
  buildingEdge: '#243148',
  road: '#303E57',
  roadEdge: '#0F1726',
  mainRoad: '#4A566E',
  mainRoadEdge: '#0F1726',
  highway: '#62656C',
  path: '#41506A',
  rail: '#4B5A73',
  halo: '#121B2C',
  townName: '#F8FAFC',
  name: '#C3CEDF',
  faintName: '#8E9DB5',
  parkName: '#86C5A5',
  waterName: '#7DB6DE',
};

export const MAP_PALETTES = { light: mapByDay, dark: mapByNight };

export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const tintOf = (tone: Tone) => `${tone}Tint` as const;

export const FONTS = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
};

export const TYPE = {
  headline: { fontFamily: FONTS.heavy, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 36 },
  figure: { fontFamily: FONTS.heavy, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  large: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};

export const RADIUS = { control: 12, card: 16, pill: 20, dialog: 24 };
export const SPACE = { gutter: 20, card: 16, gap: 12, tight: 8 };
export const SIZE = { touch: 48, action: 56, readable: 720, sheet: 520, desktop: 900 };

/** Keeps content at a readable width on a wide screen. */
export const READABLE = { width: '100%', maxWidth: SIZE.readable, alignSelf: 'center' } as const;
