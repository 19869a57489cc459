export * from './AddressField';
export * from './OrderRouteCard';
export * from './StreetMap';
export type { MapMarker } from './surface';
