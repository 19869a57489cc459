import { join } from 'node:path';

export const roadsFolder = (mapFolder: string) => join(mapFolder, 'roads');

/** Without it, a point far off the map would snap to the map's edge. */
export const FARTHEST_FROM_A_ROAD_METERS = 500;

const LIMITS = {
  max_distance: 5_000_000,
  max_locations: 100,
  max_matrix_distance: 400_000,
  max_matrix_location_pairs: 1_000_000,
};

/** Valhalla's own generator needs Python. These are the keys that it will not start without. */
export const valhallaConfig = (mapFolder: string) => ({
  logging: { type: '' },
  mjolnir: { tile_dir: roadsFolder(mapFolder), max_cache_size: 256_000_000 },
  loki: {
    actions: ['locate', 'route', 'sources_to_targets'],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: FARTHEST_FROM_A_ROAD_METERS,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: { source_to_target_algorithm: 'timedistancematrix' },
  meili: {
    mode: 'auto',
    customizable: [],
    default: {
      sigma_z: 4.07,
      gps_accuracy: 5,
      beta: 3,
      max_route_distance_factor: 5,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 2000,
      interpolation_distance: 10,
      search_radius: 50,
      turn_penalty_factor: 0,
    },
    grid: { size: 500, cache_size: 100_240 },
  },
  service_limits: {
    auto: LIMITS,
    taxi: LIMITS,
    motor_scooter: LIMITS,
    pedestrian: {
      ...LIMITS,
      min_multimodal_walking_distance: 1,
      max_multimodal_walking_distance: 10_000,
    },
    skadi: { max_shape: 750_000, min_resample: 10 },
    isochrone: {
      max_contours: 4,
      max_time_contour: 120,
      max_distance: 25_000,
      max_locations: 1,
      max_distance_contour: 200,
    },
    trace: {
      max_distance: 200_000,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_shape: 16_000,
      max_alternates: 3,
      max_alternates_shape: 100,
    },
    max_exclude_locations: 50,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 500_000,
    max_alternates: 2,
    max_exclude_polygons_length: 10_000,
    max_exclude_polygons_vertices: 100,
  },
});
