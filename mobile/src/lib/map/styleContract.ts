/** The sources that every world's style draws and the map fills. All but `streets` are GeoJSON. */
export const SOURCES = {
  /** The backend's vector tiles. */
  streets: "streets",
  /** The land of the whole Earth, drawn under the loaded region. */
  overview: "overview",
  /** Lines, each with an `id`: the routes that are not chosen. */
  otherRoutes: "other-routes",
  /** Lines: the part of the chosen route that is behind the user. */
  travelled: "travelled",
  /** Lines: the chosen route, or while guiding the part of it that is ahead. */
  route: "route",
  /** Lines: from the route's end to a destination that is off the road. */
  lastLeg: "last-leg",
  /** Points with `text`: the next street with `side`, and each route's time with `id` and `chosen`. */
  plates: "plates",
  /** Points with `id`, `category` and `label`: search results. */
  pins: "pins",
  destination: "destination",
  /** A point with `rotation`, in degrees clockwise from the top of the screen. */
  puck: "puck",
} as const;

/** The layers that the map changes while it runs. Every world's style has them. */
export const LAYERS = {
  /** Hidden until the map is dimmed. It lies just below the route. */
  night: "night",
  /** Filtered while guiding, by the `name` of the streets on the route. */
  streetNames: "street-names",
  /** Places from the tiles. They can be tapped, and are hidden while guiding or showing pins. */
  places: "places",
  pins: "pins",
} as const;
