import type { ValhallaConfig } from "@valhallajs/valhallajs";
import { MAX_ROUTES } from "@elseway/shared";

/** A road that leads to fewer junctions than this is a cut-off pocket, not the street network. */
export const NETWORK_REACH = 500;

/** Each of libuv's threads keeps its own copy of the graph tiles that it has read. */
const CACHE_BYTES_PER_THREAD = 256 * 2 ** 20;

/** The API refuses long trips itself, with a better message. */
const COSTING_LIMITS = {
  max_distance: 5_000_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/**
 * Valhalla's own config writer needs Python, and its engine reports a missing key only at the
 * first request. Services that Elseway never calls must still be described, with limits of zero.
 */
export function engineConfig(graphDir: string): ValhallaConfig {
  return {
    // Valhalla's log lines hold coordinates.
    logging: { type: "" },
    mjolnir: { tile_dir: graphDir, max_cache_size: CACHE_BYTES_PER_THREAD },
    loki: {
      actions: ["route", "locate", "status"],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    // How long the search for alternatives goes on after the first route. The defaults (420 and
    // 100,000) take longer, find about one more alternative in fifty, and found no quicker route.
    thor: { bidirectional_astar: { threshold_delta: 180, alternative_iterations_delta: 40_000 } },
    meili: {
      mode: "auto",
      customizable: [],
      default: { breakage_distance: 2000 },
      grid: { size: 500, cache_size: 0 },
    },
    service_limits: {
      auto: COSTING_LIMITS,
      bicycle: COSTING_LIMITS,
      pedestrian: {
        ...COSTING_LIMITS,
        min_multimodal_walking_distance: 0,
        max_multimodal_walking_distance: 0,
      },
      allow_hard_exclusions: true,
      max_alternates: MAX_ROUTES - 1,
      max_reachability: NETWORK_REACH,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      skadi: { max_shape: 0, min_resample: 0 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance_contour: 0,
        max_distance: 0,
        max_locations: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
    },
  };
}
